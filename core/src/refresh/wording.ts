import type { RefreshProblem, WatchProblem } from '../schemas';

/** Each reads on its own, beside a stored forecast's age or in place of a missing forecast. */
export const REFRESH_PROBLEM_WORDS: Record<RefreshProblem, string> = {
  'provider-failing': 'The weather service is not answering.',
  'server-budget': 'This server has no weather updates to spare for now.',
  'personal-share':
    "You have used your share of this server's weather updates. More come within 6 hours.",
};

export const WATCH_PROBLEM_WORDS: Record<WatchProblem, string> = {
  'over-budget':
    'This server watches more places than it can keep fresh, so an alert may be late or missed.',
  'key-refused':
    "The weather service refuses this server's key, so forecasts are not updating and alerts will stop.",
};
