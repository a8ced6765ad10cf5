import type { OffsetAt } from '@stargazing/core/time';

export const phoneOffsetAt: OffsetAt = time => -new Date(time).getTimezoneOffset();
