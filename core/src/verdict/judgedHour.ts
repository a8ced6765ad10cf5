import type { Caution } from '../schemas';
import { FAIR_SCORE, GALE_WIND, GOOD_SCORE, isDark, scoreOf } from '../scoring';
import { withoutBlend, type BlendedHour } from '../stations';
import { HOUR_MS, toMs } from '../time';
import { cautionsOf } from './cautions';

const RAIN_LIKELY_PERCENT = 70;

/** A dark hour with everything that the verdict asks of it, worked out once. */
export interface JudgedHour {
  time: string;
  endsAt: number;
  shown: BlendedHour;
  /** The same hour, on the models alone where the station could not see the site's sky. */
  trusted: BlendedHour;
  score: number | null;
  darkness: BlendedHour['darkness'];
  cautions: Caution[];
  ruledOutBy: 'wind' | 'rain' | null;
  isGoodButForMoon: boolean;
  isPromising: boolean;
}

export function judgeHour(shown: BlendedHour, elevation: number | null): JudgedHour {
  const trusted = shown.blend?.blindSpot ? withoutBlend(shown) : shown;
  const { score } = trusted;
  const isGale = (shown.windSpeed ?? 0) > GALE_WIND;
  const isWet = (shown.precipProb ?? 0) >= RAIN_LIKELY_PERCENT;
  const isGoodButForMoon =
    (score ?? 0) < GOOD_SCORE && (scoreOf({ ...trusted, moonIllum: 0 }) ?? 0) >= GOOD_SCORE;
  return {
    time: shown.time,
    endsAt: toMs(shown.time) + HOUR_MS,
    shown,
    trusted,
    score,
    darkness: shown.darkness,
    cautions: isDark(shown) ? cautionsOf(shown, elevation) : [],
    ruledOutBy: isWet ? 'rain' : isGale ? 'wind' : null,
    isGoodButForMoon,
    isPromising: (score ?? 0) >= FAIR_SCORE || isGoodButForMoon,
  };
}

export const countsForMaybe = (hour: JudgedHour): boolean => hour.isPromising && !hour.ruledOutBy;

export const countsForGo = (hour: JudgedHour): boolean =>
  (hour.score ?? 0) >= GOOD_SCORE && !hour.ruledOutBy && hour.cautions.length === 0;
