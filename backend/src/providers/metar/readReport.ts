import type { CloudLayer, StationReport } from '@stargazing/core/schemas';
import { FOOT_M, KNOT_MS, measured, MILE_M, PLAUSIBLE } from '../measures';

type Sky = Pick<StationReport, 'cloudCover' | 'clearCode' | 'layers'>;
type Wind = Pick<StationReport, 'windSpeed' | 'windGust' | 'windDirection'>;
type Visibility = Pick<StationReport, 'visibility' | 'visibilityIsMinimum'>;
type Temperatures = Pick<StationReport, 'temp' | 'dewPoint'>;

export type ReportedConditions = Sky & Wind & Visibility & Temperatures & { weather: string[] };

/** The middle of each code's range of eighths. */
const COVER_PERCENT = { FEW: 19, SCT: 44, BKN: 75, OVC: 100, VV: 100 };
const CLEAR_CODES = ['SKC', 'CLR', 'NCD', 'NSC', 'CAVOK'] as const;
const SPEED_UNITS = { KT: KNOT_MS, MPS: 1, KMH: 1 / 3.6 };
const UNLIMITED_VISIBILITY_M = 10_000;
const UNLIMITED_VISIBILITY_MILES = 10;

const PREFIX = /^(METAR|SPECI|COR|AMD)$/;
// Remarks, or a forecast: after a trend word or, at military fields, after the colour state.
const END_OF_OBSERVATION =
  /^(RMKS?|TEMPO|BECMG|NOSIG|INTER|PROB\d\d|(FM|TL)\d{4,6}|(BLACK)?(BLU|WHT|GRN|YLO[12]?|AMB|RED)\+?)$/;
const LAYER = /^(FEW|SCT|BKN|OVC|VV)(\d{3}|\/{3})(CB|TCU|\/{3})?$/;
// Reports typed by hand lose spaces: "FEW010BKN020", "3000DU".
const MISSING_SPACE =
  /(?<=\d{3}|CB|TCU)(?=(?:FEW|SCT|BKN|OVC)\d{3})|(?<=^\d{4})(?=[+-]?[A-Z]{2,6}$)(?!NDV|[NS][EW]$|SM|KT)/;
const WIND = /^E?(\d{3}|VRB|\/{3})P?(\d{2,3})(?:GP?(\d{2,3}))?(KT|MPS|KMH)$/;
const METRES = /^(\d{4})(NDV|[NS]?[EW]?)$/;
const MILES = /^([MP])?(\d{1,3})(?:\/(\d{1,2}))?SM$/;
const TEMPERATURES = /^(M?\d\d)\/(M?\d\d|\/\/|XX)?$/;
const PRESENT_WEATHER =
  /^[+-]?(?:VC)?(?:TS|SH|(?:(?:MI|BC|PR|DR|BL|SH|TS|FZ){0,2}(?:DZ|RA|SN|SG|IC|PL|GR|GS|UP|BR|FG|FU|VA|DU|SA|HZ|PY|PO|SQ|FC|SS|DS)){1,3})$/;

/** The groups after the station's id that say what was observed. */
function observedGroups(raw: string): string[] {
  const words = raw
    .toUpperCase()
    .split(/[\s=]+/)
    .filter(Boolean);
  const groups = words.slice(words.findIndex(word => !PREFIX.test(word)) + 1);
  const end = groups.findIndex(group => END_OF_OBSERVATION.test(group));
  return groups.slice(0, end === -1 ? undefined : end).flatMap(group => group.split(MISSING_SPACE));
}

function firstMatch(groups: string[], pattern: RegExp): string[] {
  return pattern.exec(groups.find(group => pattern.test(group)) ?? '') ?? [];
}

function readSky(groups: string[]): Sky {
  const layers = groups.flatMap((group): CloudLayer[] => {
    const [, cover, hundredsOfFeet] = LAYER.exec(group) ?? [];
    const base = Math.round(Number(hundredsOfFeet) * 100 * FOOT_M);
    return cover ? [{ cover: cover as CloudLayer['cover'], base: isNaN(base) ? null : base }] : [];
  });
  if (layers.length > 0) {
    // Each amount includes the layers below it, so the largest is the total.
    const cloudCover = layers.reduce((most, { cover }) => Math.max(most, COVER_PERCENT[cover]), 0);
    return { cloudCover, clearCode: null, layers };
  }
  const clearCode = CLEAR_CODES.find(code => groups.includes(code)) ?? null;
  return { cloudCover: clearCode ? 0 : null, clearCode, layers };
}

function readWind(groups: string[]): Wind {
  const [, direction, speed, gust, unit] = firstMatch(groups, WIND);
  const toMetresPerSecond = SPEED_UNITS[unit as keyof typeof SPEED_UNITS];
  const windSpeed = measured(Number(speed) * toMetresPerSecond, PLAUSIBLE.wind);
  return {
    windSpeed,
    windGust: measured(Number(gust) * toMetresPerSecond, PLAUSIBLE.wind),
    windDirection: windSpeed ? measured(Number(direction), PLAUSIBLE.direction) : null,
  };
}

function readVisibility(groups: string[]): Visibility {
  const [milesGroup, bound, numerator, denominator] = firstMatch(groups, MILES);
  if (milesGroup) {
    // "1 1/2SM" is two groups.
    const before = groups[groups.indexOf(milesGroup) - 1] ?? '';
    const whole = denominator && /^\d$/.test(before) ? Number(before) : 0;
    const miles = whole + Number(numerator) / Number(denominator ?? 1);
    return {
      visibility: measured(miles * MILE_M, PLAUSIBLE.visibility),
      visibilityIsMinimum: bound === 'P' || miles === UNLIMITED_VISIBILITY_MILES,
    };
  }
  const [, metres] = firstMatch(groups, METRES);
  return metres === '9999' || groups.includes('CAVOK')
    ? { visibility: UNLIMITED_VISIBILITY_M, visibilityIsMinimum: true }
    : { visibility: measured(Number(metres), PLAUSIBLE.visibility), visibilityIsMinimum: false };
}

function readTemperatures(groups: string[]): Temperatures {
  const [, temp, dewPoint] = firstMatch(groups, TEMPERATURES);
  const degrees = (text?: string) =>
    measured(Number(text?.replace('M', '-')), PLAUSIBLE.temperature);
  return { temp: degrees(temp), dewPoint: degrees(dewPoint) };
}

/** Reads a raw METAR. Groups that it does not know are passed over, so no text makes it throw. */
export function readReport(raw: string): ReportedConditions {
  const groups = observedGroups(raw);
  return {
    ...readSky(groups),
    ...readWind(groups),
    ...readVisibility(groups),
    ...readTemperatures(groups),
    weather: groups.filter(group => PRESENT_WEATHER.test(group)),
  };
}
