import { expect, test } from 'vitest';
import { zoneOf } from '../../__tests__/builders';
import { degreesPastPeak, METEOR_SHOWERS, newMoonSpells, nightSky } from '../../sky';
import { HOUR_MS, nightSpan, shiftDate } from '../../time';
import { describeSpell } from '..';
import { CHERRY_SPRINGS, cloud, MUNICH, NAMIB, nightAt, TROMSO } from './plans';

const eventOf = (kind, night, purpose = 'instrument') =>
  night.list(purpose).sights.find(sight => sight.kind === kind);
const rateOf = (night, name) =>
  night.plan('eye').showers.find(shower => shower.name === name)?.best.perHour ?? 0;

test.each([
  ['Quadrantids', '2024-01-04T09:00Z'],
  ['Perseids', '2025-08-12T20:00Z'],
  ['Geminids', '2025-12-14T08:00Z'],
])('the %s peak at about %s', (name, time) => {
  const shower = METEOR_SHOWERS.find(one => one.name === name);
  expect(Math.abs(degreesPastPeak(shower, Date.parse(time)))).toBeLessThan(0.1);
});

test("a shower's rate is for this sky, this Moon and this latitude", () => {
  const perseids = (site, year) => rateOf(nightAt(site, `${year}-08-12`), 'Perseids');
  const dark = perseids(CHERRY_SPRINGS, 2026);
  expect(dark).toBeGreaterThan(60);
  expect(dark).toBeLessThan(100);
  expect(perseids(CHERRY_SPRINGS, 2022)).toBeLessThan(dark / 3);
  expect(perseids(MUNICH, 2026)).toBeLessThan(dark / 5);
  expect(perseids(NAMIB, 2026)).toBeLessThan(dark / 5);
});

test('a shower shows on its night at every level, and a family is told the evening rate', () => {
  const peak = nightAt(CHERRY_SPRINGS, '2026-08-12');
  expect(eventOf('shower', peak, 'camera').title).toBe('Perseid meteors, at their peak');
  expect(eventOf('shower', peak).detail).toMatch(
    /^About 80 an hour in this sky at best, around 04:/
  );
  expect(eventOf('shower', peak, 'eye').detail).toMatch(
    /^About 30 an hour in this sky, rising to 80/
  );
  expect(peak.list('eye').sights).toHaveLength(5);
  expect(eventOf('shower', nightAt(CHERRY_SPRINGS, '2026-09-12'))).toBeUndefined();
});

test("a shower's best time is a clear one", () => {
  const weather = hour => (hour >= 12 ? {} : cloud(100));
  const { detail } = eventOf('shower', nightAt(CHERRY_SPRINGS, '2026-08-12', { weather }));
  expect(detail).toMatch(/^About [45]0 an hour .* 23:30$/);
});

test('a lunar eclipse shows where the Moon is up for it', () => {
  expect(eventOf('eclipse', nightAt(CHERRY_SPRINGS, '2025-03-13'))).toMatchObject({
    title: 'Total eclipse of the Moon',
    detail: expect.stringMatching(/^Copper red 02:2[56]–03:3[12], and in shadow 01:(09|10)–04:48$/),
  });
  expect(eventOf('eclipse', nightAt(MUNICH, '2025-03-13')).title).toMatch(/^Partial/);
  expect(eventOf('eclipse', nightAt(MUNICH, '2026-03-02'))).toBeUndefined();
  expect(eventOf('eclipse', nightAt(CHERRY_SPRINGS, '2025-03-14'))).toBeUndefined();
  expect(eventOf('eclipse', nightAt(MUNICH, '2027-02-20')).title).toMatch(/^Penumbral/);
  expect(eventOf('eclipse', nightAt(NAMIB, '2027-07-18'))).toBeUndefined();
  const clouded = nightAt(CHERRY_SPRINGS, '2025-03-13', { weather: () => cloud(100) });
  expect(eventOf('eclipse', clouded).note).toContain('likely to hide it');
});

test.each([
  { ...MUNICH, mostCoreHours: 2 },
  { ...NAMIB, mostCoreHours: 11 },
  { ...TROMSO, mostCoreHours: 0 },
])("twelve new-Moon spells match each night's own sky at $lat°", site => {
  const offsetAt = zoneOf(site.zone);
  const spells = newMoonSpells(site, '2027-01-09', offsetAt);
  expect(spells).toHaveLength(12);
  expect(describeSpell(spells[0])).toBe('4–10 Jan 2027');
  for (const { firstNight, darkHours, coreHours } of spells) {
    const { moon, stages } = nightSky(site, nightSpan(shiftDate(firstNight, 3), offsetAt));
    const exact = stages.night ? (stages.night.end - stages.night.start) / HOUR_MS : 0;
    expect(moon.illumination).toBeLessThanOrEqual(1);
    expect(Math.abs(darkHours - exact)).toBeLessThan(0.05);
    expect(coreHours).toBeLessThanOrEqual(darkHours);
  }
  expect(Math.round(Math.max(...spells.map(spell => spell.coreHours)))).toBe(site.mostCoreHours);
});
