import { WINDOW_NIGHTS } from '@stargazing/core/forecast';
import { shiftDate } from '@stargazing/core/time';
import { useCallback, useMemo, useState } from 'react';
import { useAppNavigation, type SiteRoutes } from '@navigation/routes';
import { haptics } from '@services/haptics';
import { useSiteView } from './useSiteView';

export function useForecastScreen({ locationId, night: linkedDate }: SiteRoutes['Forecast']) {
  const navigation = useAppNavigation();
  const state = useSiteView(locationId);
  // A tap holds only until a notification or link names another night.
  const [tapped, setTapped] = useState<{ date: string; over: string | undefined }>();
  const chosenDate = tapped && tapped.over === linkedDate ? tapped.date : linkedDate;

  const nights = state.view?.forecast.nights ?? [];
  const lastDate = nights.at(-1)?.date;
  const isLimited = state.view?.forecast.tier === 'free';
  const lockedDates = useMemo(
    () =>
      lastDate && isLimited
        ? Array.from({ length: WINDOW_NIGHTS.premium - WINDOW_NIGHTS.free }, (_, index) =>
            shiftDate(lastDate, index + 1)
          )
        : [],
    [lastDate, isLimited]
  );

  return {
    ...state,
    night: nights.find(night => night.date === chosenDate) ?? nights[0],
    lockedDates,
    chooseNight: useCallback(
      (date: string) => {
        haptics.select();
        setTapped({ date, over: linkedDate });
      },
      [linkedDate]
    ),
    openHour: useCallback(
      (start: string) => navigation.navigate('HourDetail', { locationId, start }),
      [navigation, locationId]
    ),
    openPaywall: useCallback(() => navigation.navigate('Paywall'), [navigation]),
    openAlertRule: useCallback(
      () => navigation.navigate('AlertRule', { locationId }),
      [navigation, locationId]
    ),
  };
}

export type ForecastScreenState = ReturnType<typeof useForecastScreen>;
