import { capitalised } from '../format';
import type { Caution, Judgement, Reason, Verdict } from '../schemas';

export const VERDICT_WORDS: Record<Verdict, string> = { go: 'Go', maybe: 'Maybe', no: 'No' };

export const CAUTION_WORDS: Record<Caution, string> = {
  rain: 'Rain or snow possible',
  fog: 'Fog',
  gusts: 'Strong gusts',
  haze: 'Haze',
  models: 'Forecasts disagree',
};

/** Clock times, already formatted, that make a sentence more exact. */
export interface MoonTimes {
  moonrise?: string;
  moonset?: string;
}

type Sentences = Partial<Record<Reason['cause'], string>>;

const ANY_VERDICT: Record<Reason['cause'], string> = {
  nothing: 'Clear and dark.',
  cloud: 'Cloud gets in the way.',
  moon: 'Moonlight washes out fainter stars.',
  'moon-only': 'Clear but moonlit: good for the Moon and planets.',
  wind: 'Wind will shake a telescope.',
  dew: 'Dew is likely.',
  twilight: 'The sky stays in twilight.',
  rain: 'Mostly clear, but rain or snow is possible.',
  fog: 'Mostly clear above, but fog may hide it.',
  gusts: 'Mostly clear, but gusty.',
  haze: 'Mostly clear, but haze dims the stars.',
  models: 'It could be clear, but the forecasts disagree.',
  brief: 'Only a short clear spell.',
  daylight: 'The sky never gets dark.',
  over: 'The dark hours are over.',
  'no-data': 'No cloud forecast for this night.',
};

const cloudWords = ({ cloudLevel }: Reason) =>
  cloudLevel ? `${cloudLevel === 'mid' ? 'mid-level' : cloudLevel} cloud` : 'cloud';

function goSentences(reason: Reason, { moonrise, moonset }: MoonTimes): Sentences {
  const cloud = cloudWords(reason);
  const at = (time?: string) => (time ? ` at ${time}` : '');
  switch (reason.timing) {
    case 'before':
      return {
        moon: `Clear once the Moon sets${at(moonset)}.`,
        cloud: `Clear once the ${cloud} moves off.`,
      };
    case 'after':
      return {
        moon: `Clear until the Moon rises${at(moonrise)}.`,
        cloud: `Clear until ${cloud} moves in.`,
      };
    default:
      return {
        cloud: `Mostly clear, with a little ${cloud}.`,
        moon: 'Clear, with some moonlight.',
        wind: 'Clear, but breezy.',
        dew: 'Clear, but damp.',
        twilight: 'Clear, though never fully dark.',
      };
  }
}

/** One sentence, in words that a first-night beginner knows. */
export function describeReason(
  { verdict, reason }: Pick<Judgement, 'verdict' | 'reason'>,
  moonTimes: MoonTimes = {}
): string {
  const cloud = cloudWords(reason);
  const byVerdict: Record<Verdict, Sentences> = {
    go: goSentences(reason, moonTimes),
    maybe: { cloud: `Expect gaps in the ${cloud}.` },
    no: {
      cloud: `${capitalised(cloud)} hides the stars.`,
      wind: 'Too windy to set up.',
      rain: 'Rain or snow is likely.',
    },
  };
  return (verdict && byVerdict[verdict][reason.cause]) ?? ANY_VERDICT[reason.cause];
}
