import { describe, expect, test } from 'vitest';
import { CATALOGUE } from '../../catalogue';
import { shiftDate, toMs, toSpan } from '../../time';
import {
  absenceFinder,
  bestNightsOf,
  describeBestNight,
  planHour,
  planNight,
  sightListOf,
} from '..';
import { CHERRY_SPRINGS, cloud, format, MUNICH, NAMIB, nightAt, TROMSO } from './plans';

const NEW_MOON = '2027-01-06';
const FULL_MOON = '2027-01-22';
const isMilkyWay = id => id.startsWith('Milky Way');

describe('by eye', () => {
  test("a parent's list is short and early, names a constellation and skips a dawn sliver of Moon", () => {
    const { list, night } = nightAt(MUNICH, '2027-01-05');
    const { sights } = list('eye');
    const times = sights.map(sight => sight.time);
    expect(sights.map(sight => sight.title)).toEqual(
      expect.arrayContaining(['Saturn', 'Orion', 'Pleiades'])
    );
    expect(sights).toHaveLength(5);
    expect(sights.map(sight => sight.kind)).not.toContain('moon');
    expect(times).toEqual([...times].sort());
    expect(times[0]).toBeGreaterThanOrEqual(toMs(night.window.start));
    expect(sights.find(sight => sight.title === 'Saturn').detail).toBe('Halfway up in the south');
  });

  test.each([MUNICH, CHERRY_SPRINGS, { ...MUNICH, brightness: 21.2 }, NAMIB])(
    'Orion is on every January list at $lat° under a sky of $brightness',
    site => {
      const dates = ['01', '08', '15', '22', '29'].map(day => `2027-01-${day}`);
      expect(dates.filter(date => !nightAt(site, date).ids('eye').includes('Orion'))).toEqual([]);
    }
  );

  test('the Milky Way needs a dark site and no Moon', () => {
    expect(nightAt(CHERRY_SPRINGS, NEW_MOON).ids('eye').filter(isMilkyWay)).toHaveLength(1);
    expect(nightAt(CHERRY_SPRINGS, FULL_MOON).ids('eye').filter(isMilkyWay)).toEqual([]);
    expect(nightAt(MUNICH, NEW_MOON).ids('eye').filter(isMilkyWay)).toEqual([]);
    const unknownSky = { ...CHERRY_SPRINGS, brightness: null };
    expect(nightAt(unknownSky, NEW_MOON).ids('eye').filter(isMilkyWay)).toEqual([]);
  });

  test('everything falls within a window that cloud cuts short', () => {
    const weather = hour => (hour >= 21 && hour < 24 ? {} : cloud(100));
    const { list, night } = nightAt(MUNICH, NEW_MOON, { weather, tier: 'free' });
    const { start, end } = toSpan(night.window);
    const times = list('eye').sights.map(sight => sight.time);
    expect(times.length).toBeGreaterThanOrEqual(3);
    expect(times.filter(time => time < start || time >= end)).toEqual([]);
  });

  test("an hour's list holds only what is up then", () => {
    const { night, place, sky, offsetAt } = nightAt(MUNICH, NEW_MOON);
    const { hour } = night.cells.find(cell => format.time(cell.start, offsetAt) === '04:00');
    const { sights } = sightListOf(planHour(CATALOGUE, place, hour, sky), [], { format, offsetAt });
    const titles = sights.map(sight => sight.title);
    expect(titles).toEqual(expect.arrayContaining(['Jupiter', 'Mars', 'Big Dipper']));
    expect(titles).not.toContain('Saturn');
  });
});

