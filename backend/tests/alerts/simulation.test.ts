import fc from 'fast-check';
import moment from 'moment-timezone';
import { createNoise3D } from 'simplex-noise';
import { expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS, toIso, toMs } from '@stargazing/core/time';
import { alertWorldForFile, historyOf, putRule, settleAlerts } from '../support/alerts';

const world = alertWorldForFile({ recorded: true });

// Europe's clocks change on 25 October, and America's on 1 November.
const START = toMs('2026-10-12T09:00Z');
const SITES = [
  { lat: 52.52, lon: 13.41 },
  { lat: 32.78, lon: 78.96 },
  { lat: 41.88, lon: -87.63 },
];
const PEOPLE = ['Europe/Berlin', 'America/St_Johns', 'Asia/Kathmandu'];
const QUIET_WINDOWS = [
  [null, null],
  ['23:00', '07:00'],
  ['21:30', '02:30'],
  ['08:00', '19:45'],
  ['06:00', '04:00'],
];

const draws = fc.sample(fc.noBias(fc.nat(999_999)), { seed: 30, numRuns: 20_000 });
const random = () => draws.pop() / 1_000_000;
const pick = options => options[Math.floor(random() * options.length)];

function randomRule() {
  const [quietStart, quietEnd] = pick(QUIET_WINDOWS);
  const criteria = { minScore: pick([50, 60, 75, 90]), minRunHours: pick([1, 2, 3, 6]) };
  return { ...criteria, quietStart, quietEnd, enabled: random() < 0.9 };
}

function isQuiet({ rule: { quietStart, quietEnd }, user }, time) {
  const wall = moment.tz(time, user.profile.timezone).format('HH:mm');
  return quietStart > quietEnd
    ? wall >= quietStart || wall < quietEnd
    : quietStart !== null && wall >= quietStart && wall < quietEnd;
}

/** The rule, stated plainly: the nights that a person must have heard of by now. */
function nightsOwed(watch, forecast, now) {
  const { rule, site } = watch;
  if (!rule.enabled || isQuiet(watch, now) || now - toMs(forecast.fetchedAt) > 6 * HOUR_MS) {
    return [];
  }
  const thisHour = now - (now % HOUR_MS);
  const first = isQuiet(watch, thisHour) ? thisHour + HOUR_MS : thisHour;
  const nights = [];
  let run = [];
  for (const { time, score } of forecast.hours) {
    run = score !== null && score >= rule.minScore ? [...run, toMs(time)] : [];
    const usable = run.filter(hour => hour >= first && hour < thisHour + 48 * HOUR_MS);
    if (usable.length >= rule.minRunHours) {
      const start = moment.tz(run[0], site.timezone);
      nights.push(start.subtract(start.hour() < 12 ? 1 : 0, 'day').format('YYYY-MM-DD'));
    }
  }
  return nights;
}

it('misses none, repeats none and sends none in quiet hours over 30 troubled days', async () => {
  const { clock, providers, sender, server } = world;
  const noise = createNoise3D(random);
  clock.set(START);
  // The third axis makes each fetch revise the last one's forecast.
  providers.setWeather(({ lat, time }) => {
    const cloud =
      35 + 90 * noise(lat, (time - START) / (14 * HOUR_MS), (clock.now() - START) / DAY_MS);
    return { cloudTotal: Math.round(Math.min(100, Math.max(0, cloud))) };
  });

  const watches = [];
  for (const timezone of PEOPLE) {
    const user = await server.signIn({ timezone });
    for (const place of SITES) {
      const site = await world.addSite(user, place);
      watches.push({ user, site, rule: await putRule(user, site, randomRule()) });
    }
  }

  const owed = new Set();
  const seen = { held: 0, failed: 0, expired: 0, stale: 0, restarts: 0 };
  let outageEnds = 0;

  async function compare() {
    const now = clock.now();
    const forecasts = await server.backend.weather.forecasts.sourcesOf(watches.map(w => w.site));
    watches.forEach((watch, index) => {
      const age = now - toMs(forecasts[index].fetchedAt);
      expect(age < HOUR_MS || now < outageEnds || !watch.rule.enabled).toBe(true);
      seen.stale += Number(age > 6 * HOUR_MS);
      for (const night of sender.isDown ? [] : nightsOwed(watch, forecasts[index], now)) {
        owed.add(`${watch.site.id} ${night}`);
      }
    });
    const sent = sender.sent.flatMap(({ payload }) =>
      payload.alerts.map(alert => `${alert.locationId} ${alert.window.night}`)
    );
    expect(sent.sort(), toIso(now)).toEqual([...owed].sort());
  }

  await compare();
  while (clock.now() < START + 30 * DAY_MS) {
    let step = Math.round(20 + random() * 200) * MINUTE_MS;
    if (random() < 0.015) {
      await server.restart();
      seen.restarts++;
      step += Math.round(random() * 10) * HOUR_MS;
    }
    if (random() < 0.03) {
      outageEnds = clock.now() + step + random() * 14 * HOUR_MS;
    }
    if (clock.now() + step < outageEnds) {
      providers.fail(pick(['down', 'rubbish']));
    } else {
      providers.recover();
    }
    sender.isDown = random() < 0.1;
    await world.after(step);
    await compare();

    if (random() < 0.1) {
      const watch = pick(watches);
      watch.rule = await putRule(watch.user, watch.site, randomRule());
      await settleAlerts(server);
      await compare();
    }
    for (const { state } of await historyOf(pick(watches).user)) {
      seen[state] = (seen[state] ?? 0) + 1;
    }
  }

  expect(owed.size).toBeGreaterThan(100);
  expect(Object.keys(seen).filter(trouble => seen[trouble] === 0)).toEqual([]);
}, 900_000);
