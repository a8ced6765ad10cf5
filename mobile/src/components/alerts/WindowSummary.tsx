import { StyleSheet } from 'react-native';
import { Badge } from '@components/content/Badge';
import { Text } from '@components/content/Text';
import { Box } from '@components/primitives/Box';
import { radii, spacing, touch, useTheme, type Status } from '@theme';
import { scoreStatus } from '@utils/scoreStatus';

interface WindowSummaryProps {
  title: string;
  /** One line, which breaks only between its parts. */
  when: string[];
  details: string[];
  peakScore: number;
  /** For a window that is over, dropped or never announced. */
  muted?: boolean;
  badges: ({ label: string; status: Status } | null)[];
}

/** A window of good hours, led by its peak score. */
export function WindowSummary({
  title,
  when,
  details,
  peakScore,
  muted,
  badges,
}: WindowSummaryProps) {
  const { colors, scoreColors } = useTheme();
  const { fill, ink } = muted
    ? { fill: colors.muted, ink: colors.textSoft }
    : scoreColors[scoreStatus(peakScore)];
  return (
    <Box style={styles.row}>
      <Box style={[styles.peak, { backgroundColor: fill }]}>
        <Text variant="micro" style={{ color: ink }}>
          Peak
        </Text>
        <Text variant="metric" style={{ color: ink }}>
          {peakScore}
        </Text>
      </Box>
      <Box style={styles.words}>
        <Text variant="heading" tone="strong">
          {title}
        </Text>
        <Box style={styles.when}>
          {when.map(part => (
            <Text key={part}>{part}</Text>
          ))}
        </Box>
        {details.filter(Boolean).map(detail => (
          <Text key={detail} tone="soft">
            {detail}
          </Text>
        ))}
        <Box style={styles.badges}>
          {badges.map(
            badge => badge && <Badge key={badge.label} {...badge} style={styles.badge} />
          )}
        </Box>
      </Box>
    </Box>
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
  when: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  badge: { marginTop: spacing.xs },
});
