import type { MoonLook } from '@stargazing/core/sky';
import type { Sight } from '@stargazing/core/targets';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet } from 'react-native';
import { Icon } from '@components/content/Icon';
import { Text } from '@components/content/Text';
import { Box } from '@components/primitives/Box';
import { spacing, useTheme } from '@theme';
import { TargetSymbol } from './TargetSymbol';

interface SightRowProps {
  sight: Sight;
  moon: MoonLook;
  /** Only a starred target has one. */
  bestNight?: string;
}

export function SightRow({
  sight: { kind, title, figure, detail, note },
  moon,
  bestNight,
}: SightRowProps) {
  const { colors } = useTheme();
  return (
    <Box accessible testID="sight" style={styles.row}>
      <TargetSymbol kind={kind} moon={moon} />
      <Box style={styles.words}>
        <Box style={styles.heading}>
          <Text variant="bodyStrong" tone="strong" style={styles.title}>
            {title}
          </Text>
          {figure ? (
            <Text variant="figure" tone="strong">
              {figure}
            </Text>
          ) : null}
        </Box>
        <Text tone="soft">{detail}</Text>
        {note ? (
          <Text variant="caption" tone="faint">
            {note}
          </Text>
        ) : null}
        {bestNight ? (
          <Box style={styles.starred}>
            <Icon icon={Star} size={12} color={colors.fair} />
            <Text variant="captionStrong" tone="fair" style={styles.title}>
              {bestNight}
            </Text>
          </Box>
        ) : null}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  words: { flex: 1 },
  heading: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
  starred: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: 2 },
});
