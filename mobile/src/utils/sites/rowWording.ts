import { describeSiteSky } from '@stargazing/core/darkness';
import { isStale } from '@stargazing/core/forecast';
import { MISSING, type Formatter } from '@stargazing/core/format';
import { REFRESH_PROBLEM_WORDS } from '@stargazing/core/refresh';
import type { Tonight } from '@stargazing/core/schemas';
import { offsetLookup } from '@stargazing/core/time';
import { describeBestHourCatch, describeGoodHours, describeReason } from '@stargazing/core/verdict';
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
  if (site.budgetProblem) {
    return REFRESH_PROBLEM_WORDS[site.budgetProblem];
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

/** The first Go after tonight, whose own verdict the row already gives. */
function nextGoOf(nights: Tonight['nights'], format: Formatter) {
  const [tonight, ...later] = nights;
  const next = later.find(night => night.verdict === 'go');
  if (next) {
    return { isKnown: true, text: `Next Go: ${format.weekdayInFull(next.date)}` };
  }
  const other = tonight?.verdict === 'go' ? 'other ' : '';
  const when = nights.length > 1 ? `in ${nights.length} nights` : 'in view';
  return { isKnown: false, text: `No ${other}Go ${when}` };
}

export function wordRow(summary: SiteSummary, list: ListState, format: Formatter) {
  const { site, tonight } = summary;
  const offsetAt = offsetLookup(site.utcOffsets);
  const zone = siteTimeNote(offsetAt, list.now, format);
  const age = ageNote(summary, list.now, format);
  const hour = tonight?.bestHour && format.time(tonight.bestHour, offsetAt);
  const window = tonight?.window && format.timeRange(tonight.window, offsetAt);
  const sentence = tonight
    ? describeReason(tonight, time => format.time(time, offsetAt))
    : absenceOf(summary, list);
  const goodHours = tonight && describeGoodHours(tonight);
  const bestHourCatch = tonight && describeBestHourCatch(tonight);
  const nextGo = nextGoOf(tonight?.nights ?? [], format);
  const score = tonight?.bestScore ?? null;
  return {
    caption: describeSiteSky(site),
    verdict: tonight && verdictWord(tonight.verdict),
    /** How long it is good, or else why not. */
    lead: goodHours ?? sentence,
    nextGo,
    score: score === null ? MISSING : String(score),
    hour,
    bestHourCatch,
    age,
    zone: hour ? zone : null,
    spoken: [
      site.name,
      tonight && `Tonight: ${verdictWord(tonight.verdict)}`,
      score !== null && `Best score ${score} out of 100${hour ? ` at ${hour}` : ''}`,
      bestHourCatch,
      goodHours,
      window && `Best window ${window.replace('–', ' to ')}`,
      hour && zone,
      age?.text,
      tonight && nextGo.text,
      sentence,
    ]
      .filter(Boolean)
      .join('. '),
  };
}
