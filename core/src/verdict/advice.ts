import type { Formatter } from '../format';
import type { DewOnset, Judgement } from '../schemas';
import type { OffsetAt } from '../time';

const BITTER_AT_OR_BELOW = 0;
const CHILLY_AT_OR_BELOW = 10;

export const describeDew = (dew: DewOnset, format: Formatter, offsetAt: OffsetAt): string =>
  `${dew.frost ? 'Frost' : 'Dew'} from ${format.time(dew.from, offsetAt)}.`;

function whatToWear(feelsLike: number): string {
  if (feelsLike <= BITTER_AT_OR_BELOW) {
    return 'Take a hat and gloves.';
  }
  return feelsLike <= CHILLY_AT_OR_BELOW ? 'Take a warm coat.' : 'A light layer will do.';
}

/** "Feels like −6° by 02:00. Take a hat and gloves. Frost from 23:00." Null when the weather for it is missing. */
export function describeComfort(
  { coldest, windowDew }: Pick<Judgement, 'coldest' | 'windowDew'>,
  format: Formatter,
  offsetAt: OffsetAt
): string | null {
  const cold =
    coldest &&
    `Feels like ${format.temp(coldest.feelsLike)} by ${format.time(coldest.at, offsetAt)}.`;
  const wear = coldest && whatToWear(coldest.feelsLike);
  const dew = windowDew && describeDew(windowDew, format, offsetAt);
  return [cold, wear, dew].filter(Boolean).join(' ') || null;
}
