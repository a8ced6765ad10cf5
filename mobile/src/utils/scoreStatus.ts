import type { Verdict } from '@stargazing/core/schemas';
import { scoreBand } from '@stargazing/core/scoring';
import type { Status } from '@theme';

/** A score's status, which is also a text tone. A missing score is neutral. */
export const scoreStatus = (score: number | null | undefined): Status =>
  typeof score === 'number' ? scoreBand(score) : 'neutral';

const VERDICT_STATUSES: Record<Verdict, Status> = { go: 'good', maybe: 'fair', no: 'poor' };

export const verdictStatus = (verdict: Verdict | null): Status =>
  verdict ? VERDICT_STATUSES[verdict] : 'neutral';
