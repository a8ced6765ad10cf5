import type {
  Blend,
  BlendStatus,
  BlindSpot,
  Caution,
  CloudLevel,
  IsoSpan,
  Observation,
  ScoredHour,
  StationReport,
} from '../schemas';
import { hourWith, maxBy, scoreOf } from '../scoring';
import { floorToHour, HOUR_MS, MINUTE_MS, toMs } from '../time';
import { isFalling, isFog } from './presentWeather';

export const BLEND_RADIUS_KM = 30;
export const BLEND_MAX_AGE_MS = 90 * MINUTE_MS;

const UNSEEN_CLOUD_THAT_MATTERS = 20;
export const FAR_BELOW_M = 500;
// Where the levels meet, in metres above the ground.
const LOW_CLOUD_BELOW = 2000;
const HIGH_CLOUD_FROM = 6000;

export type BlendedHour = ScoredHour & {
  blend?: Blend;
  observed?: Observation;
  /** Only on a phone: the 3-hour block whose weather stands in for this hour's own. */
  average?: IsoSpan & { cautions: Caution[] };
};

export function blendStatusOf(
  report: Pick<StationReport, 'observedAt' | 'cloudCover'>,
  distanceKm: number,
  now: number
): BlendStatus {
  if (distanceKm > BLEND_RADIUS_KM) {
    return 'too-far';
  }
  if (now - toMs(report.observedAt) > BLEND_MAX_AGE_MS) {
    return 'too-old';
  }
  return report.cloudCover === null ? 'no-cloud' : 'blended';
}

/** Whether a report counts as evidence, with or without a sky group. */
export function isFreshAndNear(report: StationReport, distanceKm: number, now: number): boolean {
  const status = blendStatusOf(report, distanceKm, now);
  return status === 'blended' || status === 'no-cloud';
}

/** The first instant without the blend: the report ages out, or the hour passes. */
export const blendEndOf = (report: Pick<StationReport, 'observedAt'>, now: number): number =>
  Math.min(toMs(report.observedAt) + BLEND_MAX_AGE_MS + 1, floorToHour(now) + HOUR_MS);

export function blindSpotOf(
  report: StationReport,
  models: Pick<ScoredHour, 'cloudMid' | 'cloudHigh'>,
  siteElevation: number | null
): BlindSpot | null {
  const { clearCode, elevation, layers } = report;
  const matters = (cloud: number | null) => (cloud ?? 0) >= UNSEEN_CLOUD_THAT_MATTERS;
  if ((clearCode === 'CLR' || clearCode === 'NCD') && matters(models.cloudHigh)) {
    return 'high-cloud';
  }
  if (clearCode === 'CAVOK' || clearCode === 'NSC') {
    return matters(models.cloudMid) || matters(models.cloudHigh) ? 'mid-and-high-cloud' : null;
  }
  if (siteElevation === null || elevation === null) {
    return null;
  }
  const liesUnderSite = layers.some(({ cover, base }) => {
    // A hidden sky (VV) starts at the ground even when its depth is not reported.
    const height = base ?? (cover === 'VV' ? 0 : Infinity);
    return cover !== 'FEW' && cover !== 'SCT' && siteElevation - elevation - height > FAR_BELOW_M;
  });
  return liesUnderSite ? 'below-site' : null;
}

const COVER_RANK = { FEW: 1, SCT: 2, BKN: 3, OVC: 4, VV: 4 };

/** The level of the layer that sets the station's cloud figure. */
function levelOf({ layers }: StationReport): CloudLevel | null {
  const main = maxBy(layers, layer => COVER_RANK[layer.cover]);
  const base = main?.cover === 'VV' ? 0 : (main?.base ?? null);
  if (base === null) {
    return null;
  }
  if (base < LOW_CLOUD_BELOW) {
    return 'low';
  }
  return base < HIGH_CLOUD_FROM ? 'mid' : 'high';
}

/** The spec's 50/50 blend. With either side's cloud missing, the hour is left as it is. */
export function blendHour(
  hour: ScoredHour,
  report: StationReport,
  siteElevation: number | null
): BlendedHour {
  if (hour.cloudTotal === null || report.cloudCover === null) {
    return hour;
  }
  const cloudTotal = Math.round((hour.cloudTotal + report.cloudCover) / 2);
  return hourWith<BlendedHour>(hour, {
    cloudTotal,
    score: scoreOf(hourWith(hour, { cloudTotal })),
    blend: {
      modelCloud: hour.cloudTotal,
      modelScore: hour.score,
      stationCloud: report.cloudCover,
      stationLevel: levelOf(report),
      blindSpot: blindSpotOf(report, hour, siteElevation),
      fog: report.weather.some(isFog),
      precipitation: report.weather.some(isFalling),
    },
  });
}

export function withoutBlend<T extends BlendedHour>(hour: T): T {
  if (!hour.blend) {
    return hour;
  }
  const { modelCloud: cloudTotal, modelScore: score } = hour.blend;
  return hourWith<BlendedHour>(hour, { cloudTotal, score, blend: undefined }) as T;
}
