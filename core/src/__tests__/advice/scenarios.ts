import fc from 'fast-check';
import { HOUR_MS, MINUTE_MS } from '../../time';
import { reportOf, sourceOf } from '../builders';

const cloud = (level, cover) => ({ cloudTotal: cover, [level]: cover });

const sky = fc.oneof(
  { weight: 4, arbitrary: fc.constant({}) },
  {
    weight: 6,
    arbitrary: fc
      .tuple(
        fc.constantFrom('cloudLow', 'cloudMid', 'cloudHigh'),
        fc.constantFrom(5, 12, 20, 22, 30, 40, 50, 75, 100, 100)
      )
      .map(([level, cover]) => cloud(level, cover)),
  },
  { weight: 1, arbitrary: fc.constant({ cloudTotal: null }) }
);

const air = fc.oneof(
  { weight: 3, arbitrary: fc.constant({}) },
  {
    weight: 2,
    arbitrary: fc.constantFrom(
      { dewPoint: 9 },
      { temp: 1, dewPoint: -2 },
      { windSpeed: 9, windGust: 11 },
      { windSpeed: 13 },
      { windSpeed: 18, windGust: 25 },
      { windGust: 14 },
      { precipProb: 40 },
      { precipProb: 85, weatherCode: 61 },
      { precipProb: 10, weatherCode: 71 },
      { precipProb: 25, weatherCode: 95, precipitation: 4 },
      { visibility: 600 },
      { visibility: 600, dewPoint: 8 },
      { visibility: 150, dewPoint: 10 },
      { aerosolDepth: 0.9 },
      { modelCloud: [0, 5, 70].map(total => [total, null, null, null]) }
    ),
  }
);

const spells = fc.array(fc.record({ sky, air, hours: fc.constantFrom(1, 1, 2, 3, 6, 14) }), {
  minLength: 1,
  maxLength: 9,
});

const layer = (cover, cloudCover, base) => ({ cloudCover, layers: [{ cover, base }] });
const murk = (visibility, ...weather) => ({ visibility, visibilityIsMinimum: false, weather });
const NO_SKY = { cloudCover: null, layers: [] };
const CLR = { cloudCover: 0, clearCode: 'CLR', layers: [] };

/** `words` is what a sentence must call the report's weather; `isFoul` rules its hours out. */
const station = fc.constantFrom(
  null,
  null,
  { report: CLR },
  { report: layer('FEW', 19, 900) },
  { report: layer('OVC', 100, 310) },
  { report: { ...NO_SKY, ...murk(402, 'SN', 'FZFG') }, words: 'snow and freezing fog' },
  { report: { ...CLR, ...murk(805, 'FU') }, words: 'smoke' },
  { report: { ...NO_SKY, ...murk(200, 'FG') }, words: 'fog', isFoul: true }
);

export const scenarios = fc.noBias(
  fc.record({
    lat: fc.integer({ min: -60, max: 80 }),
    lon: fc.integer({ min: -179, max: 179 }),
    minuteOfYear: fc.integer({ min: 0, max: 365 * 24 * 60 }),
    spells,
    station,
    reportAge: fc.integer({ min: 0, max: 100 }),
    isSummit: fc.constantFrom(false, false, false, true),
    tier: fc.constantFrom('free', 'premium'),
    minutesOffline: fc.oneof(
      fc.constant(0),
      fc.integer({ min: 0, max: 150 }),
      fc.integer({ min: 0, max: 3 * 24 * 60 }),
      fc.integer({ min: 0, max: 7 * 24 * 60 })
    ),
  })
);

function zoneAt(lon) {
  const hoursEast = Math.round(lon / 15);
  const whole = `Etc/GMT${hoursEast > 0 ? '-' : '+'}${Math.abs(hoursEast)}`;
  return hoursEast === 5 ? 'Asia/Kolkata' : whole;
}

export function worldOf(scenario) {
  const { lat, lon, isSummit, station: nearby } = scenario;
  const builtAt = Date.parse('2027-01-01T00:00Z') + scenario.minuteOfYear * MINUTE_MS;
  const cycle = scenario.spells.flatMap(spell => {
    const { cloudTotal = 0, cloudLow = 0 } = spell.sky;
    const summit = isSummit && cloudTotal !== null;
    const split = summit && { cloudAbove: cloudTotal - cloudLow, cloudBelow: cloudLow };
    return Array(spell.hours).fill({ ...spell.sky, ...spell.air, ...split });
  });
  const observedAt = builtAt - scenario.reportAge * MINUTE_MS;
  const reports = nearby ? [reportOf(observedAt, { ...nearby.report, lat: lat + 0.03, lon })] : [];
  const site = { lat, lon, zone: zoneAt(lon) };
  const source = sourceOf(site, builtAt, time => cycle[(time / HOUR_MS) % cycle.length], reports);
  return {
    ...scenario,
    site,
    builtAt,
    observedAt,
    now: builtAt + scenario.minutesOffline * MINUTE_MS,
    source: { ...source, elevation: isSummit ? 2400 : 40 },
  };
}
