import type {
  BlockWeather,
  Caution,
  Cell,
  CellWeather,
  DayWeather,
  Hour,
  IsoSpan,
  Tier,
  WeatherMeasure,
} from '../schemas';
import { bestOf, highestOf, isDark, lowestOf, maxBy, meanOf } from '../scoring';
import { withoutBlend } from '../stations';
import { ceilToHour, HOUR_MS, overlapOf, toMs, toSpan, type Span } from '../time';
import { cautionsOf, forecastCautionsOf, mergeCautions } from '../verdict';

export const CELL_HOURS: Record<Tier, number> = { free: 3, premium: 1 };

export const cellSpan = (cell: Pick<Cell, 'start'>, tier: Tier): Span => ({
  start: toMs(cell.start),
  end: toMs(cell.start) + CELL_HOURS[tier] * HOUR_MS,
});

type Hours = readonly [Hour, ...Hour[]];

function hourCell(hour: Hour): Cell {
  const { temp, windSpeed, humidity, precipProb } = hour;
  const weather = { temp, windSpeed, humidity, precipProb };
  return { start: hour.time, score: hour.score, hour, weather };
}

/** A block's hours before `openFrom` are over, and it does not open them. */
function blockCell(hours: Hours, elevation: number | null, openFrom: number): Cell {
  const dark = hours.filter(isDark);
  const column = (field: WeatherMeasure) => hours.map(hour => hour[field]);
  const hoursOver = (openFrom - toMs(hours[0].time)) / HOUR_MS;
  const left = hoursOver > 0 && hoursOver < hours.length ? hours.slice(hoursOver) : hours;
  return {
    start: hours[0].time,
    score: dark.length > 0 ? meanOf(dark.map(hour => hour.score)) : 0,
    hour: bestOf(left.some(isDark) ? left.filter(isDark) : left) ?? hours[0],
    weather: {
      temp: meanOf(column('temp'), 1),
      windSpeed: highestOf(column('windSpeed')),
      humidity: meanOf(column('humidity')),
      precipProb: highestOf(column('precipProb')),
    },
    block: {
      darkness: (hours[1] ?? hours[0]).darkness,
      dewPoint: meanOf(column('dewPoint'), 1),
      windGust: highestOf(column('windGust')),
      windDirection: maxBy(hours, hour => hour.windSpeed ?? -1)?.windDirection ?? null,
      // WMO codes rise with severity.
      weatherCode: highestOf(column('weatherCode')),
      cloudTotal: meanOf(column('cloudTotal')),
      cloudLow: meanOf(column('cloudLow')),
      cloudMid: meanOf(column('cloudMid')),
      cloudHigh: meanOf(column('cloudHigh')),
      cloudAbove: meanOf(column('cloudAbove')),
      cloudBelow: meanOf(column('cloudBelow')),
      hasGaps: hours.some(hour => hour.cloudTotal === null),
      visibility: lowestOf(column('visibility')),
      cautions: mergeCautions(hours.map(hour => forecastCautionsOf(hour, elevation))),
    },
  };
}

export function cellOf(hours: Hours, elevation: number | null, openFrom: number): Cell {
  const plainCell = (own: Hours) =>
    own.length === 1 ? hourCell(own[0]) : blockCell(own, elevation, openFrom);
  const cell = plainCell(hours);
  if (hours.some(hour => hour.blend)) {
    const [first, ...rest] = hours;
    const { score, hour, block } = plainCell([withoutBlend(first), ...rest.map(withoutBlend)]);
    cell.withoutStation = block ? { score, hour, block } : { score, hour };
  }
  const observed = cell.block && hours.find(hour => hour.observed)?.observed;
  return observed ? { ...cell, observed } : cell;
}

/** What to mark a cell with. A block answers for all of its hours; daylight needs no warning. */
export function cellCautions(cell: Cell, elevation: number | null): Caution[] {
  if (!isDark(cell.hour)) {
    return [];
  }
  // The highest rain chance stands in for the cautions that older saved blocks lack.
  const hour = cell.block ? { ...cell.hour, precipProb: cell.weather.precipProb } : cell.hour;
  const own = cautionsOf(hour, elevation);
  return cell.block ? mergeCautions([own, cell.block.cautions, cell.observed?.cautions]) : own;
}

/** Whether a cell holds one of the hours whose scores make the window. */
export function isInWindow(cell: Pick<Cell, 'start'>, tier: Tier, window: IsoSpan | null): boolean {
  if (!window) {
    return false;
  }
  const { start, end } = toSpan(window);
  // The minutes before the first whole hour belong to a cell that was scored in another sky.
  const from = ceilToHour(start) < end ? ceilToHour(start) : start;
  return overlapOf(cellSpan(cell, tier), { start: from, end }) !== null;
}

/** Every weather value of a cell, whether it is one hour or a block. */
export const weatherOf = (cell: Cell): CellWeather & BlockWeather => ({
  ...(cell.block ?? cell.hour),
  ...cell.weather,
});

/** Over a night's hours, from noon to noon. */
export function dayWeatherOf(hours: readonly Hour[]): DayWeather {
  // The next morning's warmth belongs to the next day's heading.
  const afternoon = hours.slice(0, hours.length / 2);
  return {
    high: highestOf(afternoon.map(hour => hour.temp)),
    low: lowestOf(hours.map(hour => hour.temp)),
    precipProb: highestOf(hours.map(hour => hour.precipProb)),
    weatherCode: highestOf(afternoon.map(hour => hour.weatherCode)),
    cloudTotal: meanOf(afternoon.map(hour => withoutBlend(hour).cloudTotal)),
  };
}
