import type { Caution, Observation, ScoredHour, StationReport } from '../schemas';
import { toIso, toMs } from '../time';
import { BLEND_MAX_AGE_MS, blindSpotOf, FAR_BELOW_M, type BlendedHour } from './blend';
import { cautionsOfGroup } from './presentWeather';

const POOR_VISIBILITY_M = 3000;
const CLOUD_EXCESS = 50;

// These reach a site from cloud above it. The others lie on the ground where the station is.
const FROM_CLOUD: readonly Caution[] = ['thunder', 'rain'];

/** The report on show at a site. `witness` is the nearest fresh one, when that is another. */
export type ChosenReport = StationReport & { witness?: StationReport };

/** What a fresh report nearby warns of, beside the models' current hour. Undefined for nothing. */
export function observationOf(
  report: StationReport,
  models: ScoredHour,
  siteElevation: number | null
): Observation | undefined {
  const isFarBelow =
    siteElevation !== null &&
    report.elevation !== null &&
    siteElevation - report.elevation > FAR_BELOW_M;
  const seesSiteSky = report.cloudCover !== null && !blindSpotOf(report, models, siteElevation);
  const hasDeckOverSite =
    seesSiteSky &&
    report.layers.some(({ cover, base }) => (cover === 'BKN' || cover === 'OVC') && base !== null);
  if (isFarBelow && !hasDeckOverSite) {
    return undefined;
  }

  const cautions = new Set<Caution>();
  const weather = report.weather.filter(group => {
    const raised = cautionsOfGroup(group).filter(kind => !isFarBelow || FROM_CLOUD.includes(kind));
    raised.forEach(kind => cautions.add(kind));
    return raised.length > 0;
  });
  const visibility = isFarBelow ? null : report.visibility;
  const isVisibilityPoor =
    visibility !== null && visibility < POOR_VISIBILITY_M && !report.visibilityIsMinimum;
  if (isVisibilityPoor && !(['fog', 'smoke', 'dust'] as const).some(kind => cautions.has(kind))) {
    cautions.add('visibility');
  }
  const excess = (report.cloudCover ?? 0) - (models.cloudTotal ?? Infinity);
  if (seesSiteSky && excess >= CLOUD_EXCESS) {
    cautions.add('cloudier');
  }
  if (cautions.size === 0) {
    return undefined;
  }
  return {
    stationName: report.name,
    cautions: [...cautions],
    // Mist or blowing snow is no warning by itself, but it explains a poor visibility.
    weather: isVisibilityPoor ? report.weather : weather,
    visibility: isVisibilityPoor ? visibility : null,
    endsAt: toIso(toMs(report.observedAt) + BLEND_MAX_AGE_MS + 1),
  };
}

/** The same hour or block, without a report that has grown too old. */
export function withoutOldObservation<T extends Pick<BlendedHour, 'observed'>>(
  item: T,
  now: number
): T {
  if (!item.observed || now < toMs(item.observed.endsAt)) {
    return item;
  }
  const copy = { ...item };
  delete copy.observed;
  return copy;
}
