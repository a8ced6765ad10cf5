import type { WeatherMeasure } from '@stargazing/core/schemas';
import { FOOT_M, KNOT_MS, MILE_M, PLAUSIBLE, type Plausible } from '../measures';

export interface Variable {
  name: string;
  /** From each unit that the provider may label the column with, to ours, which comes first. */
  units: Record<string, (value: number) => number>;
  plausible: Plausible;
  /** The provider stamps it with the end of the hour that it describes. */
  isStampedAtEnd?: boolean;
}

const same = (value: number) => value;

const SPEED_UNITS: Variable['units'] = {
  'm/s': same,
  'km/h': speed => speed / 3.6,
  kn: speed => speed * KNOT_MS,
  'mp/h': speed => (speed * MILE_M) / 3600,
};

const percent = (name: string): Variable => ({
  name,
  units: { '%': same },
  plausible: PLAUSIBLE.percent,
});

const temperature = (name: string): Variable => ({
  name,
  units: { '°C': same, '°F': degrees => (degrees - 32) / 1.8 },
  plausible: PLAUSIBLE.temperature,
});

const speed = (name: string, plausible: Plausible): Variable => ({
  name,
  units: SPEED_UNITS,
  plausible,
});

/** In the order of core's `CLOUD_MODELS`. */
export const MODEL_IDS = ['ecmwf_ifs', 'gfs_seamless', 'icon_seamless'] as const;

/** In the order of core's `ModelCloud`. */
export const CLOUD_MEASURES = ['cloudTotal', 'cloudLow', 'cloudMid', 'cloudHigh'] as const;

/** In the same order. */
export const CLOUD_VARIABLES = [
  percent('cloud_cover'),
  percent('cloud_cover_low'),
  percent('cloud_cover_mid'),
  percent('cloud_cover_high'),
] as const;

/** Each is asked for, read and stored as the measure of its key. */
export const SURFACE_VARIABLES = {
  temp: temperature('temperature_2m'),
  dewPoint: temperature('dew_point_2m'),
  humidity: percent('relative_humidity_2m'),
  windSpeed: speed('wind_speed_10m', PLAUSIBLE.wind),
  windGust: { ...speed('wind_gusts_10m', PLAUSIBLE.wind), isStampedAtEnd: true },
  windDirection: {
    name: 'wind_direction_10m',
    units: { '°': same },
    plausible: PLAUSIBLE.direction,
  },
  precipProb: { ...percent('precipitation_probability'), isStampedAtEnd: true },
  precipitation: {
    name: 'precipitation',
    units: { mm: same, inch: depth => depth * 25.4 },
    plausible: PLAUSIBLE.precipitation,
    isStampedAtEnd: true,
  },
  weatherCode: {
    name: 'weather_code',
    units: { 'wmo code': same },
    plausible: PLAUSIBLE.weatherCode,
  },
  visibility: {
    name: 'visibility',
    units: { m: same, ft: distance => distance * FOOT_M },
    plausible: PLAUSIBLE.visibility,
  },
} satisfies Partial<Record<WeatherMeasure, Variable>>;

export type SurfaceMeasure = keyof typeof SURFACE_VARIABLES;

export const SURFACE_MEASURES = Object.keys(SURFACE_VARIABLES) as SurfaceMeasure[];

export const JET_VARIABLES = [300, 250, 200].map(level =>
  speed(`wind_speed_${level}hPa`, PLAUSIBLE.jetWind)
);

export const WEATHER_VARIABLES = [...Object.values(SURFACE_VARIABLES), ...JET_VARIABLES];

export const AEROSOL_VARIABLE: Variable = {
  name: 'aerosol_optical_depth',
  units: { '': same },
  plausible: PLAUSIBLE.aerosolDepth,
};

export const levelCloudVariable = (hPa: number): Variable => percent(`cloud_cover_${hPa}hPa`);

export const levelHeightVariable = (hPa: number): Variable => ({
  name: `geopotential_height_${hPa}hPa`,
  units: { m: same },
  plausible: { min: -1000, max: 15_000, decimals: 0 },
});

/** Drizzle, rain, snow or thunder. */
export const isWetCode = (code: number | null): boolean => code !== null && code >= 51;
