import CloudOff from 'lucide-react-native/icons/cloud-off';
import Cloudy from 'lucide-react-native/icons/cloudy';
import Moon from 'lucide-react-native/icons/moon';
import Sunset from 'lucide-react-native/icons/sunset';
import { StyleSheet } from 'react-native';
import { describeObstacle, describeWatchOuts } from '@stargazing/core/alerts';
import type { RulePreview, RuleSettings } from '@stargazing/core/alerts';
import type { Location } from '@stargazing/core/schemas';
import { offsetLookup } from '@stargazing/core/time';
import { Card } from '@components/layout/Card';
import { Icon } from '@components/content/Icon';
import { Text } from '@components/content/Text';
import { Box } from '@components/primitives/Box';
import { useFormatter } from '@hooks/settings/useFormatter';
import { useNow } from '@hooks/common/useNow';
import { makeThemed, spacing } from '@theme';
import { WindowSummary } from './WindowSummary';
import { fateOf, MOON_IGNORED, nightOf, timesOf } from './windowWords';

export const useObstacleLooks = makeThemed(({ colors }) => ({
  darkness: { icon: Sunset, color: colors.fair },
  moon: { icon: Moon, color: colors.fair },
  weather: { icon: Cloudy, color: colors.textFaint },
  'no-forecast': { icon: CloudOff, color: colors.textFaint },
}));

interface RulePreviewCardProps {
  site: Location;
  preview: RulePreview & { settings: RuleSettings };
}

export function RulePreviewCard({ site, preview }: RulePreviewCardProps) {
  const obstacleLooks = useObstacleLooks();
  const format = useFormatter();
  const now = useNow();
  const { catches, obstacle, settings } = preview;
  const words = obstacle && describeObstacle(obstacle, settings, format);
  return (
    <Card aria-live="polite" style={styles.card}>
      {catches.map(caught => (
        <WindowSummary
          key={caught.night}
          title={nightOf(caught, site, format, now)}
          when={[timesOf(caught, site.utcOffsets, format)]}
          details={[
            describeWatchOuts(caught, offsetLookup(site.utcOffsets), format),
            caught.ignoresMoon ? MOON_IGNORED : '',
          ]}
          peakScore={caught.peakScore}
          muted={caught.fate === 'quiet'}
          badges={[fateOf(caught, format)]}
        />
      ))}
      {obstacle && words && (
        <Box style={styles.obstacle}>
          <Icon {...obstacleLooks[obstacle.cause]} size={22} />
          <Box style={styles.words}>
            <Text variant="heading" tone="strong">
              {words.title}
            </Text>
            <Text tone="soft">{words.message}</Text>
          </Box>
        </Box>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  obstacle: { flexDirection: 'row', gap: spacing.md },
  words: { flex: 1, gap: 2 },
});
