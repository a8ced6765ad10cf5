import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cellStateOf } from '@utils/forecast/cellState';
import { layOutColumns, layOutRows } from '@utils/forecast/gridLayout';
import type { SiteView } from '@utils/forecast/siteView';

// The header, the verdict, the level switch, the grid's own heads and folds, and the tab bar.
const HEIGHT_OF_THE_REST = 420;

/** Where everything in the grid goes, and how each cell is shown. */
export function useWeekGrid(view: SiteView, width: number, closedNights: number) {
  const [showsDaylight, setShowsDaylight] = useState(false);
  const { top, bottom } = useSafeAreaInsets();
  const room = useWindowDimensions().height - top - bottom - HEIGHT_OF_THE_REST;

  const grid = useMemo(() => {
    const { nights, tier } = view.forecast;
    const layout = layOutRows({ nights, tier, offsetAt: view.offsetAt, room, showsDaylight });
    const cellsByNight = nights.map((_, column) =>
      layout.rows.flatMap(row => {
        const cell = row.cells[column];
        return cell ? [{ cell, row, ...cellStateOf(cell, view) }] : [];
      })
    );
    const columns = layOutColumns(width, nights.length, closedNights);
    return { ...layout, columns, cellsByNight };
  }, [view, width, closedNights, room, showsDaylight]);

  return { grid, showsDaylight, toggleDaylight: () => setShowsDaylight(!showsDaylight) };
}

export type WeekGrid = ReturnType<typeof useWeekGrid>['grid'];
export type PlacedCell = WeekGrid['cellsByNight'][number][number];
