import { CLEAR_MAX_CLOUD } from '../estimates';
import type { Caution, ScoreFactor } from '../schemas';
import { FAIR_SCORE, GOOD_SCORE, hourWith, isDark, scoreOf, scoreSteps } from '../scoring';
import { withoutBlend, type BlendedHour } from '../stations';
import { HOUR_MS, toMs, type Span } from '../time';
import { cautionsOf, forecastRulesOut, stationRulesOut, type RulingWeather } from './cautions';

type Costs = Record<ScoreFactor, number>;

/** An hour, or part of one, with everything that the verdict asks of it worked out once. */
export interface JudgedHour extends Span {
  time: string;
  shown: BlendedHour;
  /** The same hour, on the models alone where the station could not see the site's sky. */
  trusted: BlendedHour;
  score: number | null;
  /** Read through `costsOf`. */
  costs: Costs | undefined;
  darkness: BlendedHour['darkness'];
  cautions: Caution[];
  ruledOutBy: RulingWeather | null;
  isGoodButForMoon: boolean;
  elevation: number | null;
}

function pointsLostBy(hour: BlendedHour): Costs {
  const steps = isDark(hour) ? scoreSteps(hour) : [];
  const [cloud = 0, moon = 0, wind = 0, dew = 0, twilight = 0] = steps.map(step => step.cost);
  return { cloud, moon, wind, dew, twilight };
}

/** The points that each factor takes from `score`. Only a reason needs them. */
export const costsOf = (hour: JudgedHour): Costs => (hour.costs ??= pointsLostBy(hour.trusted));

function judge(
  shown: BlendedHour,
  trusted: BlendedHour,
  elevation: number | null,
  { start, end }: Span
): JudgedHour {
  const { score, darkness } = trusted;
  const { cloudTotal, windSpeed, temp, dewPoint } = trusted;
  const moonless = { cloudTotal, windSpeed, temp, dewPoint, darkness, moonAlt: 0, moonIllum: 0 };
  return {
    time: shown.time,
    start,
    end,
    shown,
    trusted,
    score,
    costs: undefined,
    darkness,
    cautions: isDark(trusted) ? cautionsOf(trusted, elevation) : [],
    ruledOutBy: forecastRulesOut(trusted) ?? stationRulesOut(trusted),
    isGoodButForMoon:
      trusted.moonAlt > 0 &&
      (score ?? 0) < GOOD_SCORE &&
      (scoreOf(moonless) ?? 0) >= GOOD_SCORE &&
      pointsLostBy(trusted).moon > 0,
    elevation,
  };
}

export function judgeHour(shown: BlendedHour, elevation: number | null): JudgedHour {
  const trusted = shown.blend?.blindSpot ? withoutBlend(shown) : shown;
  const start = toMs(shown.time);
  return judge(shown, trusted, elevation, { start, end: start + HOUR_MS });
}

/** The hour as it would be judged if some of its values were different. */
export function judgeWith(
  hour: JudgedHour,
  changes: Partial<BlendedHour>,
  span: Span = hour
): JudgedHour {
  const trusted = hourWith(hour.trusted, changes);
  trusted.score = scoreOf(trusted);
  return judge(hour.shown, trusted, hour.elevation, span);
}

export const scoresWell = (hour: JudgedHour): boolean => (hour.score ?? 0) >= GOOD_SCORE;

export const isPromising = (hour: JudgedHour): boolean =>
  (hour.score ?? 0) >= FAIR_SCORE || hour.isGoodButForMoon;

export const countsForMaybe = (hour: JudgedHour): boolean => isPromising(hour) && !hour.ruledOutBy;

export const countsForGo = (hour: JudgedHour): boolean =>
  scoresWell(hour) && !hour.ruledOutBy && hour.cautions.length === 0;

const LEAVES_SKY_OPEN: readonly Caution[] = ['gusts', 'haze', 'models'];

/** Rain, fog, smoke or the like is in the way, whatever the cloud figure. */
export const isWeatherInTheWay = (hour: JudgedHour): boolean =>
  !!hour.ruledOutBy || hour.cautions.some(caution => !LEAVES_SKY_OPEN.includes(caution));

/** Dark, with little cloud and no weather that hides the stars. The Moon may be up. */
export const isClearHour = (hour: JudgedHour): boolean =>
  isDark(hour) &&
  (hour.trusted.cloudTotal ?? Infinity) <= CLEAR_MAX_CLOUD &&
  !isWeatherInTheWay(hour);

export const isMoonUp = (hour: JudgedHour): boolean => hour.trusted.moonAlt > 0;
export const isFullyDark = (hour: JudgedHour): boolean => hour.darkness === 'night';
