import { aboveCloud, hazardsOf, isFoul, isGood, score } from './oracle';

const mean = (hours, valueOf) => hours.reduce((sum, hour) => sum + valueOf(hour), 0) / hours.length;
const isClear = hour => hour.cloud !== null && hour.cloud <= 21;
const isFullyDark = hour => hour.sunAlt <= -18;
const allClear = ({ subject }) => subject.every(isClear);
const mostlyClear = ({ subject }) => mean(subject, hour => hour.cloud) < 47;
const hazardIn = (hours, word) => hours.some(hour => hazardsOf(hour)[word]);

const LEVELS = { low: 'cloudLow', 'mid-level': 'cloudMid', high: 'cloudHigh' };

/** The named level holds a good part of the cloud. Every station layer in these scenarios is low. */
function isAtLevel(hours, level) {
  const cover = hour => {
    const forecast = hour[LEVELS[level.toLowerCase()]];
    const reported = level.toLowerCase() === 'low' ? hour.stationCloud : 0;
    return hour.isBlended ? (forecast + reported) / 2 : forecast;
  };
  return !level || hours.some(hour => cover(hour) > 0 && cover(hour) >= hour.cloud / 2 - 1);
}

const FACTORS = {
  cloud: hour => hour.cloud > 0,
  moonlight: hour => hour.isMoonUp,
  wind: hour => hour.windSpeed > 6,
  'damp air': hour => hour.temp - hour.dewPoint < 2,
  twilight: hour => hour.sunAlt > -12,
};

const has = factor => facts => facts.subject.some(FACTORS[factor]);
const clearBut = factor => facts => allClear(facts) && has(factor)(facts);
const warns = word => facts => mostlyClear(facts) && hazardIn(facts.subject, word);
const rulesOut = passes => facts => facts.subject.some(hour => isFoul(hour) && passes(hour));
const sideOf = (facts, word) => (/once|before/.test(word) ? facts.opening : facts.closing);
const shownBeats = ({ ahead }, sign) =>
  ahead.some(hour => sign * (score({ ...hour, cloud: hour.shownCloud }) - score(hour)) > 0);

const LEVEL = '(?:([Ll]ow|[Mm]id-level|[Hh]igh) )?';

function cloudChanges(facts, word, level = '') {
  const { inside, outside, beyond } = sideOf(facts, word);
  return (
    allClear(facts) &&
    outside.sunAlt <= -6 &&
    outside.cloud > inside.cloud &&
    beyond.some(hour => hour.cloud >= inside.cloud + 10) &&
    isAtLevel(beyond, level)
  );
}

/**
 * Every sentence, with what must hold for it to be true. `subject` is the figures that it speaks
 * of: the window, the one hour, or with no window the dark hours ahead.
 */
