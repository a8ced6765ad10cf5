import {
  describeLayers,
  describePresentWeather,
  describeWhereabouts,
} from '@stargazing/core/stations';
import { useDetailLevel } from '@hooks/forecast/useDetailLevel';
import type { SiteView } from '@utils/forecast/siteView';
import { makeStyles, radii, spacing } from '@theme';
import { Card } from '@components/layout/Card';
import { Text } from '@components/content/Text';
import { Box } from '@components/primitives/Box';
import { CardTitle } from '../Explainer';
import { BlendNote } from './BlendNote';
import { StationReadings } from './StationReadings';
import { TrackRecordSection } from './TrackRecordSection';

interface StationCardProps {
  view: SiteView;
  isCurrentHour: boolean;
}

export function StationCard({ view, isCurrentHour }: StationCardProps) {
  const styles = useStyles();
  const { forecast, format, now } = view;
  const { station } = forecast;
  const { isObserver, isPhotographer } = useDetailLevel();
  if (!station) {
    return (
      <Card testID="station">
        <CardTitle title="Nearest station" term="station" />
        <Text tone="soft">
          No station reports right now, so this forecast is the models' alone.
        </Text>
      </Card>
    );
  }
  const sky = [describeLayers(station, format), describePresentWeather(station)];

  return (
    <Card testID="station" style={styles.card}>
      <CardTitle
        title={isCurrentHour ? 'Nearest station' : 'Nearest station, now'}
        term="station"
      />
      <Box accessible style={styles.identity}>
        <Text variant="bodyStrong" tone="strong">
          {station.name}
        </Text>
        <Text variant="caption" tone="faint">
          {describeWhereabouts(station, forecast.elevation, format)}
        </Text>
        <Text variant="caption" tone="faint">
          Reported {format.age(station.observedAt, now)}
        </Text>
      </Box>
      <Text>{sky.filter(Boolean).join('. ')}.</Text>
      {isObserver && <StationReadings station={station} format={format} />}
      <BlendNote view={view} station={station} isCurrentHour={isCurrentHour} />
      {isPhotographer && (
        <Box style={styles.raw}>
          <Text selectable variant="caption" tone="soft">
            {station.raw}
          </Text>
        </Box>
      )}
      {station.blendStatus !== 'too-far' && <TrackRecordSection site={view.site} />}
      <Text variant="caption" tone="faint">
        Station data: NOAA Aviation Weather Center
      </Text>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { paddingVertical: spacing.md, gap: spacing.sm },
  identity: { gap: 2 },
  raw: { padding: spacing.sm, borderRadius: radii.control, backgroundColor: colors.page },
}));
