import type { Formatter } from '@stargazing/core/format';
import type { OffsetAt } from '@stargazing/core/time';
import { phoneOffsetAt } from './phoneZone';

/** "Site time (UTC+10)", or null where the site's clocks agree with the phone's. */
export const siteTimeNote = (offsetAt: OffsetAt, now: number, format: Formatter): string | null =>
  offsetAt(now) === phoneOffsetAt(now)
    ? null
    : `Site\u00a0time\u00a0(${format.zone(offsetAt(now))})`;
