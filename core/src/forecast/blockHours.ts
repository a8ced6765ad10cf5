import type { Formatter } from '../format';
import type { Cell, Coordinates, Hour } from '../schemas';
import { bestOf, isDark, missingWeather, scoreHour } from '../scoring';
import type { BlendedHour } from '../stations';
import { floorToHour, HOUR_MS, spanHolds, toIso, toIsoSpan, toMs, type OffsetAt } from '../time';
import { CELL_HOURS, cellSpan, weatherOf } from './cells';

/** An hour on the phone. With `average`, its weather is that of the block around it. */
export type AgedHour = Hour & Pick<BlendedHour, 'average'>;

const CLOUD_LAYERS = [
  'cloudTotal',
  'cloudLow',
  'cloudMid',
  'cloudHigh',
  'cloudAbove',
  'cloudBelow',
] as const;

/** The hour that a block holds is its best, so the block's mean would flatter the other two. */
function coverOfOtherHours(mean: number | null, held: number | null): number | null {
  if (mean === null || held === null) {
    return mean;
  }
  const others = (mean * CELL_HOURS.free - held) / (CELL_HOURS.free - 1);
  return Math.min(100, Math.max(0, Math.round(others)));
}

/**
 * A free phone holds one hour of each block. For the other two it has the block's weather, and it
 * knows where the sun and the Moon stand.
 */
export function hourOfCell(cell: Cell, time: number, site: Coordinates): AgedHour {
  if (!cell.block || toMs(cell.hour.time) === time) {
    return cell.hour;
  }
  const { darkness, cautions, hasGaps, ...weather } = weatherOf(cell);
  for (const layer of CLOUD_LAYERS) {
    weather[layer] = hasGaps ? null : coverOfOtherHours(weather[layer], cell.hour[layer]);
  }
  return {
    ...scoreHour({ ...missingWeather(toIso(time)), ...weather }, site),
    utcOffsetMinutes: cell.hour.utcOffsetMinutes,
    average: { ...toIsoSpan(cellSpan(cell, 'free')), cautions: cautions ?? [] },
    ...(cell.observed && { observed: cell.observed }),
  };
}

/** A block in progress whose best hour has passed moves on to the best one that is left. */
export function blockAt(cell: Cell, bestHour: string | null, site: Coordinates, now: number): Cell {
  const span = cellSpan(cell, 'free');
  if (!cell.block || !spanHolds(span, now)) {
    return cell;
  }
  const opens = toMs(cell.hour.time);
  const hidesBest = !!bestHour && spanHolds(span, toMs(bestHour)) && toMs(bestHour) !== opens;
  if (opens >= floorToHour(now) && !hidesBest) {
    return cell;
  }
  const left: AgedHour[] = [];
  for (let time = floorToHour(now); time < span.end; time += HOUR_MS) {
    left.push(hourOfCell(cell, time, site));
  }
  const hour = left.find(one => one.time === bestHour) ?? bestOf(left);
  return hour ? { ...cell, hour } : cell;
}

/** How an hour on show relates to its 3-hour block. Null for an hour that stands by itself. */
export function describeBlockHour(
  format: Formatter,
  offsetAt: OffsetAt,
  cell: Cell | undefined,
  hour: AgedHour,
  now: number
): string | null {
  if (hour.average) {
    return `Estimated from the saved forecast for ${format.timeRange(hour.average, offsetAt)}. Connect for this hour's own.`;
  }
  if (!cell?.block) {
    return null;
  }
  const span = cellSpan(cell, 'free');
  const range = format.timeRange(span, offsetAt);
  const isPartlyOver = now >= span.start + HOUR_MS && now < span.end;
  const average = cell.score ? `, whose dark hours average ${cell.score}` : '';
  if (!isDark(hour)) {
    return `One hour of ${range}${average}.`;
  }
  return `The best hour ${isPartlyOver ? 'left ' : ''}of ${range}${average}.`;
}
