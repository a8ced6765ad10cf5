import { afterAll, expect, test } from 'vitest';
import { cellsOf, forecastOf, startWeatherServer } from '../../backend/tests/support/weather';
import { BERLIN, hourly, specifiedScore } from './berlinRecording';
import { recording } from './recordings';

const { server, providers, clock, stop } = await startWeatherServer('2025-07-27T09:00:00Z');
afterAll(stop);

providers.fail({ status: 200, body: recording(`open-meteo/${BERLIN}.json`) }, 'forecast');

async function cellsFor(premium) {
  const user = await server.signIn({ premium });
  return cellsOf(await forecastOf(user, await user.addSite()));
}
const [hours, blocks] = [await cellsFor(true), await cellsFor(false)];

const rowOf = cell => hourly.time.indexOf(cell.start.slice(0, 16));
const recorded = hours.filter(cell => rowOf(cell) >= 0);
const metresPerSecond = row => Math.round(hourly.wind_speed_10m[row] / 0.36) / 10;

test("Berlin's scores follow the formula", () => {
  expect(recorded).toHaveLength(158);
  expect(recorded.filter(cell => cell.score > 0).length).toBeGreaterThan(15);
  expect(recorded.map(cell => cell.score)).toEqual(
    recorded.map(cell => Math.round(specifiedScore(rowOf(cell))))
  );
});

test('dark hours past the end of the recording have no score', () => {
  const beyond = hours.filter(cell => rowOf(cell) < 0 && cell.hour.sunAlt <= -6);
  expect(beyond.map(cell => cell.score)).toEqual([null, null, null]);
});

test("the strip's hours are the recorded values, with rain chance from the hour's end", () => {
  expect(recorded.map(cell => cell.weather)).toEqual(
    recorded.map(rowOf).map(row => ({
      temp: hourly.temperature_2m[row],
      windSpeed: metresPerSecond(row),
      humidity: hourly.relative_humidity_2m[row],
      precipProb: hourly.precipitation_probability[row + 1] ?? null,
    }))
  );
});

test("the strip's free blocks hold their three hours' means and highs", () => {
  expect(blocks).toHaveLength(24);
  for (const block of blocks) {
    const rows = [0, 1, 2].map(offset => rowOf(block) + offset);
    const mean = column => rows.reduce((sum, row) => sum + column[row], 0) / 3;
    expect(block.weather).toEqual({
      temp: Math.round(10 * mean(hourly.temperature_2m)) / 10,
      windSpeed: Math.max(...rows.map(metresPerSecond)),
      humidity: Math.round(mean(hourly.relative_humidity_2m)),
      precipProb: Math.max(...rows.map(row => hourly.precipitation_probability[row + 1])),
    });
  }
});

test("the worldwide file imports, and Berlin's airport is blended", async () => {
  providers.reset();
  providers.fail({ status: 200, body: recording('awc/metars.cache_2026-01-26.xml.gz') }, 'reports');
  providers.fail({ status: 200, body: recording('awc/stations.cache_2026-02.json.gz') }, 'names');
  clock.set('2026-01-26T07:56:00Z');
  await server.runJob('import-stations');
  const user = await server.signIn();
  const { station, now } = await forecastOf(user, await user.addSite({ lat: 52.5 }));

  expect((await server.get('/health')).body.stations).toBe(4899);
  expect(station).toMatchObject({ stationId: 'EDDB', blended: true });
  expect(station.name).toMatch(/Berlin/);
  expect(now.cloudTotal).toBe(Math.round(station.cloudCover / 2));
});
