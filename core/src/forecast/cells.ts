import type { BlockWeather, Cell, CellWeather, DayWeather, Hour, Tier } from '../schemas';
import { bestOf, highestOf, isDark, lowestOf, maxBy, meanOf } from '../scoring';
import { withoutBlend } from '../stations';
import { HOUR_MS, toMs, type Span } from '../time';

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

function blockCell(hours: Hours): Cell {
  const dark = hours.filter(isDark);
  const column = (field: Exclude<keyof BlockWeather | keyof CellWeather, 'darkness'>) =>
    hours.map(hour => hour[field]);
  return {
    start: hours[0].time,
    score: dark.length > 0 ? meanOf(dark.map(hour => hour.score)) : 0,
    hour: bestOf(dark.length > 0 ? dark : hours) ?? hours[0],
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
    },
  };
}

const plainCell = (hours: Hours) => (hours.length === 1 ? hourCell(hours[0]) : blockCell(hours));

export function cellOf(hours: Hours): Cell {
  const cell = plainCell(hours);
  if (hours.some(hour => hour.blend)) {
    const [first, ...rest] = hours;
    const { score, hour, block } = plainCell([withoutBlend(first), ...rest.map(withoutBlend)]);
    cell.withoutStation = block ? { score, hour, block } : { score, hour };
  }
  return cell;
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
