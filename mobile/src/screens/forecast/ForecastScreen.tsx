import { datesBeyond } from '@stargazing/core/forecast';
import type { Night } from '@stargazing/core/schemas';
import Bell from 'lucide-react-native/icons/bell';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { IconButton } from '@components/controls/IconButton';
import { Banner } from '@components/feedback/Banner';
import { AgeBanner } from '@components/forecast/AgeBanner';
import { Explainer } from '@components/forecast/Explainer';
import { ForecastUnavailable } from '@components/forecast/ForecastUnavailable';
import type { ClosedDate } from '@components/forecast/grid/ClosedNights';
import { GridPanel } from '@components/forecast/grid/GridPanel';
import { FIT_RESUMES } from '@components/forecast/hour/PersonalFitLine';
import { LevelPicker } from '@components/forecast/LevelPicker';
import { NightDetail } from '@components/forecast/night/NightDetail';
import { SkyTimeline } from '@components/forecast/night/SkyTimeline';
import { NightVerdict } from '@components/forecast/night/NightVerdict';
import { AfterFirstFrame } from '@components/layout/AfterFirstFrame';
import { Card } from '@components/layout/Card';
import { Screen } from '@components/layout/Screen';
import { PremiumPausedBanner } from '@components/premium/PremiumPausedBanner';
import { Box } from '@components/primitives/Box';
import { RedLightButton } from '@components/redLight/RedLightButton';
import { useForecastScreen, type ForecastScreenState } from '@hooks/forecast/useForecastScreen';
import { useNightSky } from '@hooks/forecast/useNightSky';
import { useIsAllowanceUsedUp } from '@hooks/premium/usePersonalFit';
import type { ScreenProps } from '@navigation/routes';
import { useHeader } from '@navigation/useHeader';
import { layout, spacing } from '@theme';
import type { SiteView } from '@utils/forecast/siteView';

// On a short phone the sun and Moon go under the grid, so that its rows start in view.
const SHORT_BELOW = 700;

type LoadedState = ForecastScreenState & { view: SiteView; night: Night };

function closedDatesOf({ view, allowedTier, openPaywall, refresh }: LoadedState) {
  const { forecast, format, tonight } = view;
  const { unsaved, locked } = datesBeyond(forecast, allowedTier);
  return [...unsaved, ...locked].map((date): ClosedDate => {
    const isLocked = locked.includes(date);
    const name = format.nightName(date, tonight);
    return { date, name, isLocked, onPress: isLocked ? openPaywall : refresh };
  });
}

// A part of its own, as each hour that is opened changes the count that it watches.
function AllowanceBanner({ view }: { view: SiteView }) {
  return useIsAllowanceUsedUp(view) ? <Banner dense message={FIT_RESUMES} /> : null;
}

function LoadedForecast(state: LoadedState) {
  const { view, night, error, chooseNight, openHour, refresh, refreshing } = state;
  const sky = useNightSky(view, night.date);
  const isShort = useWindowDimensions().height < SHORT_BELOW;
  const timeline = <SkyTimeline view={view} night={night} sky={sky} />;

  return (
    <Screen onRefresh={refresh} refreshing={refreshing} contentStyle={styles.page}>
      <AgeBanner view={view} error={error} onRetry={refresh} retrying={refreshing} />
      <PremiumPausedBanner />
      <AllowanceBanner view={view} />
      <Card style={styles.answer}>
        <NightVerdict view={view} night={night} onChoose={chooseNight} />
        {!isShort && timeline}
      </Card>
      <LevelPicker />
      <GridPanel
        view={view}
        chosen={night}
        closedDates={closedDatesOf(state)}
        onChoose={chooseNight}
        onOpenHour={openHour}
      />
      {isShort && <Card style={styles.answer}>{timeline}</Card>}
      <AfterFirstFrame>
        <Box style={styles.rest}>
          <NightDetail view={view} night={night} onOpenHour={openHour} />
        </Box>
      </AfterFirstFrame>
    </Screen>
  );
}

export function ForecastScreen({ route }: ScreenProps<'Forecast'>) {
  const state = useForecastScreen(route.params);
  const { site, view, night, refresh, refreshing, openAlertRule } = state;
  // The same element each time, so that the header can be drawn again without its buttons.
  const headerRight = useMemo(() => {
    const buttons = (
      <Box style={styles.buttons}>
        <RedLightButton />
        <IconButton icon={Bell} label="Alert rule" onPress={openAlertRule} />
        <IconButton icon={RefreshCw} label="Refresh" onPress={refresh} busy={refreshing} />
      </Box>
    );
    return () => buttons;
  }, [openAlertRule, refresh, refreshing]);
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
  page: { paddingTop: spacing.sm, gap: 6 },
  answer: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, gap: 6 },
  rest: { marginTop: 6, gap: layout.cardGap },
  buttons: { flexDirection: 'row' },
});