describe('for an observer', () => {
  test.each([MUNICH, CHERRY_SPRINGS])(
    "M42 and M31 make a northern January's list at $lat°",
    site => {
      for (const date of ['2027-01-01', NEW_MOON, '2027-01-15', FULL_MOON, '2027-01-30']) {
        expect(nightAt(site, date).ids('instrument'), date).toEqual(
          expect.arrayContaining(['M42', 'M31'])
        );
      }
      expect(nightAt(site, NEW_MOON).ids('camera')).toEqual(expect.arrayContaining(['M42', 'M31']));
    }
  );

  test('the south gets its own showpieces', () => {
    expect(nightAt(NAMIB, NEW_MOON).ids('instrument')).toEqual(
      expect.arrayContaining(['LMC', 'NGC 104'])
    );
    expect(nightAt(NAMIB, '2027-06-04').ids('instrument')).toEqual(
      expect.arrayContaining(['NGC 5139', 'NGC 3372'])
    );
  });

  test('a planet has its height, its best time and the seeing then', () => {
    const weather = hour => ({ jetWind: hour < 12 ? 35 : 5 });
    const { sights } = nightAt(MUNICH, NEW_MOON, { weather }).list('instrument');
    expect(sights.find(sight => sight.title === 'Jupiter')).toMatchObject({
      figure: 'Best 03:00',
      detail: '56° high in the south',
      note: 'Seeing poor (estimate)',
    });
    expect(sights.find(sight => sight.title === 'Saturn').note).toContain('Seeing very good');
  });

  test('the Moon and planets lead in moonlight, and are all that is left under a veil', () => {
    const bright = ['Jupiter', 'Mars', 'Moon', 'Saturn', 'Venus'];
    expect(nightAt(CHERRY_SPRINGS, FULL_MOON).ids('instrument').slice(0, 5).sort()).toEqual(bright);
    const veiled = nightAt(CHERRY_SPRINGS, '2027-01-12', { weather: () => cloud(75, 'cloudHigh') });
    expect(veiled.ids('instrument').sort()).toEqual(bright);
    expect(veiled.list('instrument').title).toBe('Through high cloud');
  });

  test.each(['free', 'premium'])('an hour with no cloud forecast is not usable (%s)', tier => {
    const weather = hour => (hour === 22 || hour === 23 ? cloud(null) : {});
    const { status } = nightAt(CHERRY_SPRINGS, NEW_MOON, { weather, tier }).entry('M42');
    expect(status).toMatch(/–22:00, 00:00–.* best (21:55|00:00)$/);
  });

  test('the Moon and city light hurt a galaxy more than a cluster', () => {
    const dark = nightAt(CHERRY_SPRINGS, NEW_MOON);
    const kept = (night, id) =>
      night.prospect(id, 'instrument').merit / dark.prospect(id, 'instrument').merit;
    for (const bright of [nightAt(CHERRY_SPRINGS, FULL_MOON), nightAt(MUNICH, NEW_MOON)]) {
      expect(kept(bright, 'M81')).toBeLessThan(kept(bright, 'M37') - 0.2);
    }
    expect(nightAt(CHERRY_SPRINGS, FULL_MOON).entry('M101').status).toBe('Lost in moonlight');
    expect(nightAt(MUNICH, NEW_MOON).entry('M101').status).toBe('Too faint for this sky');
  });
});

