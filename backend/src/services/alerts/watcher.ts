import { toIso } from '@stargazing/core/time';
import { markRulesDue } from '../../db/alerts/alertRules';
import { listWatchedSites } from '../../db/forecasts/forecasts';
import { siteChanged } from '../../events/topics';
import type { WeatherServices } from '../forecasts/weatherServices';
import type { Foundation } from '../foundation';
import { createBackground } from './background';
import { batchesByPerson } from './batches';
import type { Dispatch } from './dispatch';
import { createEvaluator } from './evaluator';

// Small enough that, at the provider's pace, no alert waits long for the rest of its batch.
const SWEEP_BATCH_SIZE = 50;

/** Everything that leads to an evaluation: the sweep, the clock, and news of places and stations. */
export function createWatcher(
  foundation: Foundation,
  weather: WeatherServices,
  dispatch: Dispatch
) {
  const { db, bus, clock, log } = foundation;
  const evaluateDue = createEvaluator(foundation, weather, dispatch);
  const background = createBackground(log, 'Alert rules could not be evaluated, and stay due');
  // These places are evaluated together once the sweep has refreshed them all.
  let sweeping = new Set<number>();

  const checkAll = () =>
    evaluateDue('all', {
      signal: background.signal,
      isRefreshing: placeKey => sweeping.has(placeKey),
    });

  weather.forecasts.onRefreshed(placeKey => {
    if (!sweeping.has(placeKey)) {
      background.run(() => evaluateDue({ placeKeys: [placeKey] }));
    }
  });

  weather.stations.onChanged(isAffected =>
    background.run(async () => {
      const affected = (await listWatchedSites(db, clock.now())).filter(isAffected);
      await markRulesDue(
        db,
        affected.map(site => site.locationId),
        toIso(clock.now())
      );
      await checkAll();
    })
  );

  bus.subscribe(siteChanged, ({ profileId, locationId, change }, { local }) => {
    if (local && change !== 'added') {
      background.run(async () => {
        if (change === 'moved') {
          await markRulesDue(db, [locationId], toIso(clock.now()));
          await evaluateDue({ locationId });
        } else {
          await dispatch.announceChange([profileId]);
        }
      });
    }
  });

  return {
    checkAll,
    checkSite: (locationId: string) => evaluateDue({ locationId }),

    /** Refreshes every place with an enabled rule whose turn has come, and evaluates its rules. */
    async sweep(): Promise<void> {
      const { signal } = background;
      const due = await weather.forecasts.watchedSitesToRefresh();
      for (const batch of batchesByPerson(due, SWEEP_BATCH_SIZE)) {
        if (signal.aborted) {
          return;
        }
        const placeKeys = batch.map(site => site.placeKey);
        sweeping = new Set(placeKeys);
        await Promise.allSettled(batch.map(site => weather.forecasts.refreshIfDue(site)));
        sweeping = new Set();
        await evaluateDue({ placeKeys }, { signal });
      }
    },

    /** Resolves when the evaluations that news has started have ended. */
    settle: background.settle,
    stop: background.stop,
  };
}

export type Watcher = ReturnType<typeof createWatcher>;
