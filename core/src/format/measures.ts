import type { Units, WindUnit } from '../schemas';

export const MISSING = '–';

type Value = number | null | undefined;

export const KM_PER_MILE = 1.609344;
const KM_PER_NAUTICAL_MILE = 1.852;
const FEET_PER_METRE = 3.28084;

/** With thousands separators, a real minus sign and never "-0". */
export function figure(value: number, decimals = 0): string {
  const [whole = '', fraction] = Math.abs(value).toFixed(decimals).split('.');
  const digits = whole.replace(/\B(?=(\d{3})+$)/g, ',') + (fraction ? `.${fraction}` : '');
  return value < 0 && /[1-9]/.test(digits) ? `−${digits}` : digits;
}

const orMissing =
  (write: (value: number) => string, missing = MISSING) =>
  (value: Value): string =>
    value === null || value === undefined ? missing : write(value);

const orUnknown = (write: (value: number) => string) => orMissing(write, 'unknown');

const POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
const POINT_WORDS = 'north north-east east south-east south south-west west north-west'.split(' ');
const pointOf = (degrees: number) => Math.round(degrees / 45) % 8;

export const WIND_UNITS: Record<WindUnit, { name: string; spoken: string; perMs: number }> = {
  kmh: { name: 'km/h', spoken: 'kilometres per hour', perMs: 3.6 },
  mph: { name: 'mph', spoken: 'miles per hour', perMs: 3.6 / KM_PER_MILE },
  ms: { name: 'm/s', spoken: 'metres per second', perMs: 1 },
  knots: { name: 'kn', spoken: 'knots', perMs: 3.6 / KM_PER_NAUTICAL_MILE },
};

export interface UnitChoices {
  units: Units;
  windUnit?: WindUnit | null;
}

/** Until a person picks the wind's unit, it goes with the rest. */
export const windUnitOf = ({ units, windUnit }: UnitChoices): WindUnit =>
  windUnit ?? (units === 'metric' ? 'kmh' : 'mph');

/** Every input is in the API's units: °C, m/s, m, mm, km for `distance`, and degrees. */
export function measureFormats(choices: UnitChoices) {
  const isMetric = choices.units === 'metric';
  const {
    name: windUnit,
    spoken: spokenWindUnit,
    perMs: windPerMs,
  } = WIND_UNITS[windUnitOf(choices)];
  const degreesOf = (celsius: number) => figure(isMetric ? celsius : celsius * 1.8 + 32);

  function distance(km: number) {
    const value = isMetric ? km : km / KM_PER_MILE;
    return `${figure(value, value < 9.95 && !Number.isInteger(value) ? 1 : 0)} ${isMetric ? 'km' : 'mi'}`;
  }

  function height(metres: number) {
    const value = isMetric ? metres : metres * FEET_PER_METRE;
    return `${figure(Math.round(value / 10) * 10)} ${isMetric ? 'm' : 'ft'}`;
  }

  return {
    tempUnit: isMetric ? '°C' : '°F',
    windUnit,
    /** For controls that work in the person's units. */
    toWindUnits: (metresPerSecond: number) => metresPerSecond * windPerMs,
    fromWindUnits: (value: number) => value / windPerMs,

    temp: orMissing(celsius => `${degreesOf(celsius)}°`),
    tempWithUnit: orMissing(celsius => `${degreesOf(celsius)}°${isMetric ? 'C' : 'F'}`),
    tempGap: orMissing(gap => `${figure(isMetric ? gap : gap * 1.8, 1)}°${isMetric ? 'C' : 'F'}`),
    windFigure: orMissing(speed => figure(speed * windPerMs)),
    wind: orMissing(speed => `${figure(speed * windPerMs)} ${windUnit}`),
    whole: orMissing(value => figure(value)),
    percent: orMissing(value => `${figure(value)}%`),
    angle: orMissing(degrees => `${figure(degrees)}°`),
    distance: orMissing(distance),
    height: orMissing(height),
    visibility: orMissing(metres => (metres < 1000 ? height(metres) : distance(metres / 1000))),
    compass: orMissing(degrees => POINTS[pointOf(degrees)] ?? MISSING),
    compassWord: orUnknown(degrees => POINT_WORDS[pointOf(degrees)] ?? MISSING),

    spokenTemp: orUnknown(
      celsius => `${degreesOf(celsius)} degrees ${isMetric ? 'Celsius' : 'Fahrenheit'}`
    ),
    spokenWind: orUnknown(speed => `${figure(speed * windPerMs)} ${spokenWindUnit}`),
    spokenPercent: orUnknown(value => `${figure(value)} percent`),
  };
}
