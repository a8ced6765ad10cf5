import { CELL_HOURS } from '@stargazing/core/forecast';
import type { Cell, Night, Tier } from '@stargazing/core/schemas';
import { isDark } from '@stargazing/core/scoring';
import { HOUR_MS, toMs, toWallClock, type OffsetAt } from '@stargazing/core/time';

/** The least that a dark cell measures each way. */
const MIN_CELL = 24;
export const CELL_GAP = 1;
const FOLD_HEIGHT = 24;

const ROW_HEIGHTS = {
  premium: { min: MIN_CELL + CELL_GAP, max: 36 },
  free: { min: 40, max: 60 },
};
const MAX_COLUMN_WIDTH = 64;
const NARROW_GRID = 350;
const WIDE_GRID = 640;
const STRIP_WIDTHS = { narrowBelow: 140, full: 154, double: 380 };

interface Band {
  top: number;
  height: number;
}

export interface GridRow extends Band {
  /** One for each night. A clock change leaves some nights without this time. */
  cells: (Cell | undefined)[];
  /** The start of its first cell, which names the row. */
  start: string;
  isFolded: boolean;
}

export interface GridRows {
  rows: GridRow[];
  /** Where the switch that folds and unfolds the daylight is drawn. */
  folds: Band[];
  height: number;
}

/** Cells side by side by their time on the site's clock. An hour that repeats gets a second row. */
function alignByClock(nights: readonly Night[], tier: Tier, offsetAt: OffsetAt) {
  const slots = new Map<number, Pick<GridRow, 'cells' | 'start'>>();
  nights.forEach(({ date, cells }, column) => {
    const noon = toMs(`${date}T12:00:00Z`);
    for (const cell of cells) {
      const sinceNoon = toWallClock(toMs(cell.start), offsetAt) - noon;
      const nearest = Math.round(sinceNoon / (CELL_HOURS[tier] * HOUR_MS));
      const slot = slots.get(nearest)?.cells[column] ? nearest + 0.5 : nearest;
      const row = slots.get(slot) ?? { start: cell.start, cells: nights.map(() => undefined) };
      row.cells[column] = cell;
      slots.set(slot, row);
    }
  });
  return [...slots].sort(([a], [b]) => a - b).map(([, row]) => row);
}

interface RowInputs {
  nights: readonly Night[];
  tier: Tier;
  offsetAt: OffsetAt;
  /** The height that the dark rows should fill. */
  room: number;
  showsDaylight: boolean;
}

export function layOutRows({ nights, tier, offsetAt, room, showsDaylight }: RowInputs): GridRows {
  const aligned = alignByClock(nights, tier, offsetAt);
  const hasDark = aligned.map(({ cells }) => cells.some(cell => cell && isDark(cell.hour)));
  // With no dark hour all week there is nothing to fold the daylight away from.
  const dusk = Math.max(0, hasDark.indexOf(true));
  const dawn = hasDark.lastIndexOf(true) + 1 || aligned.length;
  const fitting = Math.floor(room / (dawn - dusk));
  const rowHeight = Math.max(ROW_HEIGHTS[tier].min, Math.min(ROW_HEIGHTS[tier].max, fitting));

  const layout: GridRows = { rows: [], folds: [], height: 0 };
  function stack(rows: typeof aligned, isFolded: boolean) {
    if (isFolded && rows.length > 0) {
      layout.folds.push({ top: layout.height, height: FOLD_HEIGHT });
    }
    const height = isFolded ? FOLD_HEIGHT / rows.length : rowHeight;
    for (const row of rows) {
      layout.rows.push({ ...row, top: layout.height, height, isFolded });
      layout.height += height;
    }
  }
  if (showsDaylight) {
    layout.folds.push({ top: 0, height: FOLD_HEIGHT });
    layout.height = FOLD_HEIGHT;
  }
  stack(aligned.slice(0, dusk), !showsDaylight);
  stack(aligned.slice(dusk, dawn), false);
  stack(aligned.slice(dawn), !showsDaylight);
  return layout;
}

export interface GridColumns {
  time: number;
  night: number;
  /** A night that is locked, or that the saved copy does not reach. */
  closedNight: number;
  strip: number;
  /** `narrow` drops the strip's pictures, and `double` fits its weather and its sky at once. */
  stripSize: 'narrow' | 'full' | 'double';
}

export function layOutColumns(width: number, nights: number, closedNights: number): GridColumns {
  const time = width < NARROW_GRID ? 34 : 37;
  const closedNight = MIN_CELL + CELL_GAP;
  const spare = width - time - closedNights * closedNight;
  const wanted = width >= WIDE_GRID ? STRIP_WIDTHS.double : STRIP_WIDTHS.full;
  const fitting = Math.floor((spare - wanted) / nights);
  const night = Math.max(MIN_CELL + CELL_GAP, Math.min(MAX_COLUMN_WIDTH, fitting));
  const strip = spare - nights * night;
  const oneStrip = strip < STRIP_WIDTHS.narrowBelow ? 'narrow' : 'full';
  return { time, night, closedNight, strip, stripSize: width >= WIDE_GRID ? 'double' : oneStrip };
}
