import { capitalised, type Formatter } from '../format';
import type { Blend, CloudLayer, Station, StationReport } from '../schemas';
import { MINUTE_MS } from '../time';
import { BLEND_MAX_AGE_MS, BLEND_RADIUS_KM } from './blend';

const COVER_WORDS: Record<CloudLayer['cover'], string> = {
  FEW: 'a few clouds',
  SCT: 'scattered cloud',
  BKN: 'broken cloud',
  OVC: 'overcast',
  VV: 'sky hidden',
};

const CLEAR_WORDS: Record<NonNullable<StationReport['clearCode']>, string> = {
  SKC: 'Clear sky',
  CLR: "No cloud in the sensor's range",
  NCD: "No cloud in the sensor's range",
  NSC: 'No low cloud',
  CAVOK: 'No low cloud',
};

export function describeLayers({ clearCode, layers }: StationReport, format: Formatter): string {
  if (layers.length === 0) {
    return clearCode ? CLEAR_WORDS[clearCode] : 'No cloud report';
  }
  const words = layers.map(({ cover, base }) =>
    base === null || cover === 'VV'
      ? COVER_WORDS[cover]
      : `${COVER_WORDS[cover]} at ${format.height(base).replace(' ', '\u00a0')}`
  );
  return capitalised(words.join(', '));
}

const QUALIFIERS: Record<string, string> = {
  MI: 'shallow',
  BC: 'patchy',
  PR: 'partial',
  DR: 'drifting',
  BL: 'blowing',
  FZ: 'freezing',
};

const PHENOMENA: Record<string, string> = {
  DZ: 'drizzle',
  RA: 'rain',
  SN: 'snow',
  SG: 'snow grains',
  IC: 'ice crystals',
  PL: 'ice pellets',
  GR: 'hail',
  GS: 'small hail',
  UP: 'precipitation',
  BR: 'mist',
  FG: 'fog',
  FU: 'smoke',
  VA: 'volcanic ash',
  DU: 'dust',
  SA: 'sand',
  HZ: 'haze',
  PY: 'spray',
  PO: 'dust whirls',
  SQ: 'squalls',
  FC: 'funnel cloud',
  SS: 'sandstorm',
  DS: 'dust storm',
};

function describeGroup(group: string): string {
  const codes: string[] = group.match(/[A-Z]{2}/g) ?? [];
  const wordsFrom = (table: Record<string, string>) => codes.flatMap(code => table[code] ?? []);
  const phenomena = wordsFrom(PHENOMENA).join(' and ');
  return [
    codes.includes('TS') && (phenomena ? 'thunderstorm with' : 'thunderstorm'),
    group.startsWith('-') && 'light',
    group.startsWith('+') && 'heavy',
    ...wordsFrom(QUALIFIERS),
    phenomena,
    codes.includes('SH') && 'showers',
    codes.includes('VC') && 'nearby',
  ]
    .filter(Boolean)
    .join(' ');
}

export const describeWeatherGroups = (groups: readonly string[]): string[] =>
  groups.map(describeGroup).filter(Boolean);

/** "-SHRA" and "BR" become "Light rain showers, mist". Empty when nothing is reported. */
export const describePresentWeather = ({ weather }: Pick<StationReport, 'weather'>): string =>
  capitalised(describeWeatherGroups(weather).join(', '));

const LEVEL_WITHIN_M = 25;

/** "5 km north-east, 120 m lower". */
export function describeWhereabouts(
  station: Station,
  siteElevation: number | null,
  format: Formatter
): string {
  const where = `${format.distance(station.distanceKm)} ${format.compassWord(station.bearing)}`;
  if (station.elevation === null || siteElevation === null) {
    return where;
  }
  const rise = station.elevation - siteElevation;
  return Math.abs(rise) < LEVEL_WITHIN_M
    ? `${where}, at about your height`
    : `${where}, ${format.height(Math.abs(rise))} ${rise > 0 ? 'higher' : 'lower'}`;
}

export const describeBlend = (cloudTotal: number | null, blend: Blend, format: Formatter): string =>
  `${format.percent(cloudTotal)}: the average of the models' ${format.percent(blend.modelCloud)} and the station's ${format.percent(blend.stationCloud)}.`;

export function describeBlindSpot({ blindSpot }: Blend): string | null {
  const causes = {
    'high-cloud': "This station's sensor cannot see high cloud, and the models expect some.",
    'mid-and-high-cloud':
      'This report only rules out low cloud, and the models expect some higher up.',
    'below-site':
      'The station is far lower than this site, and its cloud may lie below you, like fog in a valley.',
  };
  return blindSpot && `${causes[blindSpot]} The verdict goes by the models alone.`;
}

export function describeWhyNotBlended(station: Station, format: Formatter): string | null {
  const reasons = {
    blended: null,
    'too-far': `it is more than ${format.distance(BLEND_RADIUS_KM)} away`,
    'too-old': `its report is more than ${BLEND_MAX_AGE_MS / MINUTE_MS} minutes old`,
    'no-cloud': 'it reported nothing about cloud',
    'no-forecast': 'the models have no cloud for this hour to blend it with',
    'hour-passed': 'this forecast was saved in an earlier hour',
  };
  const reason = reasons[station.blendStatus];
  return reason && `Not part of the score: ${reason}.`;
}
