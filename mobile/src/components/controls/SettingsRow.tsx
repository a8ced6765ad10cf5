import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing, touch, useTheme } from '@theme';
import { Icon } from '@components/content/Icon';
import { Text } from '@components/content/Text';
import { Box } from '@components/primitives/Box';
import { Touchable, type TouchableProps } from './Touchable';

export interface SettingsRowProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  description?: string;
  icon?: LucideIcon;
  value?: string;
  /** A badge or a control, at the right. */
  children?: ReactNode;
  onPress?: () => unknown;
  /** The mark at the end of a row that can be pressed: a chevron, unless given. */
  endIcon?: LucideIcon | null;
  danger?: boolean;
}

export function SettingsRow({
  label,
  description,
  icon,
  value,
  children,
  onPress,
  endIcon = ChevronRight,
  danger = false,
  ...props
}: SettingsRowProps) {
  const { colors } = useTheme();
  // A control moves under its label when both do not fit on a line. Large text needs more of it.
  const needsRoom = useWindowDimensions().fontScale > 1.2 && !onPress;
  const content = (
    <>
      {icon && <Icon icon={icon} color={danger ? colors.poor : colors.accentText} />}
      <Box style={[styles.words, needsRoom && styles.wideWords]}>
        <Text variant="large" tone={danger ? 'poor' : 'strong'}>
          {label}
        </Text>
        {description ? (
          <Text variant="caption" tone="faint">
            {description}
          </Text>
        ) : null}
      </Box>
      {value ? (
        <Text tone="faint" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {children ? <Box style={styles.control}>{children}</Box> : null}
    </>
  );
  if (!onPress) {
    return <Box style={[styles.row, styles.wrapping]}>{content}</Box>;
  }
  return (
    <Touchable {...props} onPress={() => void onPress()} style={styles.row}>
      {content}
      {endIcon && <Icon icon={endIcon} size={18} color={colors.textFaint} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: touch.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  words: { flex: 1, minWidth: touch.target, gap: 2, paddingVertical: 6 },
  control: { marginLeft: 'auto' },
  wrapping: { flexWrap: 'wrap' },
  wideWords: { minWidth: '50%' },
  value: { maxWidth: '45%' },
});
