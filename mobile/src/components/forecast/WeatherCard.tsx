import {
  CONDITION_WORDS,
  conditionOf,
  feelsLike,
  isReportedFalling,
  precipitationKindOf,
} from '@stargazing/core/estimates';
import { describeBlockHour, type AgedHour } from '@stargazing/core/forecast';
import { capitalised } from '@stargazing/core/format';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { StyleSheet } from 'react-native';
import type { SiteView } from '@utils/forecast/siteView';
import { spacing, useTheme } from '@theme';
import { Badge } from '@components/content/Badge';
import { Card } from '@components/layout/Card';
import { Icon } from '@components/content/Icon';
import { MetricBlock } from '@components/content/MetricBlock';
import { Text } from '@components/content/Text';
import { Box } from '@components/primitives/Box';
import { ConditionIcon } from './ConditionIcon';

interface WeatherCardProps {
  view: SiteView;
  hour: AgedHour;
  title: string;
  onPress?: () => void;
}

/** One hour's everyday weather. */
export function WeatherCard({ view, hour, title, onPress }: WeatherCardProps) {
  const { format, offsetAt, now } = view;
  const { colors } = useTheme();
  const condition = conditionOf(hour);
  const felt = feelsLike(hour);
  const summary = [
    condition && CONDITION_WORDS[condition],
    felt !== null && `feels like ${format.temp(felt)}`,
  ];
  return (
    <Card testID="weather-card" onPress={onPress}>
      <Box style={styles.lead}>
        <ConditionIcon condition={condition} isDay={hour.darkness === 'day'} size={36} />
        <Box style={styles.words}>
          <Text variant="heading" tone="strong">
            {title}
          </Text>
          <Text tone="soft">{capitalised(summary.filter(Boolean).join(', ')) || 'No data'}</Text>
        </Box>
        <Text variant="title" tone="strong">
          {format.temp(hour.temp)}
        </Text>
        {onPress && <Icon icon={ChevronRight} size={18} color={colors.textFaint} />}
      </Box>
      <Box style={styles.metrics}>
        <MetricBlock label="Wind" value={format.wind(hour.windSpeed)} style={styles.wind} />
        <MetricBlock label="Humidity" value={format.percent(hour.humidity)} />
        <MetricBlock
          label={capitalised(precipitationKindOf(hour))}
          value={isReportedFalling(hour) ? 'Nearby' : format.percent(hour.precipProb)}
        />
      </Box>
      {hour.average && (
        <Text variant="caption" tone="faint">
          {describeBlockHour(format, offsetAt, undefined, hour, now)}
        </Text>
      )}
      {onPress && hour.blend && (
        <Badge status="info" icon={RadioTower} label="Checked by a station" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  lead: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1 },
  metrics: { flexDirection: 'row', gap: spacing.sm },
  wind: { flex: 1.25 },
});
