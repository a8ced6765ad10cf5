import type { Judgement } from '../schemas';
import { countsForGo, countsForMaybe, type JudgedHour } from './judgedHour';
import { reasonForMaybe, reasonForNo, reasonToGo } from './reason';
import { describeReason } from './wording';

function decide(hour: JudgedHour): Pick<Judgement, 'verdict' | 'reason'> {
  if (countsForGo(hour)) {
    return { verdict: 'go', reason: reasonToGo([hour], [hour]) };
  }
  return countsForMaybe(hour)
    ? { verdict: 'maybe', reason: reasonForMaybe([hour]) }
    : { verdict: 'no', reason: reasonForNo([hour]) };
}

/** One sentence on a single hour, by the same rules as a night's reason. */
export function describeHour(hour: JudgedHour): string {
  switch (hour.darkness) {
    case 'day':
      return 'The sun is up.';
    case 'civil':
      return 'The sky is too bright for stars.';
    default:
      return hour.score === null
        ? 'No cloud forecast for this hour.'
        : describeReason(decide(hour));
  }
}
