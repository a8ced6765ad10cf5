import { useCallback, useState } from 'react';
import { useAppNavigation, type SiteRoutes } from '@navigation/routes';
import { haptics } from '@services/haptics';
import { useSiteView } from './useSiteView';

export function useForecastScreen(params: SiteRoutes['Forecast']) {
  const { locationId } = params;
  const navigation = useAppNavigation();
  const state = useSiteView(locationId);
  // A tap holds only until a notification or a link opens this screen again, with new params.
  const [tapped, setTapped] = useState<{ date: string; params: typeof params }>();
  const chosenDate = tapped?.params === params ? tapped.date : params.night;
  const nights = state.view?.forecast.nights ?? [];

  return {
    ...state,
    night: nights.find(night => night.date === chosenDate) ?? nights[0],
    chooseNight: useCallback(
      (date: string) => {
        haptics.select();
        setTapped({ date, params });
      },
      [params]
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
