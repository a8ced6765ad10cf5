import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Box } from '@components/primitives/Box';
import { spacing, useTheme } from '@theme';
import { Icon } from './Icon';
import { Text, type Tone } from './Text';

interface MetricBlockProps {
  label: string;
  value: string;
  note?: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** A 24 pt value, for a card that holds this metric alone. */
  large?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A label over a value, for use on a card. In a row, blocks share the width equally. */
export function MetricBlock({
  label,
  value,
  note,
  tone = 'strong',
  icon,
  large = false,
  style,
}: MetricBlockProps) {
  const { colors } = useTheme();
  return (
    <Box accessible style={[large ? styles.large : styles.inline, style]}>
      <Box style={styles.heading}>
        {icon && <Icon icon={icon} size={14} color={colors.textFaint} />}
        <Text variant={large ? 'label' : 'caption'} tone="faint" style={styles.label}>
          {label}
        </Text>
      </Box>
      <Text variant={large ? 'value' : 'metric'} tone={tone}>
        {value}
      </Text>
      {note ? (
        <Text variant="caption" tone="faint">
          {note}
        </Text>
      ) : null}
    </Box>
  );
}

const styles = StyleSheet.create({
  inline: { flex: 1, gap: 2 },
  large: { gap: 6 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
