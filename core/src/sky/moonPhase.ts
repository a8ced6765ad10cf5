import { MoonPhase } from 'astronomy-engine';
import type { Coordinates } from '../schemas';
import { moonLitFraction } from './positions';

export interface MoonLook {
  name: string;
  illumination: number;
  litSide: 'left' | 'right';
}

const QUARTERS = ['New moon', 'First quarter', 'Full moon', 'Last quarter'];
const BETWEEN = ['Waxing crescent', 'Waxing gibbous', 'Waning gibbous', 'Waning crescent'];

// Half a day's motion, so that one night or two carry each quarter's name.
const QUARTER_REACH_DEGREES = 7;

export function moonLookAt(site: Coordinates, time: number): MoonLook {
  const elongation = MoonPhase(new Date(time));
  const quarter = Math.round(elongation / 90);
  const isQuarter = Math.abs(elongation - quarter * 90) <= QUARTER_REACH_DEGREES;
  const isWaxing = elongation < 180;
  const isNorthern = site.lat >= 0;
  return {
    name: (isQuarter ? QUARTERS[quarter % 4] : BETWEEN[Math.floor(elongation / 90)]) ?? 'Moon',
    illumination: Math.round(moonLitFraction(time) * 100),
    litSide: isWaxing === isNorthern ? 'right' : 'left',
  };
}
