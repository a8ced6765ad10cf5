import type { Verdict } from '@stargazing/core/schemas';
import { VERDICT_WORDS } from '@stargazing/core/verdict';

export const verdictWord = (verdict: Verdict | null): string =>
  verdict ? VERDICT_WORDS[verdict] : 'No data';
