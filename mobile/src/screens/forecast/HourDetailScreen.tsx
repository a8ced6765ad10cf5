import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet } from 'react-native';
import { AgeBanner } from '@components/forecast/AgeBanner';
import { Explainer } from '@components/forecast/Explainer';
import { ForecastUnavailable } from '@components/forecast/ForecastUnavailable';
import { HourDetail } from '@components/forecast/hour/HourDetail';
import { HourStepper } from '@components/forecast/hour/HourStepper';
import { Screen } from '@components/layout/Screen';
import { EmptyState } from '@components/feedback/StateViews';
import { PremiumPausedBanner } from '@components/premium/PremiumPausedBanner';
import { useHourDetailScreen } from '@hooks/forecast/useHourDetailScreen';
import type { ScreenProps } from '@navigation/routes';
import { useTitleChanges } from '@navigation/useHeader';
import { spacing } from '@theme';

export function HourDetailScreen({ route }: ScreenProps<'HourDetail'>) {
  const state = useHourDetailScreen(route.params);
  const { site, view, open, stepTo, error, refresh, refreshing } = state;
  useTitleChanges(site?.name);

  if (!view) {
    return <ForecastUnavailable {...state} />;
  }
  if (!open) {
    return (
      <Screen>
        <PremiumPausedBanner />
        <EmptyState
          icon={Clock}
          title="This hour is not in the forecast"
          message="It has passed, or lies beyond your forecast window."
          action={{ label: 'See the forecast', onPress: state.backToForecast }}
        />
      </Screen>
    );
  }
  return (
    <Explainer>
      <Screen
        onRefresh={refresh}
        refreshing={refreshing}
        contentStyle={styles.page}
        footer={<HourStepper view={view} open={open} onStep={stepTo} />}>
        <AgeBanner view={view} error={error} onRetry={refresh} retrying={refreshing} />
        <HourDetail view={view} open={open} onStep={stepTo} />
      </Screen>
    </Explainer>
  );
}

const styles = StyleSheet.create({ page: { paddingTop: spacing.sm, gap: spacing.sm } });
