import { distanceKm } from '@stargazing/core/geo';
import type { Coordinates, StationReport } from '@stargazing/core/schemas';
import {
  BLEND_RADIUS_KM,
  blendStatusOf,
  isFreshAndNear,
  type ChosenReport,
} from '@stargazing/core/stations';
import { toMs } from '@stargazing/core/time';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { REPORTS_KEPT_MS } from '../../providers/metar/readCache';

// The tree's distances may differ from core's in the last digit, and core's decide the edge.
const SEARCH_RADIUS_KM = BLEND_RADIUS_KM + 0.01;

type Identified = Pick<ChosenReport, 'stationId' | 'observedAt' | 'raw' | 'witness'>;

const isSameText = (a?: Identified, b?: Identified): boolean =>
  a?.stationId === b?.stationId && a?.observedAt === b?.observedAt && a?.raw === b?.raw;

export const isSameReport = (a?: Identified, b?: Identified): boolean =>
  isSameText(a, b) && isSameText(a?.witness, b?.witness);

export interface StationIndex {
  /** By station id. */
  latest: ReadonlyMap<string, StationReport>;
  /** The nearest station that can be blended, else the nearest that has reported. */
  chosenFor(site: Coordinates, now: number): ChosenReport | undefined;
  hasStationInRange(site: Coordinates): boolean;
}

/** A k-d tree over each station's latest report, searched by great-circle distance. */
export function indexStations(reports: readonly StationReport[]): StationIndex {
  const tree = new KDBush(reports.length, 16);
  reports.forEach(({ lat, lon }) => tree.add(lon, lat));
  tree.finish();

  function nearest(
    site: Coordinates,
    radiusKm: number,
    passes: (report: StationReport) => boolean
  ) {
    const [id] = around(tree, site.lon, site.lat, 1, radiusKm, found => passes(reports[found]!));
    return id === undefined ? undefined : reports[id];
  }

  return {
    latest: new Map(reports.map(report => [report.stationId, report])),
    chosenFor(site, now) {
      const canBlend = (report: StationReport) =>
        blendStatusOf(report, distanceKm(site, report), now) === 'blended';
      const closest = nearest(site, Infinity, r => now - toMs(r.observedAt) <= REPORTS_KEPT_MS);
      if (!closest || canBlend(closest) || distanceKm(site, closest) > BLEND_RADIUS_KM) {
        return closest;
      }
      const chosen = nearest(site, SEARCH_RADIUS_KM, canBlend) ?? closest;
      // A station in a blizzard often sends no sky group, and that is when it matters most.
      const witness = nearest(site, SEARCH_RADIUS_KM, report =>
        isFreshAndNear(report, distanceKm(site, report), now)
      );
      return witness && witness !== chosen ? { ...chosen, witness } : chosen;
    },
    hasStationInRange: site => nearest(site, SEARCH_RADIUS_KM, () => true) !== undefined,
  };
}
