import { scoreBand } from '@stargazing/core/scoring';
import { statusColors, type Status } from '@theme';

/** A score's status, which is also a text tone. A missing score is neutral. */
export const scoreStatus = (score: number | null | undefined): Status =>
  typeof score === 'number' ? scoreBand(score) : 'neutral';

export const scoreColor = (score: number | null | undefined): string =>
  statusColors[scoreStatus(score)];
