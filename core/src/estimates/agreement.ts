import type { WeatherHour } from '../schemas';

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
  let [count, least, most] = [0, Infinity, -Infinity];
  for (const model of modelCloud) {
    const total = model[0];
    if (total !== null) {
      count++;
      least = Math.min(least, total);
      most = Math.max(most, total);
    }
  }
  if (count < 2) {
    return null;
  }
  const spread = most - least;
  if (spread > WIDE_SPREAD) {
    return { level: 'disagree', spread };
  }
  return { level: spread > CLOSE_SPREAD ? 'differ' : 'agree', spread };
}
