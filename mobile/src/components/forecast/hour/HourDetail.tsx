import { conditionOf } from '@stargazing/core/estimates';
import { isDark } from '@stargazing/core/scoring';
import { useDetailLevel } from '@hooks/forecast/useDetailLevel';
import { useHasPainted } from '@hooks/common/useHasPainted';
import type { OpenHour } from '@hooks/forecast/useHourDetailScreen';
import { useNightSky } from '@hooks/forecast/useNightSky';
import type { SiteView } from '@utils/forecast/siteView';
import { conditionMetrics, estimateMetrics, imagingMetrics } from '@utils/forecast/metrics';
import { sightsOfHour } from '@utils/forecast/sights';
import { NightChartCard } from '../chart/NightChartCard';
import { LevelPicker } from '../LevelPicker';
import { SessionPlanCard } from '../night/SessionPlanCard';
import { SightsCard } from '../SightsCard';
import { StationCard } from '../station/StationCard';
import { WeatherCard } from '../WeatherCard';
import { WeatherCredit } from '../WeatherCredit';
import { HourSummaryCard } from './HourSummaryCard';
import { MetricCards } from './MetricCards';
import { ModelsCard } from './ModelsCard';
import { ScoreStepsCard } from './ScoreStepsCard';
import { SiteNotesCard } from './SiteNotesCard';
import { SkyLevelsCard } from './SkyLevelsCard';

interface HourDetailProps {
  view: SiteView;
  open: OpenHour;
  onStep: (start: string) => void;
}

/** Each level keeps what the one below shows and adds to it. */
export function HourDetail({ view, open, onStep }: HourDetailProps) {
  const { hour, night } = open;
  const { format } = view;
  const { isObserver, isPhotographer } = useDetailLevel();
  const sky = useNightSky(view, open.date);
  const hasPainted = useHasPainted();
  const station = <StationCard view={view} isCurrentHour={open.isCurrent} />;

  return (
    <>
      <HourSummaryCard view={view} open={open} />
      <LevelPicker />
      {isPhotographer && night && (
        <NightChartCard view={view} night={night} sky={sky} marked={hour.time} onPick={onStep} />
      )}
      {isObserver && <ScoreStepsCard hour={hour} format={format} />}
      {isObserver && hasPainted && (
        <>
          {open.isCurrent && station}
          <SkyLevelsCard hour={hour} format={format} />
          {isPhotographer && <ModelsCard hour={hour} format={format} />}
          <MetricCards
            metrics={[
              ...estimateMetrics(view, hour),
              ...conditionMetrics(view, hour),
              ...(isPhotographer ? imagingMetrics(view, hour) : []),
            ]}
          />
          <SiteNotesCard site={view.site} />
        </>
      )}
      {(hasPainted || !isObserver) && (
        <>
          {isPhotographer && night && <SessionPlanCard view={view} night={night} sky={sky} />}
          {isDark(hour) && (
            <SightsCard
              isHidden={conditionOf({ ...hour, weatherCode: null }) === 'overcast'}
              sights={sightsOfHour(view, hour, sky)}
              sky={sky}
            />
          )}
          <WeatherCard view={view} hour={hour} title="Weather" />
          {!(isObserver && open.isCurrent) && station}
          <WeatherCredit />
        </>
      )}
    </>
  );
}
