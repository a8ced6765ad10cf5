import { StyleSheet, View } from 'react-native';
import { Badge } from '@components/content/Badge';
import { Text } from '@components/content/Text';
import { radii, spacing, touch, useTheme, type Status } from '@theme';
import { scoreStatus } from '@utils/scoreStatus';

interface WindowSummaryProps {
  title: string;
  details: string[];
  peakScore: number;
  /** For a window that is over, dropped or never announced. */
  muted?: boolean;
  badge: { label: string; status: Status } | null;
}

/** A window of good hours, led by its peak score. */
export function WindowSummary({ title, details, peakScore, muted, badge }: WindowSummaryProps) {
  const { colors, statusColors } = useTheme();
  const tone = muted ? 'soft' : 'onStatus';
  return (
    <View style={styles.row}>
      <View
        style={[
          styles.peak,
          { backgroundColor: muted ? colors.muted : statusColors[scoreStatus(peakScore)] },
        ]}>
        <Text variant="micro" tone={tone}>
          Peak
        </Text>
        <Text variant="metric" tone={tone}>
          {peakScore}
        </Text>
      </View>
      <View style={styles.words}>
        <Text variant="heading" tone="strong">
          {title}
        </Text>
        {details.filter(Boolean).map(detail => (
          <Text key={detail} tone="soft">
            {detail}
          </Text>
        ))}
        {badge && <Badge {...badge} style={styles.badge} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  peak: {
    minWidth: touch.button + spacing.xs,
    alignItems: 'center',
    padding: spacing.xs,
    paddingTop: 6,
    borderRadius: radii.control,
  },
  words: { flex: 1, gap: 2 },
  badge: { marginTop: spacing.xs },
});
