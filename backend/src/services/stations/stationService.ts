import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import type { Coordinates, StationReport } from '@stargazing/core/schemas';
import { HOUR_MS, toMs } from '@stargazing/core/time';
import { listFeeds, listLatestReports, listReportsBefore } from '../../db/stations/stations';
import { defineTopic } from '../../events/bus';
import type { Foundation } from '../foundation';
import { REPORTS_KEPT_MS } from '../../providers/metar/readCache';
import type { StationProvider } from '../../providers/types';
import { createImporter } from './importer';
import { indexStations, isSameReport } from './stationIndex';

const stationsImported = defineTopic<null>('stations-imported');

const HISTORY_MS = 7 * HOUR_MS;
const HISTORIES_KEPT = 1000;

/** `isAffected` says whether a station within a site's blend range has a new report. */
type ChangeListener = (isAffected: (site: Coordinates) => boolean) => unknown;

/** Holds every station's latest report in memory, and reloads them after each import. */
export async function createStationService(foundation: Foundation, provider: StationProvider) {
  const { db, bus, clock, log } = foundation;
  const [imports, loads] = [new PQueue({ concurrency: 1 }), new PQueue({ concurrency: 1 })];
  const listeners: ChangeListener[] = [];
  let index = indexStations([]);
  let loadedVersion = 0;
  let hasStarted = false;
  // All the sites around a station ask for the same, and only an import changes it.
  const earlierReports = new LRUCache<string, StationReport[], StationReport>({
    max: HISTORIES_KEPT,
    fetchMethod: (_key, _stale, { context: latest }) =>
      listReportsBefore(db, latest, toMs(latest.observedAt) - HISTORY_MS),
    ignoreFetchAbort: true,
  });

  /** Gives the reports that are new to this backend. */
  async function load(): Promise<StationReport[]> {
    const version = (await listFeeds(db)).reduce((sum, feed) => sum + feed.version, 0);
    if (version === loadedVersion) {
      return [];
    }
    const before = index.latest;
    const reports = await listLatestReports(db);
    index = indexStations(reports);
    earlierReports.clear();
    loadedVersion = version;
    return reports.filter(report => !isSameReport(report, before.get(report.stationId)));
  }
  const catchUp = () => loads.add(load, { throwOnTimeout: true });

  const importDue = createImporter(foundation, provider, {
    isStored: observation => isSameReport(observation, index.latest.get(observation.stationId)),
    async publish() {
      const changed = await catchUp();
      await bus.publish(stationsImported, null);
      if (changed.length > 0) {
        const { hasStationInRange } = indexStations(changed);
        for (const listener of listeners) {
          Promise.resolve(hasStationInRange)
            .then(listener)
            .catch(err => log.error({ err }, 'A station listener failed'));
        }
      }
    },
  });

  bus.subscribe(stationsImported, async (_, { local }) => {
    if (!local) {
      await catchUp();
    }
  });
  bus.onGap(catchUp);
  await catchUp();

  return {
    chosenFor: (site: Coordinates, now: number) => index.chosenFor(site, now),

    /** The report and its station's earlier ones, newest first. */
    async withHistory(latest: StationReport): Promise<StationReport[]> {
      const key = `${latest.stationId} ${latest.observedAt}`;
      return [latest, ...(await earlierReports.forceFetch(key, { context: latest }))];
    },

    /** Imports at start, and after that when it is due and no other backend has. */
    importIfDue: () =>
      imports.add(async () => {
        const anyway = !hasStarted;
        hasStarted = true;
        await catchUp();
        await importDue({ anyway });
      }),

    importNow: () => imports.add(() => importDue({ anyway: true })),

    /** Called on the backend that imported. */
    onChanged: (listener: ChangeListener) => void listeners.push(listener),

    async health() {
      const now = clock.now();
      const feed = (await listFeeds(db)).find(({ feed: name }) => name === 'reports');
      const importedAt = feed?.importedAt ?? null;
      const times = Array.from(index.latest.values(), report => toMs(report.observedAt));
      const newest = times.reduce((latest, time) => Math.max(latest, time), 0);
      const ageOf = (time: number) => Math.max(0, Math.round((now - time) / 1000));
      return {
        stations: times.filter(time => now - time <= REPORTS_KEPT_MS).length,
        stationFeed: {
          importedAt,
          ageSeconds: importedAt === null ? null : ageOf(toMs(importedAt)),
          newestReportAgeSeconds: times.length > 0 ? ageOf(newest) : null,
          rejected: feed?.rejected ?? {},
        },
      };
    },

    async settle() {
      await imports.onIdle();
      await loads.onIdle();
    },
  };
}

export type StationService = Awaited<ReturnType<typeof createStationService>>;
