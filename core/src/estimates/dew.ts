import type { DewOnset, WeatherHour } from '../schemas';
import { DEW_MARGIN, dewMarginOf } from '../scoring';

const MODERATE_DEW_MARGIN = 4;

export interface DewRisk {
  level: 'low' | 'moderate' | 'high';
  frost: boolean;
  margin: number;
}

type Air = Pick<WeatherHour, 'temp' | 'dewPoint'>;

export function dewRiskOf(air: Air): DewRisk | null {
  const margin = dewMarginOf(air);
  if (margin === null || air.dewPoint === null) {
    return null;
  }
  const level = margin < DEW_MARGIN ? 'high' : margin <= MODERATE_DEW_MARGIN ? 'moderate' : 'low';
  return { level, frost: level !== 'low' && air.dewPoint <= 0, margin };
}

/** The first of these hours in which optics are likely to mist or frost over. */
export function dewOnset(hours: readonly (Air & { time: string })[]): DewOnset | null {
  for (const hour of hours) {
    const risk = dewRiskOf(hour);
    if (risk && (risk.level === 'high' || risk.frost)) {
      return { from: hour.time, frost: risk.frost };
    }
  }
  return null;
}
