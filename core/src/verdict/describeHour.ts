import type { Hour, Judgement } from '../schemas';
import type { NightSky } from '../sky';
import { HOUR_MS, roundToMinute, toIso, toMs } from '../time';
import { misleadingBlindSpot } from './causes';
import { countsForGo, countsForMaybe, type JudgedHour } from './judgedHour';
import { flawOfFairHours, flawOfGoodHours, reasonForNo } from './reason';
import { gainsFromHeight, judgeAboveCloud } from './summit';
import { describeReason, describeReported, type TimeOf } from './wording';

function decide(hour: JudgedHour): Pick<Judgement, 'verdict' | 'reason'> {
  if (countsForGo(hour)) {
    return { verdict: 'go', reason: flawOfGoodHours([hour]) };
  }
  const above = judgeAboveCloud(hour);
  if (countsForGo(above) && gainsFromHeight(above)) {
    return { verdict: 'maybe', reason: { cause: 'above-cloud' } };
  }
  return countsForMaybe(hour)
    ? { verdict: 'maybe', reason: flawOfFairHours([hour]) }
    : { verdict: 'no', reason: reasonForNo([hour]) };
}

/** A sentence or two on a single hour, by the same rules as a night's reason. */
export function describeHour(hour: JudgedHour): string {
  if (hour.darkness === 'day') {
    return 'The sun is up.';
  }
  if (hour.darkness === 'civil') {
    return 'The sky is too bright for stars.';
  }
  const { observed } = hour.shown;
  if (observed) {
    return `The station at ${observed.stationName} reports ${describeReported(observed)}.`;
  }
  if (hour.score === null) {
    return 'No cloud forecast for this hour.';
  }
  const { verdict, reason } = decide(hour);
  const blindSpot = reason.cause === 'above-cloud' ? undefined : misleadingBlindSpot([hour]);
  return describeReason({ verdict, reason: { ...reason, blindSpot } });
}

/** An hour is scored as it starts. This says what the sun and the Moon change before it ends. */
export function describeSkyChanges(
  hour: Pick<Hour, 'time' | 'darkness'>,
  { stages, span, sunset, sunrise, moonUp }: NightSky,
  timeOf: TimeOf
): string | null {
  const isNight = (time: number) =>
    !!stages.nautical && time > stages.nautical.start && time < stages.nautical.end;
  const events: [number | null | undefined, string][] = [
    [sunset, 'The sun sets at'],
    [stages.nautical?.start, 'Bright stars are out from'],
    [stages.night?.start, 'It is fully dark from'],
    [stages.night?.end, 'Full darkness ends at'],
    [stages.nautical?.end, 'The stars fade at'],
    [sunrise, 'The sun rises at'],
  ];
  for (const { start, end } of moonUp) {
    events.push([isNight(start) ? start : null, 'The Moon rises at']);
    events.push([isNight(end) ? end : null, 'The Moon sets at']);
  }
  const start = toMs(hour.time);
  const sentences = events
    .flatMap(([time, words]) =>
      time && time > span.start && time < span.end ? { minute: roundToMinute(time), words } : []
    )
    .filter(({ minute }) => minute >= start && minute < start + HOUR_MS)
    .sort((a, b) => a.minute - b.minute)
    .map(({ minute, words }) => `${words} ${timeOf(toIso(minute))}.`);
  return sentences.join(' ') || null;
}
