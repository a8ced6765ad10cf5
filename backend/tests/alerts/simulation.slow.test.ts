import { expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, toIso, toMs } from '@stargazing/core/time';
import { alertWorldForFile, historyOf, putRule, settleAlerts } from '../support/alerts';
import { hasTimeLeft, isQuiet, mayBeTold, qualifyingRuns } from './simulatedMonth';
import { START, startSimulation } from './simulatedMonth';

const world = alertWorldForFile({ recorded: true });

it('misses none, repeats none and sends none in quiet hours over 30 troubled days', async () => {
  const { clock, sender, server } = world;
  const { random, pick, randomRule, watches, troubles, forecasts, step } = await startSimulation(
    world,
    30
  );
  const [qualified, sent] = [new Set(), new Set()];
  const seen = { held: 0, failed: 0, expired: 0, stale: 0 };

  async function compare(present = watches) {
    const now = clock.now();
    const sources = await forecasts();
    const news = sender.sent.splice(0).flatMap(({ payload }) => payload.alerts);
    for (const watch of present) {
      const forecast = sources[watches.indexOf(watch)];
      const keyOf = night => `${watch.site.id} ${night}`;
      const age = now - toMs(forecast.fetchedAt);
      expect(age < HOUR_MS || now < troubles.outageEnds || !watch.rule.enabled).toBe(true);
      seen.stale += Number(age > 6 * HOUR_MS);
      const runs = qualifyingRuns(watch, forecast, now);
      runs.forEach(run => qualified.add(keyOf(run.night)));

      for (const { window } of news.filter(alert => alert.locationId === watch.site.id)) {
        const key = keyOf(window.night);
        expect([qualified.has(key), sent.has(key), isQuiet(watch, now)], toIso(now)).toEqual([
          true,
          false,
          false,
        ]);
        expect(toMs(window.end) - now).toBeGreaterThanOrEqual(HOUR_MS / 2);
        sent.add(key);
      }
      const owed = runs.filter(run => hasTimeLeft(run, now) && mayBeTold(watch, run.night, now));
      const missed = owed.filter(run => !sender.isDown && !sent.has(keyOf(run.night)));
      expect(missed, toIso(now)).toEqual([]);
    }
  }

  async function edit(watch) {
    watch.rule = await putRule(watch.user, watch.site, {
      ...randomRule(),
      enabled: random() < 0.9,
    });
    await settleAlerts(server);
    await compare([watch]);
  }

  for (const watch of watches) {
    await edit(watch);
  }
  while (clock.now() < START + 30 * DAY_MS) {
    sender.isDown = random() < 0.1;
    await step();
    await compare();
    if (random() < 0.1) {
      await edit(pick(watches));
    }
    for (const { state } of await historyOf(pick(watches).user)) {
      seen[state] = (seen[state] ?? 0) + 1;
    }
  }

  expect(sent.size).toBeGreaterThan(100);
  expect(Object.entries({ ...seen, ...troubles }).filter(([, count]) => count === 0)).toEqual([]);
}, 900_000);
