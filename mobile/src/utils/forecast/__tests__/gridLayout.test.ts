import { buildForecast } from '@stargazing/core/forecast';
import { minuteOfDay, offsetLookup, toIso, toMs } from '@stargazing/core/time';
import { layOutColumns, layOutRows } from '../gridLayout';

const BERLIN_CLOCKS = [
  { from: toIso(0), minutes: 120 },
  { from: '2026-10-25T01:00:00.000Z', minutes: 60 },
  { from: '2027-03-28T01:00:00.000Z', minutes: 120 },
];
const offsetAt = offsetLookup(BERLIN_CLOCKS);

function weekFrom(date, { lat = 52.5, tier = 'premium', showsDaylight = false } = {}) {
  const now = toMs(`${date}T12:00Z`);
  const source = { site: { lat, lon: 13.4 }, utcOffsets: BERLIN_CLOCKS, hours: [], reports: [] };
  const { nights } = buildForecast({ ...source, elevation: 0, fetchedAt: toIso(now) }, tier, now);
  return { nights, ...layOutRows({ nights, tier, offsetAt, room: 300, showsDaylight }) };
}

test.each(['2026-10-23', '2027-01-08', '2027-03-26'])(
  'in the week from %s each cell has one place, in order, beside the same time of other nights',
  date => {
    for (const tier of ['free', 'premium']) {
      const { nights, rows } = weekFrom(date, { tier });
      nights.forEach((night, column) =>
        expect(rows.flatMap(row => row.cells[column] ?? [])).toEqual(night.cells)
      );
    }
    for (const { cells } of weekFrom(date).rows) {
      const times = cells.filter(Boolean).map(cell => minuteOfDay(toMs(cell.start), offsetAt));
      expect(new Set(times).size).toBe(1);
    }
  }
);

test('only daylight is folded, and a week with no dark hour is left open', () => {
  const { rows, folds } = weekFrom('2027-01-08');
  const folded = rows.filter(row => row.isFolded).flatMap(row => row.cells);
  expect(folds).toHaveLength(2);
  expect(folded.length).toBeGreaterThanOrEqual(7 * 9);
  expect(folded.every(cell => cell.hour.sunAlt > -6)).toBe(true);

  for (const open of [{ showsDaylight: true }, { lat: 70 }]) {
    expect(weekFrom('2027-06-20', open).rows.every(row => row.height >= 25)).toBe(true);
  }
});

test.each([314, 354, 384, 424, 560, 676])('at %d wide the columns fill the grid', width => {
  for (const nights of [7, 3, 1]) {
    const { time, night, closedNight, strip } = layOutColumns(width, nights, 7 - nights);
    expect(time + nights * night + (7 - nights) * closedNight + strip).toBe(width);
    expect(Math.min(night, closedNight)).toBeGreaterThanOrEqual(25);
    expect(strip).toBeGreaterThanOrEqual(105);
  }
});
