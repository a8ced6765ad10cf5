import { WEATHER_MEASURES, type WeatherHour, type WeatherMeasure } from '@stargazing/core/schemas';
import { missingWeather } from '@stargazing/core/scoring';
import { DAY_MS, floorToHour, HOUR_MS, toIso, toMs } from '@stargazing/core/time';
import { CLOUD_MEASURES } from '../../providers/openMeteo/variables';

/** The hours that alerts look at. */
const NEAR_MS = 48 * HOUR_MS;
const LEAST_SHARE_RENEWED = 0.75;

/** The cloud, split at a summit's height. */
const SUMMIT_MEASURES = ['cloudAbove', 'cloudBelow', 'cloudTop'] as const;

const SINGLE_MEASURES = WEATHER_MEASURES.filter(
  name => ![...CLOUD_MEASURES, ...SUMMIT_MEASURES].some(other => other === name)
);

function nearCloudHours(hours: readonly WeatherHour[], now: number): number {
  const [from, until] = [toIso(floorToHour(now)), toIso(floorToHour(now) + NEAR_MS)];
  return hours.filter(hour => hour.time >= from && hour.time < until && hour.cloudTotal !== null)
    .length;
}

/** Whether a reply says too little about the next two days to count as an update of the stored hours. */
export const isTooSparse = (
  fetched: readonly WeatherHour[],
  stored: readonly WeatherHour[],
  now: number
): boolean => nearCloudHours(fetched, now) < LEAST_SHARE_RENEWED * nearCloudHours(stored, now);

function filledFrom(fetched: WeatherHour, stored: WeatherHour): WeatherHour {
  const hour = { ...fetched };
  const keep = (names: readonly WeatherMeasure[]) =>
    names.forEach(name => (hour[name] = stored[name]));

  keep(SINGLE_MEASURES.filter(name => fetched[name] === null));
  // The layers and the models' values are parts of the total, so they go with it.
  if (fetched.cloudTotal === null && stored.cloudTotal !== null) {
    keep(CLOUD_MEASURES);
    hour.modelCloud = stored.modelCloud;
  }
  // An old split of other cloud could promise a clear sky under a new overcast.
  if (fetched.cloudAbove === null && CLOUD_MEASURES.every(name => hour[name] === stored[name])) {
    keep(SUMMIT_MEASURES);
  }
  return hour;
}

/** The fetched hours, with the stored values and hours that they lack, from yesterday on. */
export function keepStoredHours(
  fetched: readonly WeatherHour[],
  stored: readonly WeatherHour[],
  now: number
): WeatherHour[] {
  const yesterday = toIso(now - (now % DAY_MS) - DAY_MS);
  const byTime = new Map(
    stored.filter(hour => hour.time >= yesterday).map(hour => [hour.time, hour])
  );
  for (const hour of fetched) {
    const older = byTime.get(hour.time);
    byTime.set(hour.time, older ? filledFrom(hour, older) : hour);
  }

  // The two may not meet, and stored hours are consecutive.
  const hours: WeatherHour[] = [];
  let next: number | undefined;
  for (const time of [...byTime.keys()].sort()) {
    for (next ??= toMs(time); next < toMs(time); next += HOUR_MS) {
      hours.push(missingWeather(toIso(next)));
    }
    hours.push(byTime.get(time)!);
    next += HOUR_MS;
  }
  return hours;
}
