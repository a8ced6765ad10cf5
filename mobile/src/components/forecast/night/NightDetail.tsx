import type { Night } from '@stargazing/core/schemas';
import { bestOf } from '@stargazing/core/scoring';
import { HOUR_MS, toMs } from '@stargazing/core/time';
import { cautionsOf, describeComfort } from '@stargazing/core/verdict';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useDetailLevel } from '@hooks/forecast/useDetailLevel';
import { CURRENT_HOUR } from '@hooks/forecast/useHourDetailScreen';
import { useNightSky } from '@hooks/forecast/useNightSky';
import { spacing, useTheme } from '@theme';
import { dewMetric, skyMetrics } from '@utils/forecast/metrics';
import type { SiteView } from '@utils/forecast/siteView';
import { Icon } from '@components/content/Icon';
import { Button } from '@components/controls/Button';
import { SiteSkyCard } from '@components/darkness/SiteSkyCard';
import { Card } from '@components/layout/Card';
import { SectionHeading } from '@components/layout/SectionHeading';
import { ShareNightButton } from '@components/sharing/ShareNightButton';
import { NewMoonCard } from '@components/targets/NewMoonCard';
import { SightsCard } from '@components/targets/SightsCard';
import { CautionBadges } from '../CautionBadges';
import { NightChartCard } from '../chart/NightChartCard';
import { FactRow } from '../FactRow';
import { MetricRows } from '../hour/MetricRows';
import { WeatherCard } from '../WeatherCard';
import { WeatherCredit } from '../WeatherCredit';
import { SessionPlanCard } from './SessionPlanCard';

interface NightDetailProps {
  view: SiteView;
  night: Night;
  onOpenHour: (start: string) => void;
}

function ComfortCard({ view, night }: Omit<NightDetailProps, 'onOpenHour'>) {
  const { colors } = useTheme();
  const comfort = describeComfort(night, view.format, view.offsetAt);
  return comfort ? (
    <Card>
      <FactRow
        picture={<Icon icon={Thermometer} size={24} color={colors.sun} />}
        title="What to wear"
        detail={comfort}
      />
    </Card>
  ) : null;
}

function BestHour({ view, night, onOpenHour }: NightDetailProps) {
  const { isPhotographer } = useDetailLevel();
  const ahead = night.cells
    .map(cell => cell.hour)
    .filter(hour => toMs(hour.time) + HOUR_MS > view.now);
  const hour = ahead.find(({ time }) => time === night.bestHour) ?? bestOf(ahead);
  if (!hour || hour.darkness === 'day') {
    return null;
  }
  const time = view.format.time(hour.time, view.offsetAt);
  return (
    <>
      <SectionHeading small title={`${hour.time === night.bestHour ? 'Best hour' : 'At'} ${time}`}>
        <Button
          compact
          variant="plain"
          label="Full breakdown"
          onPress={() => onOpenHour(hour.time)}
          style={styles.button}
        />
      </SectionHeading>
      <CautionBadges cautions={cautionsOf(hour, view.forecast.elevation)} />
      <MetricRows
        metrics={[...skyMetrics(view, hour, isPhotographer), dewMetric(view, hour, isPhotographer)]}
      />
    </>
  );
}

// These two stay as they are when another night is picked.
const NowCard = memo(function NowCardView({ view, onOpenHour }: Omit<NightDetailProps, 'night'>) {
  const { now } = view.forecast;
  return (
    now && (
      <WeatherCard view={view} hour={now} title="Now" onPress={() => onOpenHour(CURRENT_HOUR)} />
    )
  );
});

const SiteCards = memo(function SiteCardsView({ view }: { view: SiteView }) {
  return (
    <>
      <SiteSkyCard site={view.site} />
      <NewMoonCard view={view} />
    </>
  );
});

/** What lies under the grid. Each level of detail adds to it. */
export const NightDetail = memo(function NightDetailView(props: NightDetailProps) {
  const { view, night, onOpenHour } = props;
  const { isObserver, isPhotographer } = useDetailLevel();
  const sky = useNightSky(view, night.date);

  return (
    <>
      <SightsCard view={view} night={night} />
      {isPhotographer && (
        <>
          <NightChartCard view={view} night={night} sky={sky} onPick={onOpenHour} />
          <SessionPlanCard view={view} night={night} sky={sky} />
        </>
      )}
      <ComfortCard view={view} night={night} />
      <NowCard view={view} onOpenHour={onOpenHour} />
      {isObserver && <BestHour {...props} />}
      <SiteCards view={view} />
      <ShareNightButton view={view} night={night} />
      <WeatherCredit />
    </>
  );
});

const styles = StyleSheet.create({ button: { margin: -spacing.md } });
