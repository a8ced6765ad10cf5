import type { Night } from '@stargazing/core/schemas';
import Bell from 'lucide-react-native/icons/bell';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useCallback, useDeferredValue } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Banner } from '@components/feedback/Banner';
import { AgeBanner } from '@components/forecast/AgeBanner';
import { Explainer } from '@components/forecast/Explainer';
import { ForecastUnavailable } from '@components/forecast/ForecastUnavailable';
import { GRID_MAX_WIDTH, GridPanel } from '@components/forecast/grid/GridPanel';
import { FIT_RESUMES } from '@components/forecast/hour/PersonalFitLine';
import { NightDetail } from '@components/forecast/night/NightDetail';
import { SunMoonCard } from '@components/forecast/night/SunMoonCard';
import { VerdictCard } from '@components/forecast/night/VerdictCard';
import { WeekPicker } from '@components/forecast/night/WeekPicker';
import { WeatherCard } from '@components/forecast/WeatherCard';
import { IconButton } from '@components/controls/IconButton';
import { Screen } from '@components/layout/Screen';
import { useForecastScreen, type ForecastScreenState } from '@hooks/forecast/useForecastScreen';
import { CURRENT_HOUR } from '@hooks/forecast/useHourDetailScreen';
import { useNightSky } from '@hooks/forecast/useNightSky';
import { useIsAllowanceUsedUp } from '@hooks/premium/usePersonalFit';
import type { SiteView } from '@utils/forecast/siteView';
import type { ScreenProps } from '@navigation/routes';
import { useHeader } from '@navigation/useHeader';
import { layout } from '@theme';

// On a short phone the sun and moon go under the grid, so that its first rows are in view.
const SHORT_BELOW = 700;

function LoadedForecast(state: ForecastScreenState & { view: SiteView; night: Night }) {
  const { view, night, lockedDates, chooseNight, openHour, openPaywall, refresh, refreshing } =
    state;
  const sky = useNightSky(view, night.date);
  const { width, height } = useWindowDimensions();
  const isWide = width >= layout.maxWidth;
  const isShort = !isWide && height < SHORT_BELOW;
  const allowanceUsedUp = useIsAllowanceUsedUp(view);
  // What lies below the grid is drawn after it, so that a tap answers at once.
  const detailNight = useDeferredValue<Night | null>(night, null);
  const choices = { view, lockedDates, onChoose: chooseNight, onLocked: openPaywall };
  const sunAndMoon = <SunMoonCard view={view} sky={sky} />;

  return (
    <Screen maxWidth={GRID_MAX_WIDTH} onRefresh={refresh} refreshing={refreshing}>
      <AgeBanner view={view} error={state.error} onRetry={refresh} retrying={refreshing} />
      {allowanceUsedUp && <Banner message={FIT_RESUMES} />}
      <WeekPicker {...choices} chosenDate={night.date} />
      <View style={[styles.stack, isWide && styles.sideBySide]}>
        <View style={isWide && styles.half}>
          <VerdictCard view={view} night={night} sky={sky} onChoose={chooseNight} />
        </View>
        {!isShort && <View style={isWide && styles.half}>{sunAndMoon}</View>}
      </View>
      <GridPanel {...choices} chosen={night} sunset={sky.sunset} onOpenHour={openHour} />
      <View style={[styles.stack, styles.column]}>
        {isShort && sunAndMoon}
        {view.forecast.now && (
          <WeatherCard
            view={view}
            hour={view.forecast.now}
            title="Now"
            onPress={() => openHour(CURRENT_HOUR)}
          />
        )}
        {detailNight && <NightDetail view={view} night={detailNight} onOpenHour={openHour} />}
      </View>
    </Screen>
  );
}

export function ForecastScreen({ route }: ScreenProps<'Forecast'>) {
  const state = useForecastScreen(route.params);
  const { site, view, night, refresh, refreshing, openAlertRule } = state;
  const headerRight = useCallback(
    () => (
      <View style={styles.sideBySide}>
        <IconButton icon={Bell} label="Alert rule" onPress={openAlertRule} />
        <IconButton icon={RefreshCw} label="Refresh" onPress={refresh} busy={refreshing} />
      </View>
    ),
    [openAlertRule, refresh, refreshing]
  );
  useHeader({ title: site?.name ?? 'Forecast', headerRight: site ? headerRight : undefined });

  return view && night ? (
    <Explainer>
      <LoadedForecast {...state} view={view} night={night} />
    </Explainer>
  ) : (
    <ForecastUnavailable {...state} />
  );
}

const styles = StyleSheet.create({
  stack: { gap: layout.cardGap },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
  column: { width: '100%', maxWidth: layout.maxWidth, alignSelf: 'center' },
});
