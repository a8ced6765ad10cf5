import type { Blend, BlendStatus, BlindSpot, ScoredHour, StationReport } from '../schemas';
import { scoreOf } from '../scoring';
import { floorToHour, HOUR_MS, MINUTE_MS, toMs } from '../time';

export const BLEND_RADIUS_KM = 30;
export const BLEND_MAX_AGE_MS = 90 * MINUTE_MS;

const UNSEEN_CLOUD_THAT_MATTERS = 20;
const DECK_DEPTH_M = 500;

export type BlendedHour = ScoredHour & { blend?: Blend };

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
    return cover !== 'FEW' && cover !== 'SCT' && siteElevation - elevation - height > DECK_DEPTH_M;
  });
  return liesUnderSite ? 'below-site' : null;
}

// VC is "in the vicinity", and MI, BC and PR are fog that leaves the sky open.
const isFog = (group: string) => /^[+-]?(FZ)?FG$/.test(group);
const isFalling = (group: string) =>
  !/^[+-]?(VC|RE|DR|BL)/.test(group) && /DZ|RA|SN|SG|PL|GR|GS|UP/.test(group);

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
  return {
    ...hour,
    cloudTotal,
    score: scoreOf({ ...hour, cloudTotal }),
    blend: {
      modelCloud: hour.cloudTotal,
      modelScore: hour.score,
      stationCloud: report.cloudCover,
      blindSpot: blindSpotOf(report, hour, siteElevation),
      fog: report.weather.some(isFog),
      precipitation: report.weather.some(isFalling),
    },
  };
}

export function withoutBlend<T extends BlendedHour>(hour: T): T {
  if (!hour.blend) {
    return hour;
  }
  const unblended = { ...hour, cloudTotal: hour.blend.modelCloud, score: hour.blend.modelScore };
  delete unblended.blend;
  return unblended;
}
