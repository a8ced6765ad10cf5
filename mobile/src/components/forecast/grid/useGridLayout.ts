import { cellSpan } from '@stargazing/core/forecast';
import type { Night } from '@stargazing/core/schemas';
import { floorToHour, spanHolds } from '@stargazing/core/time';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import type { SiteView } from '@utils/forecast/siteView';
import { COLUMN_WIDTH, fitStrips, ROW_HEIGHT, TIME_WIDTH } from './geometry';

const SHARE_OF_WINDOW = 0.52;
const MIN_ROWS_IN_VIEW = 4;

interface GridInputs {
  view: SiteView;
  chosen: Night;
  lockedCount: number;
  sunset: number | null;
  width: number;
}

/** Which nights are open, what the rows are called, and where the grid should be scrolled. */
export function useGridLayout({ view, chosen, lockedCount, sunset, width }: GridInputs) {
  const { forecast, format, offsetAt, now } = view;
  const { nights, tier } = forecast;
  const currentHour = floorToHour(now);

  const { count, stripWidth } = fitStrips(width, nights.length + lockedCount, nights.length);
  const chosenIndex = nights.findIndex(night => night.date === chosen.date);
  const firstOpen = Math.min(Math.floor(chosenIndex / count) * count, nights.length - count);
  const roomBesideChosen = width - TIME_WIDTH - stripWidth - COLUMN_WIDTH;
  const columnsBefore = Math.min(1, Math.floor(roomBesideChosen / (2 * COLUMN_WIDTH)));

  // Rows take the chosen night's times; a longer night lends those that it lacks.
  const rowCount = Math.max(...nights.map(night => night.cells.length));
  const longest = nights.find(night => night.cells.length === rowCount) ?? chosen;
  const joinedTimes = longest.cells
    .map((cell, row) => format.time((chosen.cells[row] ?? cell).start, offsetAt))
    .join('|');
  const rowTimes = useMemo(() => joinedTimes.split('|'), [joinedTimes]);

  const rowAt = (time: number) =>
    chosen.cells.findIndex(cell => spanHolds(cellSpan(cell, tier), time));
  const currentRow = rowAt(currentHour);
  const duskRow = sunset === null ? -1 : rowAt(sunset);
  const firstDarkRow = chosen.cells.findIndex(cell => cell.hour.darkness !== 'day');

  // Half a row shows that there is more below.
  const fitting = Math.floor((useWindowDimensions().height * SHARE_OF_WINDOW) / ROW_HEIGHT);
  const rowsInView = Math.max(MIN_ROWS_IN_VIEW, fitting);

  return {
    currentHour,
    rowTimes,
    currentRow,
    stripWidth,
    isOpen: (index: number) => index >= firstOpen && index < firstOpen + count,
    scrollX: count > 1 ? 0 : Math.max(0, chosenIndex - Math.max(0, columnsBefore)) * COLUMN_WIDTH,
    openingY: Math.max(0, currentRow, duskRow >= 0 ? duskRow : firstDarkRow) * ROW_HEIGHT,
    viewportHeight: (rowCount <= rowsInView ? rowCount : rowsInView - 0.5) * ROW_HEIGHT,
  };
}
