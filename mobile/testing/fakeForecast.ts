import { buildForecast } from '@stargazing/core/forecast';
import type { Forecast, Location, WeatherHour } from '@stargazing/core/schemas';
import { missingWeather, scoreHours } from '@stargazing/core/scoring';
import { DAY_MS, floorToHour, HOUR_MS, toIso } from '@stargazing/core/time';
import { FakeServer } from './fakeServer';

const CLEAR = { cloudTotal: 0, temp: 10, dewPoint: 0, humidity: 50, windSpeed: 2, precipProb: 0 };

export const RIDGE: Location = {
  id: '0b000000-0000-4000-8000-000000000001',
  profileId: '0a000000-0000-4000-8000-000000000001',
  name: 'Ridge',
  lat: 52.52,
  lon: 13.41,
  timezone: 'Europe/Berlin',
  utcOffsets: [{ from: toIso(0), minutes: 60 }],
  bortle: null,
  estimatedSqm: 21.5,
  horizonNote: null,
  isCurrent: false,
  sortOrder: 0,
  createdAt: toIso(0),
  tonight: null,
};

/** A server with one site, whose forecast is built by the real rules from steady weather. */
export function serverWithForecast(
  weather: Partial<WeatherHour> = {},
  site = RIDGE,
  extras: Partial<Forecast> = {}
) {
  const server = new FakeServer();
  return server
    .on('GET /locations', () => [site])
    .on('GET /forecast', () => {
      const now = Date.now();
      const times = Array.from(
        { length: 240 },
        (_, hour) => floorToHour(now) - DAY_MS + hour * HOUR_MS
      );
      const hours = scoreHours(
        times.map(time => ({ ...missingWeather(toIso(time)), ...CLEAR, ...weather })),
        site
      );
      const source = { site, utcOffsets: site.utcOffsets, elevation: 40, hours, reports: [] };
      return {
        ...buildForecast({ ...source, fetchedAt: toIso(now) }, server.entitlement.tier, now),
        ...extras,
      };
    });
}
