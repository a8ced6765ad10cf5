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
  const totals = modelCloud.map(model => model[0]).filter(total => total !== null);
  if (totals.length < 2) {
    return null;
  }
  const spread = Math.max(...totals) - Math.min(...totals);
  if (spread > WIDE_SPREAD) {
    return { level: 'disagree', spread };
  }
  return { level: spread > CLOSE_SPREAD ? 'differ' : 'agree', spread };
}
