import type { WeatherHour } from '../schemas';
import { highestOf, lowestOf } from '../scoring';

const CLOSE_SPREAD = 20;
const WIDE_SPREAD = 50;

export interface ModelAgreement {
  level: 'agree' | 'differ' | 'disagree';
  spread: number;
}

/** How far apart the models are on total cloud. Null with fewer than two of them. */
export function agreementOf({
  modelCloud,
}: Pick<WeatherHour, 'modelCloud'>): ModelAgreement | null {
  const totals = modelCloud.map(([total]) => total).filter(total => total !== null);
  const [highest, lowest] = [highestOf(totals), lowestOf(totals)];
  if (totals.length < 2 || highest === null || lowest === null) {
    return null;
  }
  const spread = highest - lowest;
  if (spread > WIDE_SPREAD) {
    return { level: 'disagree', spread };
  }
  return { level: spread > CLOSE_SPREAD ? 'differ' : 'agree', spread };
}
