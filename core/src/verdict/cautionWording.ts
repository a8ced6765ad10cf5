import type { Caution, Judgement, Reason } from '../schemas';
import { cautionsOfGroup } from '../stations';
import type { JudgedHour } from './judgedHour';
import { CAUTION_WORDS, RISKS } from './wording';

const inSentence = (caution: Caution) => CAUTION_WORDS[caution].toLowerCase();

/** A night's cautions, but for those that its reason has just spelled out. */
export function cautionsBesideReason({
  reason,
  cautions,
}: Pick<Judgement, 'reason' | 'cautions'>): Caution[] {
  const reported = (reason.reported ?? []).flatMap(cautionsOfGroup);
  const said: Reason['cause'][] = [reason.cause, ...reported];
  // Rain or thunder before the window may come back after it.
  const mayReturn = (kind: Caution) =>
    reason.timing === 'before' && (kind === 'rain' || kind === 'thunder');
  return cautions.filter(kind => mayReturn(kind) || !said.includes(kind));
}

/** What follows the reason. A Go window has no caution, so a Go night's lie outside it. */
export function describeCautions(
  night: Pick<Judgement, 'verdict' | 'reason' | 'cautions'>
): string | null {
  const cautions = cautionsBesideReason(night);
  if (cautions.length === 0) {
    return null;
  }
  return night.verdict === 'go'
    ? `At other hours: ${cautions.map(inSentence).join(', ')}.`
    : cautions.map(caution => `${CAUTION_WORDS[caution]}.`).join(' ');
}

/** "At the best hour: thunder". The score that picks that hour cannot see the weather. */
export function describeBestHourCatch({
  bestHourCatch,
  verdict,
  reason,
}: Pick<Judgement, 'bestHourCatch' | 'verdict' | 'reason'>): string | null {
  // A No is always shown with its reason.
  if (!bestHourCatch || (verdict === 'no' && reason.cause === bestHourCatch)) {
    return null;
  }
  return `At the best hour: ${bestHourCatch === 'wind' ? 'too windy' : inSentence(bestHourCatch)}`;
}

/** The weather of an hour that its score leaves out. Cloud is in the score, however unsure. */
export function describeUnscored({ cautions }: Pick<JudgedHour, 'cautions'>): string | null {
  const risks = cautions.flatMap(caution => (caution === 'cloudier' ? [] : (RISKS[caution] ?? [])));
  return risks.length > 0 ? `Not counted in the score: ${risks.join(', ')}.` : null;
}
