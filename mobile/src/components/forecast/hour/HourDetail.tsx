import { isDark } from '@stargazing/core/scoring';
import Camera from 'lucide-react-native/icons/camera';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { useDetailLevel } from '@hooks/forecast/useDetailLevel';
import type { OpenHour } from '@hooks/forecast/useHourDetailScreen';
import { useNightSky } from '@hooks/forecast/useNightSky';
import { lightMetrics, skyMetrics, weatherMetrics } from '@utils/forecast/metrics';
import type { SiteView } from '@utils/forecast/siteView';
import { HourSightsCard } from '@components/targets/SightsCard';
import { NightChartCard } from '../chart/NightChartCard';
import { LevelPicker } from '../LevelPicker';
import { SessionPlanCard } from '../night/SessionPlanCard';
import { StationCard } from '../station/StationCard';
import { SummitCard } from '../summit/SummitCard';
import { WeatherCard } from '../WeatherCard';
import { WeatherCredit } from '../WeatherCredit';
import { CloudCard } from './CloudCard';
import { FoldedCard } from './FoldedCard';
import { HorizonNoteCard } from './HorizonNoteCard';
import { HourSummaryCard } from './HourSummaryCard';
import { MetricRows } from './MetricRows';
import { ScoreStepsCard } from './ScoreStepsCard';

interface HourDetailProps {
  view: SiteView;
  open: OpenHour;
  onStep: (start: string) => void;
}

/** The station speaks of now, so for any other hour it takes one line. */
function StationLine({ view }: { view: SiteView }) {
  const { format, forecast } = view;
  const { station } = forecast;
  const line = station
    ? `${station.name}, ${format.distance(station.distanceKm)} away, now: cloud ${format.percent(station.cloudCover)}, ${format.temp(station.temp)}`
    : 'No station reports right now';
  return (
    <FoldedCard testID="station-line" icon={RadioTower} line={line}>
      <StationCard view={view} isCurrentHour={false} />
    </FoldedCard>
  );
}

function AnswerAndFigures({ view, open }: HourDetailProps) {
  const { hour } = open;
  const { isObserver, isPhotographer } = useDetailLevel();
  return (
    <>
      <HourSummaryCard view={view} open={open} />
      <SummitCard view={view} hour={hour} />
      <LevelPicker />
      {isObserver && <ScoreStepsCard view={view} hour={hour} />}
      {open.isCurrent && <StationCard view={view} isCurrentHour />}
      {isObserver ? (
        <>
          <CloudCard hour={hour} format={view.format} byModel={isPhotographer} />
          <MetricRows
            title="Sky"
            metrics={[...skyMetrics(view, hour, isPhotographer), ...lightMetrics(view, hour)]}
          />
          <MetricRows title="Weather" metrics={weatherMetrics(view, hour, isPhotographer)} />
        </>
      ) : (
        <WeatherCard view={view} hour={hour} title="Weather" />
      )}
      {!open.isCurrent && <StationLine view={view} />}
    </>
  );
}

function PlansAndSights({ view, open, onStep }: HourDetailProps) {
  const { hour, night } = open;
  const { isObserver, isPhotographer } = useDetailLevel();
  const sky = useNightSky(view, open.date);
  const sights = isDark(hour) && <HourSightsCard view={view} hour={hour} />;
  // In the current hour the station's card takes its room.
  const chart = night && (
    <NightChartCard view={view} night={night} sky={sky} marked={hour.time} onPick={onStep} />
  );

  return (
    <>
      {isPhotographer && night ? (
        <>
          {!open.isCurrent && chart}
          <FoldedCard
            testID="night-plan"
            icon={Camera}
            line={open.isCurrent ? 'Chart, session plan and sights' : 'Session plan and sights'}>
            {open.isCurrent && chart}
            <SessionPlanCard view={view} night={night} sky={sky} />
            {sights}
          </FoldedCard>
        </>
      ) : (
        sights
      )}
      {isObserver && view.site.horizonNote ? (
        <HorizonNoteCard note={view.site.horizonNote} />
      ) : null}
    </>
  );
}

/** Each level keeps what the one below shows and adds to it. */
export function HourDetail(props: HourDetailProps) {
  return (
    <>
      <AnswerAndFigures {...props} />
      <PlansAndSights {...props} />
      <WeatherCredit />
    </>
  );
}
