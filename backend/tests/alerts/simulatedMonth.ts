import fc from 'fast-check';
import moment from 'moment-timezone';
import { createNoise3D } from 'simplex-noise';
import { DAY_MS, HOUR_MS, MINUTE_MS, toMs } from '@stargazing/core/time';

// Europe's clocks change on 25 October, and America's on 1 November.
export const START = toMs('2026-10-12T09:00Z');

const SITES = [
  { lat: 52.52, lon: 13.41 },
  { lat: 32.78, lon: 78.96 },
  { lat: 41.88, lon: -87.63 },
];
const PEOPLE = ['Europe/Berlin', 'America/St_Johns', 'Asia/Kathmandu'];
const QUIET_WINDOWS = [
  [null, null],
  [null, null],
  ['23:00', '07:00'],
  ['21:30', '02:30'],
  ['08:00', '19:45'],
  ['06:00', '04:00'],
];

/** Three people with three sites each, under seeded weather whose forecast changes its mind. */
export async function startSimulation(world, seed) {
  const { clock, providers, server } = world;
  const draws = fc.sample(fc.noBias(fc.nat(999_999)), { seed, numRuns: 20_000 });
  const random = () => draws.pop() / 1_000_000;
  const pick = options => options[Math.floor(random() * options.length)];

  function randomRule() {
    const [quietStart, quietEnd] = pick(QUIET_WINDOWS);
    const criteria = { minScore: pick([50, 60, 75, 90]), minRunHours: pick([1, 2, 3, 6]) };
    return { ...criteria, quietStart, quietEnd, enabled: true };
  }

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
    const user = await world.newUser({ timezone });
    for (const place of SITES) {
      watches.push({ user, site: await world.addSite(user, place) });
    }
  }

  const troubles = { restarts: 0, outageEnds: 0 };
  return {
    random,
    pick,
    randomRule,
    watches,
    troubles,
    forecasts: () => server.backend.weather.forecasts.sourcesOf(watches.map(({ site }) => site)),

    /** Moves on by up to a few hours, now and then through a restart or a provider's outage. */
    async step() {
      let step = Math.round(20 + random() * 200) * MINUTE_MS;
      if (random() < 0.015) {
        await server.restart();
        troubles.restarts++;
        step += Math.round(random() * 10) * HOUR_MS;
      }
      if (random() < 0.03) {
        troubles.outageEnds = clock.now() + step + random() * 14 * HOUR_MS;
      }
      if (clock.now() + step < troubles.outageEnds) {
        providers.fail(pick(['down', 'rubbish']));
      } else {
        providers.recover();
      }
      await world.after(step);
    },
  };
}

// The rules, stated plainly and apart from the product's own code.

const wallClock = ({ user }, time) => moment.tz(time, user.profile.timezone).format('HH:mm');

export const nightAt = ({ site }, time) => {
  const local = moment.tz(time, site.timezone);
  return local.subtract(local.hour() < 12 ? 1 : 0, 'day').format('YYYY-MM-DD');
};

export function isQuiet(watch, time) {
  const { quietStart, quietEnd } = watch.rule;
  const wall = wallClock(watch, time);
  return quietStart > quietEnd
    ? wall >= quietStart || wall < quietEnd
    : quietStart !== null && wall >= quietStart && wall < quietEnd;
}

export const isBedtime = (watch, time) =>
  watch.rule.quietStart === null &&
  (wallClock(watch, time) >= '22:00' || wallClock(watch, time) < '08:00');

/** Whether there is no doubt that someone may be told of a night now. */
export const mayBeTold = (watch, night, time) =>
  !isQuiet(watch, time) && (!isBedtime(watch, time) || night <= nightAt(watch, time));

/** Before the site's sunrise, which is never earlier than 06:00 here, it is still last night. */
export const isSurelyLater = (watch, night, time) => night > nightAt(watch, time + 6 * HOUR_MS);

export const isFresh = (forecast, now) => now - toMs(forecast.fetchedAt) <= 6 * HOUR_MS;

export function runsIn(watch, forecast, minScore = watch.rule.minScore) {
  const runs = [];
  for (const { time } of forecast.hours.filter(hour => hour.score >= minScore)) {
    const start = toMs(time);
    if (runs.at(-1)?.end === start) {
      runs.at(-1).end += HOUR_MS;
    } else {
      runs.push({ start, end: start + HOUR_MS, night: nightAt(watch, start) });
    }
  }
  return runs.filter(({ start, end }) => end - start >= watch.rule.minRunHours * HOUR_MS);
}

/** Runs with the rule's length in the next 48 hours, on a fresh forecast. */
export function qualifyingRuns(watch, forecast, now) {
  const thisHour = now - (now % HOUR_MS);
  const within = ({ start, end }) =>
    Math.min(end, thisHour + 48 * HOUR_MS) - Math.max(start, thisHour);
  return watch.rule.enabled && isFresh(forecast, now)
    ? runsIn(watch, forecast).filter(run => within(run) >= watch.rule.minRunHours * HOUR_MS)
    : [];
}

/** Half an hour is left even if the sun or the Moon ends the run early in its last hour. */
export const hasTimeLeft = ({ end }, now) => end - now >= 90 * MINUTE_MS;