describe('for a camera', () => {
  const morningOnly = hour => (hour >= 3 && hour < 12 ? {} : cloud(100));

  test('a target gets its usable hours, highest point and distance from the Moon', () => {
    const { sights } = nightAt(CHERRY_SPRINGS, NEW_MOON).list('camera');
    expect(sights.find(sight => sight.targetId === 'M42')).toMatchObject({
      figure: '5.4\u00a0h',
      detail: '19:59–01:25, above 30°',
      note: 'Highest 43° at 22:42 · 144° from the Moon',
    });
  });

  test('a clear morning is no use for a target that has set, starred or not', () => {
    const { list, ids } = nightAt(CHERRY_SPRINGS, NEW_MOON, { weather: morningOnly });
    expect(ids('camera')).toContain('M51');
    expect(ids('camera')).not.toContain('M42');
    expect(list('camera', ['M42']).sights[0]).toMatchObject({
      targetId: 'M42',
      figure: null,
      detail: 'No clear sky while it is up',
    });
    expect(list('camera', ['M8']).sights[0].detail).toMatch(/^Out of season\. Returns in/);
  });

  test('the free tier gets the same hours, though its blocks average cloud away', () => {
    const weather = hour => (hour === 22 ? cloud(55) : {});
    const [free, premium] = ['free', 'premium'].map(
      tier => nightAt(CHERRY_SPRINGS, NEW_MOON, { weather, tier }).entry('M42', 'camera').status
    );
    expect(free).toBe('19:59–22:00, 23:00–01:25 · 4.4\u00a0h');
    expect(premium).toBe(free);
  });

  test("a saved copy with no clear spans claims only each block's own hour", () => {
    const ahead = nightAt(CHERRY_SPRINGS, NEW_MOON, { tier: 'free' });
    const night = { ...ahead.night, clear: null };
    const { prospects } = planNight(CATALOGUE, ahead.place, { ...ahead, night }, 'camera');
    expect(prospects.find(({ target }) => target.id === 'M42').hours).toBeLessThanOrEqual(2);
  });

  test('under a full Moon, galaxies go and nebulae need a filter', () => {
    const { list, entry } = nightAt(CHERRY_SPRINGS, FULL_MOON);
    expect(entry('M51', 'camera').status).toBe('Lost in moonlight');
    expect(list('camera', ['M42']).sights[0].detail).toContain('moonlit: use narrowband');
  });

  test("a starred target's best night is the one that is clear while it is up", () => {
    const friday = Date.parse('2027-01-08T17:00Z');
    const weather = (hour, time) =>
      time > friday && time < friday + 864e5 ? {} : morningOnly(hour);
    const { place, week } = nightAt(CHERRY_SPRINGS, NEW_MOON, { weather });
    const starred = CATALOGUE.filter(({ id }) => id === 'M42' || id === 'M8');
    const best = bestNightsOf(starred, place, week());
    const dates = week().map(({ night }) => night.date);
    expect(describeBestNight(best.get('M42'), dates, format)).toBe(
      'Best this week: Friday, 5.4\u00a0h'
    );
    expect(describeBestNight(best.get('M8'), dates, format)).toBe(
      'No usable hours in this forecast'
    );
  });
});

test.each(['eye', 'instrument', 'camera'])('a night with no opening says so (%s)', purpose => {
  const overcast = nightAt(MUNICH, NEW_MOON, { weather: () => cloud(100) }).list(purpose);
  expect(overcast.title).toBe('Up there, should it clear');
  expect(overcast.sights).not.toEqual([]);
  expect(nightAt(TROMSO, '2027-06-21').list(purpose)).toMatchObject({
    sights: [],
    whyEmpty: 'The sky stays too light for stars.',
  });
});

test.each([
  [{ windSpeed: 30 }, 'Up there, weather allowing'],
  [cloud(49), 'Should you get a gap'],
  [cloud(null), 'Up there, if it is clear'],
])('with %o the heading is "%s"', (weather, title) => {
  expect(nightAt(MUNICH, NEW_MOON, { weather: () => weather }).list('eye').title).toBe(title);
});

test.each([
  ['M8', MUNICH, NEW_MOON, 'Out of season. Returns in late March'],
  ['M42', MUNICH, '2027-06-01', 'Out of season. Returns in late August'],
  ['Mercury', MUNICH, NEW_MOON, 'Out of season. Returns in late January'],
  ['M7', MUNICH, NEW_MOON, 'Too low here: 7° at the most'],
  ['LMC', MUNICH, NEW_MOON, 'Never rises at this site'],
  ['M13', TROMSO, '2027-06-21', 'Out of season. Returns in early September'],
])('%s, when it is away, says whether and when it returns', (id, site, date, status) => {
  expect(nightAt(site, date).entry(id).status).toBe(status);
});

test('each target is in season on the date that it is said to return', () => {
  const absences = date => {
    const night = nightAt(MUNICH, date);
    const absenceOf = absenceFinder(MUNICH, night.sky);
    return new Map(night.plan('instrument').prospects.map(one => [one.target.id, absenceOf(one)]));
  };
  const away = [...absences(NEW_MOON)].filter(([, absence]) => absence?.days);
  expect(away.length).toBeGreaterThan(20);
  expect(away.filter(([id, { days }]) => absences(shiftDate(NEW_MOON, days)).get(id))).toEqual([]);
});
