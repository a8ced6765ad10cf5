import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { moonLookAt, nightSky, skyAt } from '@stargazing/core/sky';
import { HOUR_MS, MINUTE_MS } from '@stargazing/core/time';
import { expect, test } from 'vitest';

const read = name => readFileSync(join(process.env.RECORDINGS_DIR, 'sky', name), 'utf8');
const rowsOf = text =>
  text
    .trim()
    .split('\n')
    .map(line => line.trim().split(/\s+/));

/** The time and last column of each row of a JPL Horizons table. */
const horizonsTable = name =>
  rowsOf(read(name).split(/\$\$[SE]OE/)[1]).map(row => ({
    time: Date.parse(`${row[0]} ${row[1]} UTC`),
    value: Number(row.at(-1)),
  }));

const worstOf = (rows, errorOf) => Math.max(...rows.map(row => Math.abs(errorOf(row))));

test.each([
  ['airless_Moon.txt', { lat: 29, lon: -81 }, 'moonAlt'],
  ['airless_Sun_equinox.txt', { lat: 0, lon: 0 }, 'sunAlt'],
])('altitudes are within 0.05° of JPL in %s', (name, site, field) => {
  const rows = horizonsTable(name);
  expect(rows.length).toBeGreaterThan(2000);
  expect(worstOf(rows, ({ time, value }) => skyAt(site, time)[field] - value)).toBeLessThan(0.05);
});

test("the moon's lit share rounds to JPL's", () => {
  const errorOf = ({ time, value }) =>
    skyAt({ lat: 0, lon: 0 }, time).moonIllum - 50 * (1 + Math.cos((value * Math.PI) / 180));
  expect(worstOf(horizonsTable('Moon_phase_angle.txt'), errorOf)).toBeLessThan(0.55);
});

test("the moon's quarters are named at the Naval Observatory's times", () => {
  const rows = rowsOf(read('moonphases.txt'));
  const names = ['New moon', 'First quarter', 'Full moon', 'Last quarter'];
  expect(rows.map(([, time]) => moonLookAt({ lat: 0, lon: 0 }, Date.parse(time)).name)).toEqual(
    rows.map(([quarter]) => names[quarter])
  );
});

test('rise and set are within 1 minute of the Naval Observatory to 65°, and 2 beyond', () => {
  const events = rowsOf(read('riseset.txt')).map(([body, lon, lat, time, kind]) => ({
    site: { lat: Number(lat), lon: Number(lon) },
    time: Date.parse(time),
    name: `${body.toLowerCase()}${kind === 'r' ? 'rise' : 'set'}`,
  }));
  const errorOf = ({ site, time, name }) =>
    nightSky(site, { start: time - 12.1 * HOUR_MS, end: time + 11.9 * HOUR_MS })[name] - time;
  const isPolar = ({ site }) => Math.abs(site.lat) > 65;

  expect(events).toHaveLength(5909);
  expect(worstOf(events.filter(isPolar), errorOf)).toBeLessThan(2 * MINUTE_MS);
  expect(
    worstOf(
      events.filter(event => !isPolar(event)),
      errorOf
    )
  ).toBeLessThan(MINUTE_MS);
}, 120_000);
