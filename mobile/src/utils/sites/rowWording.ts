import { isStale } from '@stargazing/core/forecast';
import { MISSING, type Formatter } from '@stargazing/core/format';
import { formatCoordinates } from '@stargazing/core/places';
import { offsetLookup } from '@stargazing/core/time';
import { describeReason } from '@stargazing/core/verdict';
import { verdictWord } from '@utils/forecast/verdictWord';
import { siteTimeNote } from '../siteTime';
import { isDueForRefetch, type SiteSummary } from './summary';

export interface ListState {
  now: number;
  /** Why the list could not be updated. */
  error: unknown;
  isOverdue: boolean;
}

export function absenceOf({ site }: SiteSummary, { error, isOverdue }: ListState): string {
  if (error) {
    return `No forecast ${site.tonight ? 'for tonight' : 'yet'} — connect to load.`;
  }
  return isOverdue
    ? 'The weather service is not answering. Still trying…'
    : 'Loading the forecast…';
}

/** "Updated 3 hours ago", once a forecast is old enough that it should have been replaced. */
export function ageNote({ tonight }: SiteSummary, now: number, format: Formatter) {
  if (!tonight || !isDueForRefetch(tonight, now)) {
    return null;
  }
  const stale = isStale(tonight.fetchedAt, now);
  return { stale, text: `${stale ? 'Stale · ' : ''}Updated ${format.age(tonight.fetchedAt, now)}` };
}

export function wordRow(summary: SiteSummary, list: ListState, format: Formatter) {
  const { site, tonight } = summary;
  const offsetAt = offsetLookup(site.utcOffsets);
  const zone = siteTimeNote(offsetAt, list.now, format);
  const age = ageNote(summary, list.now, format);
  const hour = tonight?.bestHour && format.time(tonight.bestHour, offsetAt);
  const window = tonight?.window && format.timeRange(tonight.window, offsetAt);
  const sentence = tonight ? describeReason(tonight) : absenceOf(summary, list);
  const score = tonight?.bestScore ?? null;
  return {
    caption: [formatCoordinates(site, 2), site.bortle && `Bortle ${site.bortle}`]
      .filter(Boolean)
      .join(' · '),
    score: score === null ? MISSING : String(score),
    hour,
    window,
    sentence,
    age,
    zone: hour ? zone : null,
    spoken: [
      site.name,
      tonight && `Tonight: ${verdictWord(tonight.verdict)}`,
      score !== null && `Best score ${score} out of 100${hour ? ` at ${hour}` : ''}`,
      window && `Best window ${window.replace('–', ' to ')}`,
      hour && zone,
      age?.text,
      sentence,
    ]
      .filter(Boolean)
      .join('. '),
  };
}