const CLAIMS = [
  [
    /^Clear and dark\.$/,
    facts =>
      allClear(facts) &&
      facts.subject.some(isFullyDark) &&
      facts.subject.every(hour => !hour.isMoonUp || hour.moonIllum < 25),
  ],
  [/^Clear, with some moonlight\.$/, clearBut('moonlight')],
  [/^Clear, but breezy\.$/, clearBut('wind')],
  [/^Clear, but damp\.$/, clearBut('damp air')],
  [/^Clear, though never fully dark\.$/, facts => allClear(facts) && facts.isNeverFullyDark],
  [/^Clear, but not fully dark\.$/, facts => allClear(facts) && !facts.subject.some(isFullyDark)],
  [/^The sky stays in twilight all night\.$/, facts => facts.isNeverFullyDark],
  [/^Twilight hides the fainter stars\.$/, facts => !facts.subject.some(isFullyDark)],
  [
    new RegExp(`^Mostly clear, with a little ${LEVEL}cloud\\.$`),
    (facts, level = '') => clearBut('cloud')(facts) && isAtLevel(facts.subject, level),
  ],
  [
    new RegExp(`^Some ${LEVEL}cloud gets in the way\\.$`),
    (facts, level = '') =>
      mostlyClear(facts) && has('cloud')(facts) && isAtLevel(facts.subject, level),
  ],
  [
    new RegExp(`^${LEVEL}[Cc]loud hides (the stars|much of the sky)\\.$`),
    (facts, level = '', extent) =>
      mean(facts.subject, hour => hour.cloud) >= (extent === 'the stars' ? 75 : 47) &&
      isAtLevel(facts.subject, level),
  ],
  [
    /^(.+) and (.+) spoil the view\.$/,
    (facts, ...causes) =>
      causes[0].toLowerCase() !== causes[1] &&
      causes.every(words => has(words.toLowerCase().replace(/.* cloud/, 'cloud'))(facts)),
  ],
  [
    /^Clear(?:, but best only)? (once|until) the Moon (?:sets|rises) at (\S+)\.$/,
    (facts, word, clock) => {
      const { inside, outside, shownAs } = sideOf(facts, word);
      return allClear(facts) && outside.isMoonUp && !inside.isMoonUp && clock === shownAs;
    },
  ],
  [new RegExp(`^Clear (once) the ${LEVEL}cloud moves off\\.$`), cloudChanges],
  [new RegExp(`^Clear (until) ${LEVEL}cloud moves in\\.$`), cloudChanges],
  [
    /^Clear, and best (once|until) the wind/,
    (facts, word) => {
      const { inside, outside } = sideOf(facts, word);
      return allClear(facts) && outside.windSpeed > Math.max(6, inside.windSpeed);
    },
  ],
  [
    /^Clear (once the|at first, then a) risk of (.+?)(?: has passed)?\.$/,
    (facts, word, risk) =>
      allClear(facts) &&
      hazardIn([sideOf(facts, word).outside], risk) &&
      !hazardIn(facts.subject, risk),
  ],
  [
    /^Clear, but the forecasts disagree about the hours (before|after) that\.$/,
    (facts, word) => allClear(facts) && hazardIn([sideOf(facts, word).outside], 'disagreement'),
  ],
  [/^Only a short clear spell\.$/, facts => facts.ahead.filter(isClear).length === 1],
  [/^Clear, but there is little dark time\.$/, facts => allClear(facts) && facts.ahead.length <= 2],
  [
    /^Clear, but at its best for only a short while\.$/,
    facts => allClear(facts) && facts.windowHours <= 2,
  ],
  [
    /^Clear but moonlit: good for the Moon and planets\.$/,
    facts => mean(facts.subject, hour => hour.cloud) <= 25 && has('moonlight')(facts),
  ],
  [/^Moonlight washes out fainter stars\.$/, has('moonlight')],
  [/^Wind will shake a telescope\.$/, has('wind')],
  [/^Damp air will mist or frost your optics\.$/, has('damp air')],
  [/^Mostly clear, but rain or snow is possible\.$/, warns('rain or snow')],
  [/^Mostly clear above, but fog may hide it\.$/, warns('fog')],
  [/^Mostly clear, but there is a risk of poor visibility\.$/, warns('poor visibility')],
  [/^Mostly clear, but gusty\.$/, warns('strong gusts')],
  [/^Mostly clear, but haze dims the stars\.$/, warns('haze')],
  [/^It could be clear, but the forecasts disagree\.$/, warns('disagreement')],
  [/^Too windy to set up\.$/, rulesOut(hour => hour.windSpeed > 15)],
  [/^Rain or snow is likely\.$/, rulesOut(hour => hour.precipProb >= 70)],
  [/^Thunderstorms are forecast\.$/, rulesOut(hour => hour.weatherCode === 95)],
  [/^Fog hides the stars\.$/, rulesOut(hour => hour.visibility < 300)],
  [
    /^(?:A nearby station|The station at Test Field) reports (.+?)(, but the forecast for later is clear)?\.$/,
    (facts, words, isClearLater) => facts.reported === words && (!isClearLater || allClear(facts)),
  ],
  [
    /^It may be clear up here/,
    ({ subject }) =>
      subject.map(aboveCloud).every(isGood) &&
      subject.some(hour => hour.cloudAbove < hour.cloudTotal),
  ],
  [/^The score is raised by a station/, facts => shownBeats(facts, 1)],
  [/^The score counts cloud at a station far below you\.$/, facts => shownBeats(facts, -1)],
  [/^The sky never gets dark\.$/, facts => facts.darkHours.length === 0],
  [/^The dark hours are over\.$/, facts => facts.darkHours.length > 0 && facts.ahead.length === 0],
  [/^No cloud forecast for this/, facts => facts.ahead.every(hour => hour.cloud === null)],
];

/** The sentences of a text that are untrue, or that no claim covers. */
export function untrueSentences(text, facts) {
  return text.split(/(?<=\.) /).filter(sentence => {
    const [pattern, holds] = CLAIMS.find(([one]) => one.test(sentence)) ?? [];
    return !holds?.(facts, ...pattern.exec(sentence).slice(1));
  });
}
