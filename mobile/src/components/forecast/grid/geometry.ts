import { touch } from '@theme';

export const CELL_SIZE = touch.target;
export const CELL_GAP = 4;
export const ROW_HEIGHT = CELL_SIZE + CELL_GAP;
export const COLUMN_WIDTH = CELL_SIZE + CELL_GAP;
export const TIME_WIDTH = 48;

/** Rows have a fixed height so that they stay level, which leaves room for text up to this size. */
export const MAX_TEXT_SCALE = 1.3;

const MIN_STRIP_WIDTH = 190;
const MAX_STRIP_WIDTH = 280;

/** The strip's columns. The temperature takes whatever is left. */
export const STRIP_COLUMNS = { condition: 20, wind: 42, humidity: 34, rain: 34 } as const;

export const temperatureWidth = (stripWidth: number): number =>
  stripWidth - Object.values<number>(STRIP_COLUMNS).reduce((sum, width) => sum + width);

// Beside a single strip, a phone keeps room for three score columns.
const COLUMNS_KEPT_IN_VIEW = 3;

/** How many nights open their strip in a given width, and how wide each strip is. */
export function fitStrips(width: number, columns: number, openable: number) {
  const spareWith = (shown: number) => width - TIME_WIDTH - shown * COLUMN_WIDTH;
  const fitting = Math.min(openable, Math.floor(spareWith(columns) / MIN_STRIP_WIDTH));
  const each = fitting >= 1 ? spareWith(columns) / fitting : spareWith(COLUMNS_KEPT_IN_VIEW);
  return {
    count: Math.max(1, fitting),
    stripWidth: Math.floor(Math.min(MAX_STRIP_WIDTH, Math.max(MIN_STRIP_WIDTH, each))),
  };
}
