import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import Navigation from 'lucide-react-native/icons/navigation';
import { Platform, StyleSheet, View } from 'react-native';
import { useFormatter } from '@hooks/settings/useFormatter';
import { spacing, touch, useTheme } from '@theme';
import { scoreStatus } from '@utils/scoreStatus';
import { wordRow, type ListState } from '@utils/sites/rowWording';
import type { SiteSummary } from '@utils/sites/summary';
import { Card } from '@components/layout/Card';
import { VerdictBadge } from '../forecast/VerdictBadge';
import { Icon } from '@components/content/Icon';
import { IconButton } from '@components/controls/IconButton';
import { MetricBlock } from '@components/content/MetricBlock';
import { Text } from '@components/content/Text';

interface SiteCardProps {
  summary: SiteSummary;
  list: ListState;
  /** Replaces the coordinates under the name. */
  caption?: string;
  onPress: () => void;
  onLongPress?: () => void;
  onMenu?: () => void;
}

export function SiteCard({ summary, list, caption, onPress, onLongPress, onMenu }: SiteCardProps) {
  const { colors } = useTheme();
  const { site, tonight } = summary;
  const words = wordRow(summary, list, useFormatter());
  // In a browser, voice control needs a button's name to be the text that it shows.
  const spoken = Platform.OS === 'web' ? undefined : words.spoken;
  return (
    <View testID={`site-${site.id}`}>
      <Card aria-label={spoken} onPress={onPress} onLongPress={onLongPress}>
        <View style={[styles.heading, onMenu && styles.besideMenu]}>
          <View style={styles.titles}>
            <View style={styles.name}>
              {site.isCurrent && <Icon icon={Navigation} size={14} color={colors.accentText} />}
              <Text variant="heading" tone="strong" numberOfLines={2} style={styles.shrink}>
                {site.name}
              </Text>
            </View>
            <Text variant="caption" tone="faint">
              {caption ?? words.caption}
            </Text>
          </View>
          {tonight && <VerdictBadge verdict={tonight.verdict} />}
        </View>
        {tonight && (
          <View style={styles.metrics}>
            <MetricBlock
              label="Best score"
              value={words.score}
              tone={scoreStatus(tonight.bestScore)}
              style={styles.metric}
            />
            {words.hour && (
              <MetricBlock label="Best hour" value={words.hour} style={styles.metric} />
            )}
            {words.hour && (
              <View style={styles.window}>
                {words.window && (
                  <MetricBlock label="Best window" value={words.window} style={styles.natural} />
                )}
              </View>
            )}
          </View>
        )}
        <View style={styles.notes}>
          <Text tone="soft">{words.sentence}</Text>
          {words.zone && (
            <Text variant="caption" tone="faint">
              {words.zone}
            </Text>
          )}
          {words.age && (
            <Text variant="captionStrong" tone={words.age.stale ? 'fair' : 'info'}>
              {words.age.text}
            </Text>
          )}
        </View>
      </Card>
      {onMenu && (
        <IconButton
          icon={Ellipsis}
          label={`Options for ${site.name}`}
          color={colors.textFaint}
          onPress={onMenu}
          style={styles.menu}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.sm },
  besideMenu: { marginRight: touch.target - spacing.lg },
  titles: { flex: 1, gap: 2 },
  name: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrink: { flexShrink: 1 },
  menu: { position: 'absolute', top: 7, right: 0 },
  metrics: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  metric: { minWidth: 62 },
  window: { flexGrow: 1, minWidth: 116 },
  natural: { flex: undefined, flexBasis: 'auto' },
  notes: { gap: spacing.xs },
});
