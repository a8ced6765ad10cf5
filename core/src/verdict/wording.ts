import { capitalised, countHours } from '../format';
import type {
  BlindSpot,
  Caution,
  Judgement,
  Observation,
  Reason,
  ScoreFactor,
  Verdict,
} from '../schemas';
import { describeWeatherGroups } from '../stations';
import { HOUR_MS, toMs } from '../time';
import { mergeCautions } from './cautions';

export const VERDICT_WORDS: Record<Verdict, string> = { go: 'Go', maybe: 'Maybe', no: 'No' };

export const CAUTION_WORDS: Record<Caution, string> = {
  thunder: 'Thunder',
  rain: 'Rain or snow possible',
  fog: 'Fog',
  smoke: 'Smoke',
  dust: 'Dust',
  visibility: 'Poor visibility',
  cloudier: 'Cloudier than forecast',
  gusts: 'Strong gusts',
  haze: 'Haze',
  models: 'Forecasts disagree',
};

/** An instant as the reader's clock shows it at the site. */
export type TimeOf = (instant: string) => string;

type Cause = Reason['cause'];
type Sentences = Partial<Record<Cause, string>>;

export const RISKS: Sentences = {
  thunder: 'thunder',
  rain: 'rain or snow',
  fog: 'fog',
  smoke: 'smoke',
  dust: 'dust',
  visibility: 'poor visibility',
  cloudier: 'more cloud than forecast',
  gusts: 'strong gusts',
  haze: 'haze',
};

const ANY_VERDICT: Sentences = {
  nothing: 'Clear and dark.',
  moon: 'Moonlight washes out fainter stars.',
  'moon-only': 'Clear but moonlit: good for the Moon and planets.',
  wind: 'Wind will shake a telescope.',
  dew: 'Damp air will mist or frost your optics.',
  twilight: 'The sky stays in twilight all night.',
  'not-fully-dark': 'Twilight hides the fainter stars.',
  rain: 'Mostly clear, but rain or snow is possible.',
  fog: 'Mostly clear above, but fog may hide it.',
  gusts: 'Mostly clear, but gusty.',
  haze: 'Mostly clear, but haze dims the stars.',
  models: 'It could be clear, but the forecasts disagree.',
  brief: 'Only a short clear spell.',
  'short-window': 'Clear, but at its best for only a short while.',
  'short-night': 'Clear, but there is little dark time.',
  'above-cloud': 'It may be clear up here: the score counts cloud that may lie below this summit.',
  daylight: 'The sky never gets dark.',
  over: 'The dark hours are over.',
  'no-data': 'No cloud forecast for this night.',
};

const BLIND_SPOTS: Record<BlindSpot, string> = {
  'high-cloud': 'The score is raised by a station that cannot see high cloud.',
  'mid-and-high-cloud': 'The score is raised by a station that reports only low cloud.',
  'below-site': 'The score counts cloud at a station far below you.',
};

const cloudWords = ({ cloudLevel }: Reason) =>
  cloudLevel ? `${cloudLevel === 'mid' ? 'mid-level' : cloudLevel} cloud` : 'cloud';

/** "snow and freezing fog", or "poor visibility" when the station names no weather. */
export function describeReported({
  weather,
  cautions,
}: Pick<Observation, 'weather' | 'cautions'>): string {
  const [worst] = mergeCautions([cautions]);
  const groups = describeWeatherGroups(weather).map(words =>
    words.includes('storm') ? `a ${words}` : words
  );
  const named = [groups.slice(0, -1).join(', '), groups.at(-1)].filter(Boolean).join(' and ');
  if (worst === 'visibility' && named) {
    return `poor visibility in ${named}`;
  }
  return named || (worst && RISKS[worst]) || 'bad weather';
}

function stationSentence({ cause, reported = [], timing }: Reason): string {
  const cautions = mergeCautions([[cause as Caution]]);
  const report = `A nearby station reports ${describeReported({ weather: reported, cautions })}`;
  return timing ? `${report}, but the forecast for later is clear.` : `${report}.`;
}

