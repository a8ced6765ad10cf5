import type { Night } from '@stargazing/core/schemas';
import { bestOf } from '@stargazing/core/scoring';
import { HOUR_MS, toMs } from '@stargazing/core/time';
import { memo } from 'react';
import { useDetailLevel } from '@hooks/forecast/useDetailLevel';
import { useNightSky } from '@hooks/forecast/useNightSky';
import type { SiteView } from '@utils/forecast/siteView';
import { estimateMetrics } from '@utils/forecast/metrics';
import { sightsOfNight } from '@utils/forecast/sights';
import { Button } from '@components/controls/Button';
import { SectionHeading } from '@components/layout/SectionHeading';
import { NightChartCard } from '../chart/NightChartCard';
import { ModelsCard } from '../hour/ModelsCard';
import { MetricCards } from '../hour/MetricCards';
import { SkyLevelsCard } from '../hour/SkyLevelsCard';
import { LevelPicker } from '../LevelPicker';
import { SightsCard } from '../SightsCard';
import { LightSeasonCard } from './LightSeasonCard';
import { SessionPlanCard } from './SessionPlanCard';

interface NightDetailProps {
  view: SiteView;
  night: Night;
  onOpenHour: (start: string) => void;
}

/** What each level of detail adds under the grid. */
export const NightDetail = memo(function NightDetailView(props: NightDetailProps) {
  const { view, night, onOpenHour } = props;
  const { format, offsetAt, tonight } = view;
  const { isObserver, isPhotographer } = useDetailLevel();
  const sky = useNightSky(view, night.date);
  const hours = night.cells
    .map(cell => cell.hour)
    .filter(hour => toMs(hour.time) + HOUR_MS > view.now);
  const sample = hours.find(hour => hour.time === night.bestHour) ?? bestOf(hours);

  return (
    <>
      <SectionHeading title={`${format.nightName(night.date, tonight)} in detail`} />
      <LevelPicker />
      {night.reason.cause === 'daylight' && <LightSeasonCard view={view} from={sky.span.end} />}
      {isPhotographer && (
        <>
          <NightChartCard view={view} night={night} sky={sky} onPick={onOpenHour} />
          <SessionPlanCard view={view} night={night} sky={sky} />
        </>
      )}
      {isObserver && sample && sample.darkness !== 'day' && (
        <>
          <SectionHeading
            small
            title={`${sample.time === night.bestHour ? 'Best hour' : 'At'} ${format.time(sample.time, offsetAt)}`}>
            <Button
              compact
              variant="plain"
              label="Full breakdown"
              onPress={() => onOpenHour(sample.time)}
            />
          </SectionHeading>
          <SkyLevelsCard hour={sample} format={format} />
          {isPhotographer && <ModelsCard hour={sample} format={format} />}
          <MetricCards metrics={estimateMetrics(view, sample)} />
        </>
      )}
      {sky.stages.civil && (
        <SightsCard
          isHidden={night.verdict === 'no' && ['cloud', 'rain'].includes(night.reason.cause)}
          sights={sightsOfNight(view, night, sky)}
          sky={sky}
        />
      )}
    </>
  );
});
