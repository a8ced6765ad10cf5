import { cellSpan } from '@stargazing/core/forecast';
import type { Cell, Hour, Night } from '@stargazing/core/schemas';
import { floorToHour, nightDateAt, spanHolds, toMs } from '@stargazing/core/time';
import { useAppNavigation, type AppNavigation, type SiteRoutes } from '@navigation/routes';
import { haptics } from '@services/haptics';
import type { SiteView } from '@utils/forecast/siteView';
import { useSiteView } from './useSiteView';

/** The `start` that means the current hour, which in the morning belongs to no cell. */
export const CURRENT_HOUR = 'now';

export interface OpenHour {
  hour: Hour;
  /** Absent for the current hour when it is opened by itself. */
  cell?: Cell;
  date: string;
  night?: Night;
  isCurrent: boolean;
  previous?: Cell;
  next?: Cell;
}

function findHour({ forecast, now, offsetAt }: SiteView, start: string): OpenHour | null {
  const cells = forecast.nights.flatMap(night => night.cells);
  const time = start === CURRENT_HOUR ? now : toMs(start);
  const spanOf = (cell: Cell) => cellSpan(cell, forecast.tier);
  const cell = start === CURRENT_HOUR ? undefined : cells.find(one => spanHolds(spanOf(one), time));
  const hour = start === CURRENT_HOUR ? forecast.now : cell?.hour;
  if (!hour) {
    return null;
  }
  const date = nightDateAt(toMs(hour.time), offsetAt);
  return {
    hour,
    cell,
    date,
    night: forecast.nights.find(night => night.date === date),
    isCurrent: toMs(hour.time) === floorToHour(now) || hour.time === forecast.now?.time,
    previous: cells.filter(one => spanOf(one).end <= time).at(-1),
    next: cells.find(one => spanOf(one).start > time),
  };
}

export function useHourDetailScreen({ locationId, start }: SiteRoutes['HourDetail']) {
  const navigation = useAppNavigation() as AppNavigation<'HourDetail'>;
  const state = useSiteView(locationId);
  return {
    ...state,
    open: state.view && findHour(state.view, start),
    stepTo(cellStart: string) {
      haptics.select();
      navigation.setParams({ start: cellStart });
    },
    backToForecast: () => navigation.popTo('Forecast', { locationId }),
  };
}
