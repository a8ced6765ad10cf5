import type { LeadHours, Tally, TrackRecord } from './schemas';

export const HOURS_NEEDED_TO_TELL = 30;

export const LEAD_NAMES: Record<LeadHours, string> = { 6: '6 hours', 24: '1 day', 48: '2 days' };

export const isEnoughToTell = (tally: Tally): boolean => tally.hours >= HOURS_NEEDED_TO_TELL;

/** "41 of 48 hours forecast clear were clear". */
function describeCalls(right: number, all: number, sky: 'clear' | 'cloudy'): string {
  if (all === 0) {
    return `no hour was forecast ${sky}`;
  }
  if (all === 1) {
    return `the one hour forecast ${sky} was ${right === 1 ? sky : 'not'}`;
  }
  return `${right} of ${all} hours forecast ${sky} ${right === 1 ? 'was' : 'were'} ${sky}`;
}

export const describeClearCalls = ({ rightlyClear, forecastClear }: Tally): string =>
  describeCalls(rightlyClear, forecastClear, 'clear');

export const describeCloudyCalls = ({ rightlyCloudy, forecastClear, hours }: Tally): string =>
  describeCalls(rightlyCloudy, hours - forecastClear, 'cloudy');

/** The record a day ahead, which is when people plan a night out. */
export function describeTrackRecord({ isWatched, leads }: TrackRecord): string {
  const dayAhead = leads.find(({ leadHours }) => leadHours === 24)?.forecast;
  if (dayAhead && isEnoughToTell(dayAhead)) {
    return dayAhead.forecastClear > 0
      ? `A day ahead, ${describeClearCalls(dayAhead)}.`
      : `A day ahead, no hour was forecast clear, and ${describeCloudyCalls(dayAhead)}.`;
  }
  return isWatched
    ? `Too early to tell: ${dayAhead?.hours ?? 0} of the ${HOURS_NEEDED_TO_TELL} hours needed are checked.`
    : 'Turn on an alert for this site, and we will check its forecasts against the station.';
}

/** One cell of the table: how often "clear" came true, and on how many hours that rests. */
export function summariseClearCalls(tally: Tally): { value: string; note: string } {
  const { rightlyClear, forecastClear } = tally;
  if (!isEnoughToTell(tally)) {
    return { value: '–', note: 'Too early' };
  }
  if (forecastClear === 0) {
    return { value: '–', note: 'None clear' };
  }
  return {
    // Rounded down, so that only a perfect record reads 100%.
    value: `${Math.floor((100 * rightlyClear) / forecastClear)}%`,
    note: `of ${forecastClear} h`,
  };
}
