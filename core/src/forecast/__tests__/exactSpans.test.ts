import { expect, test } from 'vitest';
import { BERLIN, localTime, sourceOf } from '../../__tests__/builders';
import { rangeIn, timeIn } from '../../__tests__/nights';
import { nightSky } from '../../sky';
import { nightSpan, offsetLookup, runsOf } from '../../time';
import { describeGoodHours, describeReason, describeSkyChanges, exactSpanOf } from '../../verdict';
import { buildForecast, forecastAt, judgeNightOf } from '..';

const ATACAMA = { lat: -23, lon: -68.2, zone: 'America/Santiago' };
const NAIROBI = { lat: -1.3, lon: 36.8, zone: 'Africa/Nairobi' };
const HANLE = { lat: 32.78, lon: 78.96, zone: 'Asia/Kolkata' };

function nightAt(site, date, weather = {}, tier = 'free') {
  const now = localTime(`${date} 15:00`, site.zone);
  const source = sourceOf(site, now, () => weather);
  const forecast = buildForecast(source, tier, now);
  const [night] = forecast.nights;
  const [time, range] = [timeIn(forecast), rangeIn(forecast)];
  const sky = nightSky(site, nightSpan(date, offsetLookup(forecast.utcOffsets)));
  return { now, source, forecast, night, sky, time, range, sentence: describeReason(night, time) };
}

test('fully dark and moonless runs from dusk to moonrise', () => {
  const { night, range } = nightAt(ATACAMA, '2027-01-24');
  expect(night.prime.map(range)).toEqual(['21:45–22:11']);
});

test('a clear night ends when the stars fade, not after sunrise', () => {
  const { night, sky, range, time } = nightAt(NAIROBI, '2027-01-10');
  expect(time(sky.sunrise)).toBe('06:35');
  expect(range(night.window)).toBe(
    `${time(sky.stages.astro.start)}–${time(sky.stages.nautical.end)}`
  );
  expect(describeGoodHours(night)).toMatch(/^[89] clear, dark hours$/);
});

test('a window that the Moon ends, ends at the minute in its sentence', () => {
  const zurich = { lat: 47.37, lon: 8.54, zone: 'Europe/Zurich' };
  const { night, time, sentence } = nightAt(zurich, '2024-02-01');
  expect(time(night.window.end)).toBe('00:34');
  expect(sentence).toBe('Clear until the Moon rises at 00:34.');
});

test('a cloudless night that the Moon cuts short is not called a short clear spell', () => {
  const { forecast, sky, time, sentence } = nightAt(HANLE, '2027-01-24');
  expect(sentence).toBe(`Clear until the Moon rises at ${time(sky.moonrise)}.`);
  // In its last half hour, the moonlit hours after it are the better advice.
  const [later] = forecastAt(forecast, HANLE, sky.moonrise - 60_000).nights;
  expect(describeReason(later, time)).toBe('Clear but moonlit: good for the Moon and planets.');
});

test('cloud that stays all night does not move off when twilight opens the window', () => {
  const { night, sky, time, sentence } = nightAt(BERLIN, '2026-01-18', {
    cloudTotal: 20,
    cloudLow: 20,
  });
  expect(time(night.window.start)).toBe(time(sky.stages.astro.start));
  expect(sentence).toBe('Mostly clear, with a little low cloud.');
});

test('Berlin at midsummer is never called dark', () => {
  const { night, sentence } = nightAt(BERLIN, '2028-06-21');
  expect(sentence).toBe('Clear, though never fully dark.');
  expect(describeGoodHours(night)).toBe('6 good hours');
});

test.each(['free', 'premium'])('on the %s tier a window lapses at its last minute', tier => {
  const { forecast, night } = nightAt(NAIROBI, '2027-01-10', {}, tier);
  const end = Date.parse(night.window.end);
  expect(forecastAt(forecast, NAIROBI, end - 1).nights[0].window.end).toBe(night.window.end);
  expect(forecastAt(forecast, NAIROBI, end).nights[0]).toMatchObject({
    date: night.date,
    window: null,
    reason: { cause: 'over' },
  });
});

test('an alert gets the same window and judgement as the forecast', () => {
  const { now, source, night } = nightAt(NAIROBI, '2027-01-10');
  const run = runsOf(source.hours, hour => hour.score >= 70).find(
    ([first]) => Date.parse(first.time) > now
  );
  expect(exactSpanOf(NAIROBI, source.hours, run, 70)).toEqual(night.window);
  expect(night).toMatchObject(judgeNightOf(source, night.date, now));
});

test('an hour says what the sky does before it ends', () => {
  const { night, sky, time } = nightAt(ATACAMA, '2027-01-24', {}, 'premium');
  const changes = night.cells.slice(9, 12).map(cell => describeSkyChanges(cell.hour, sky, time));
  expect(changes).toEqual(['It is fully dark from 21:45.', 'The Moon rises at 22:11.', null]);
});
