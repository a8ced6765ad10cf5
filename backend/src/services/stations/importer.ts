import pTimeout from 'p-timeout';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@stargazing/core/time';
import { CLOCK_SKEW_MS } from '../../clock';
import {
  claimFeed,
  deleteObservationsOutside,
  recordImport,
  saveObservations,
  saveStationNames,
} from '../../db/stations/stations';
import type { StationFeed } from '../../db/stations/stationTables';
import type { Foundation } from '../foundation';
import { REPORTS_KEPT_MS } from '../../providers/metar/readCache';
import { ProviderError } from '../../providers/providerError';
import type { Observation, StationProvider } from '../../providers/types';

// Half a minute early, so that a check on the minute never finds it just short of due.
const REPORTS_EVERY_MS = 4.5 * MINUTE_MS;
const REPORTS_RETRY_MS = 1.5 * MINUTE_MS;
const NAMES_EVERY_MS = DAY_MS;
const NAMES_RETRY_MS = 14.5 * MINUTE_MS;
const NAMES_PATIENCE_MS = 3000;

interface ImportHooks {
  isStored(observation: Observation): boolean;
  /** Makes what has been saved visible. */
  publish(): Promise<void>;
}

/** Downloads both station files into the database, when they are due. One backend does each. */
export function createImporter(
  { db, clock, log }: Foundation,
  provider: StationProvider,
  { isStored, publish }: ImportHooks
) {
  const skipFault = (feed: StationFeed) => (error: unknown) => {
    if (!(error instanceof ProviderError)) {
      throw error;
    }
    log.warn({ feed, reason: error.message }, 'A station download failed, and changed nothing');
  };

  /** Gives how many stations were unknown. The whole file is read before anything is saved. */
  async function importReports(startedAt: number): Promise<number> {
    const { observations, rejected } = await provider.observations(startedAt);
    if (observations.length === 0) {
      throw new ProviderError('malformed', 'The station file holds no usable report');
    }
    const unseen = observations.filter(observation => !isStored(observation));
    const newStations = await saveObservations(db, unseen);
    await recordImport(db, 'reports', {
      importedAt: clock.now(),
      dueAt: startedAt + REPORTS_EVERY_MS,
      changed: unseen.length > 0,
      rejected,
    });
    log.debug({ read: observations.length, saved: unseen.length, rejected }, 'Imported reports');
    return newStations;
  }

  async function importNames() {
    await saveStationNames(db, await provider.names());
    const importedAt = clock.now();
    await recordImport(db, 'names', {
      importedAt,
      dueAt: importedAt + NAMES_EVERY_MS,
      changed: true,
    });
  }

  return async function importDue({ anyway }: { anyway: boolean }): Promise<void> {
    const now = clock.now();
    // A time beyond the feed's interval was set while the clock ran ahead, and so is due too.
    const nextInterval = (everyMs: number) => ({ start: now, end: now + everyMs + CLOCK_SKEW_MS });
    const reportsNotDue = anyway ? 'anyway' : nextInterval(REPORTS_EVERY_MS);
    if (!(await claimFeed(db, 'reports', reportsNotDue, now + REPORTS_RETRY_MS))) {
      return;
    }
    const newStations = await importReports(now).catch(skipFault('reports'));
    // Only a file with usable reports shows that the clock is right, and so what is old.
    if (newStations === undefined) {
      return;
    }
    await deleteObservationsOutside(db, { start: now - REPORTS_KEPT_MS, end: now + HOUR_MS });

    const namesNotDue = newStations > 0 ? 'anyway' : nextInterval(NAMES_EVERY_MS);
    if (await claimFeed(db, 'names', namesNotDue, now + NAMES_RETRY_MS)) {
      // New stations appear with their names, unless the names are slow to come.
      const naming = importNames().catch(skipFault('names'));
      await pTimeout(naming, { milliseconds: NAMES_PATIENCE_MS, fallback: publish });
      await naming;
    }
    await publish();
  };
}
