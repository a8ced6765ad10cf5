import { expect, test } from 'vitest';
import { BERLIN, localTime, sourceOf } from '../../__tests__/builders';
import { format } from '../../__tests__/nights';
import { forecastSchema } from '../../schemas';
import { DAY_MS, offsetLookup, toIso } from '../../time';
import {
  buildForecast,
  cellCautions,
  datesBeyond,
  describeBlockHour,
  forecastAt,
  isInWindow,
} from '..';

const at = (clock, day = 18) => localTime(`2026-01-${day} ${clock}`, BERLIN.zone);
const OVERCAST = { cloudTotal: 100, cloudLow: 100 };

/** Overcast but for the hours named. */
function forecastAtClock(clock, hours, tier = 'free') {
  const named = new Map(Object.entries(hours).map(([start, weather]) => [at(start), weather]));
  const source = sourceOf(BERLIN, at(clock), time => named.get(time) ?? OVERCAST);
  return buildForecast(source, tier, at(clock));
}

const lateBlock = forecast => forecast.nights[0].cells[3];
const caption = (forecast, cell, hour, now) =>
  describeBlockHour(format, offsetLookup(forecast.utcOffsets), cell, hour, now);

test('a window between two poor blocks is marked in both, and each says that it is an average', () => {
  const forecast = forecastAtClock('15:00', { '20:00': {}, '21:00': {} });
  const [night] = forecast.nights;
  const marked = night.cells.filter(cell => isInWindow(cell, 'free', night.window));
  expect(night).toMatchObject({ verdict: 'go', bestScore: 100, goodHours: 2 });
  expect(marked.map(cell => cell.score)).toEqual([33, 33]);
  expect(caption(forecast, marked[0], marked[0].hour, at('15:00'))).toBe(
    'The best hour of 18:00–21:00, whose dark hours average 33.'
  );
});

test('a block carries the cautions of all its hours', () => {
  const hours = {
    '21:00': {},
    '22:00': { precipProb: 85, cloudTotal: 9 },
    '23:00': { ...OVERCAST, visibility: 500, dewPoint: 8 },
  };
  const block = lateBlock(forecastAtClock('15:00', hours));
  expect(block.hour.precipProb).toBe(0);
  expect(cellCautions(block, 40)).toEqual(['rain', 'fog']);
});

const FADING = { '21:00': {}, '22:00': { cloudTotal: 30 }, '23:00': { cloudTotal: 15 } };

test("once a block's best hour is over, it opens the best one left", () => {
  const forecast = forecastAtClock('22:10', FADING);
  const block = lateBlock(forecast);
  expect(block).toMatchObject({ score: 79, hour: { time: toIso(at('23:00')), score: 78 } });
  expect(forecast.nights[0].bestHour).toBe(block.hour.time);
  expect(caption(forecast, block, block.hour, at('22:10'))).toMatch(/^The best hour left of/);
});

test("offline, that hour and Now come from the block's weather, and say so", () => {
  const aged = forecastAt(forecastAtClock('15:00', FADING), BERLIN, at('22:10'));
  expect(lateBlock(aged).hour).toMatchObject({ time: toIso(at('23:00')), cloudTotal: 23 });
  expect(aged.now).toMatchObject({ time: toIso(at('22:00')), temp: 10, jetWind: null });
  expect(caption(aged, undefined, aged.now, at('22:10'))).toMatch(/^Estimated .* for 21:00–00:00/);
});

test('offline, a block with a gap lends no cloud figure to its other hours', () => {
  const saved = forecastAtClock('15:00', { '21:00': {}, '22:00': { cloudTotal: null } });
  expect(forecastAt(saved, BERLIN, at('22:10')).now).toMatchObject({
    cloudTotal: null,
    score: null,
  });
});

test.each(['free', 'premium'])('a %s copy saved in the morning has a Now until noon', tier => {
  const saved = forecastAtClock('08:30', {}, tier);
  for (const clock of ['09:00', '10:00', '11:00', '12:00']) {
    expect(forecastAt(saved, BERLIN, at(clock)).now.time).toBe(toIso(at(clock)));
  }
});

test('a day on, the third free night wants a connection and is not locked', () => {
  const aged = forecastAt(forecastAtClock('15:00', {}), BERLIN, at('15:00') + DAY_MS);
  expect(datesBeyond(aged, 'free')).toEqual({
    unsaved: ['2026-01-21'],
    locked: ['2026-01-22', '2026-01-23', '2026-01-24', '2026-01-25'],
  });
  expect(datesBeyond(aged, 'premium').locked).toEqual([]);
});

test('saving and restoring a reply leaves its revisions as they were', () => {
  const forecast = forecastAtClock('15:00', FADING);
  expect(forecastSchema.parse(JSON.parse(JSON.stringify(forecast)))).toEqual(forecast);
});