/** What opens or closes a clear window. */
function edgeSentence(verdict: Verdict | null, reason: Reason, timeOf?: TimeOf): string {
  const { cause, timing } = reason;
  const opens = timing === 'before';
  switch (cause) {
    case 'moon': {
      const at = reason.at && timeOf ? ` at ${timeOf(reason.at)}` : '';
      const lead = verdict === 'go' ? 'Clear' : 'Clear, but best only';
      return `${lead} ${opens ? 'once the Moon sets' : 'until the Moon rises'}${at}.`;
    }
    case 'cloud':
      return opens
        ? `Clear once the ${cloudWords(reason)} moves off.`
        : `Clear until ${cloudWords(reason)} moves in.`;
    case 'wind':
      return `Clear, and best ${opens ? 'once the wind drops' : 'until the wind picks up'}.`;
    case 'models':
      return `Clear, but the forecasts disagree about the hours ${timing} that.`;
    default:
      return opens
        ? `Clear once the risk of ${RISKS[cause]} has passed.`
        : `Clear at first, then a risk of ${RISKS[cause]}.`;
  }
}

/** Two things, neither of which would spoil the night alone. */
function pairSentence(reason: Reason, also: ScoreFactor): string {
  const nouns: Sentences = {
    cloud: cloudWords(reason),
    moon: 'moonlight',
    wind: 'wind',
    dew: 'damp air',
    twilight: 'twilight',
  };
  return capitalised(`${nouns[reason.cause]} and ${nouns[also]} spoil the view.`);
}

function mainSentence(verdict: Verdict | null, reason: Reason, timeOf?: TimeOf): string {
  if (reason.reported) {
    return stationSentence(reason);
  }
  if (reason.timing) {
    return edgeSentence(verdict, reason, timeOf);
  }
  if (reason.also) {
    return pairSentence(reason, reason.also);
  }
  const cloud = cloudWords(reason);
  const byVerdict: Record<Verdict, Sentences> = {
    go: {
      cloud: `Mostly clear, with a little ${cloud}.`,
      moon: 'Clear, with some moonlight.',
      wind: 'Clear, but breezy.',
      dew: 'Clear, but damp.',
      twilight: 'Clear, though never fully dark.',
      'not-fully-dark': 'Clear, but not fully dark.',
    },
    maybe: { cloud: `Some ${cloud} gets in the way.` },
    no: {
      cloud: `${capitalised(cloud)} hides ${reason.isPartial ? 'much of the sky' : 'the stars'}.`,
      wind: 'Too windy to set up.',
      thunder: 'Thunderstorms are forecast.',
      rain: 'Rain or snow is likely.',
      fog: 'Fog hides the stars.',
      visibility: 'Visibility is too poor to see the stars.',
    },
  };
  const { cause } = reason;
  const sentence = (verdict && byVerdict[verdict][cause]) ?? ANY_VERDICT[cause];
  return sentence ?? `Mostly clear, but there is a risk of ${RISKS[cause]}.`;
}

/** The reason, in words that a first-night beginner knows. */
export function describeReason(
  { verdict, reason }: Pick<Judgement, 'verdict' | 'reason'>,
  timeOf?: TimeOf
): string {
  const sentence = mainSentence(verdict, reason, timeOf);
  return reason.blindSpot ? `${sentence} ${BLIND_SPOTS[reason.blindSpot]}` : sentence;
}

// Under this, "1 hour" would promise too much.
const NEARLY_AN_HOUR = 0.8;
const BEYOND_ROUNDING = 0.6;
// With less than this share of the good time dark, counting only that would undersell the night.
const MOSTLY = 0.6;

/**
 * "9 clear, dark hours" or "4 good hours", with "in all" when they outlast the window shown beside
 * them. Null when there are none, or nobody can tell.
 */
export function describeGoodHours({
  goodHours,
  darkHours,
  window,
}: Pick<Judgement, 'goodHours' | 'darkHours'> & Partial<Pick<Judgement, 'window'>>): string | null {
  if (!goodHours) {
    return null;
  }
  if (goodHours < NEARLY_AN_HOUR) {
    return 'Under an hour of good sky';
  }
  const isMostlyDark = !!darkHours && darkHours >= Math.max(NEARLY_AN_HOUR, goodHours * MOSTLY);
  const hours = isMostlyDark ? darkHours : goodHours;
  const { count, figure } = countHours(hours);
  const windowHours = window ? (toMs(window.end) - toMs(window.start)) / HOUR_MS : Infinity;
  const total = count > windowHours + BEYOND_ROUNDING ? ' in all' : '';
  return `${figure} ${isMostlyDark ? 'clear, dark' : 'good'} ${count === 1 ? 'hour' : 'hours'}${total}`;
}
