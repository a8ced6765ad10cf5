import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { makeThemed, radii, spacing, touch } from '@theme';
import { Icon } from '@components/content/Icon';
import { Text } from '@components/content/Text';
import { Touchable, type TouchableProps } from './Touchable';

const useLooks = makeThemed(({ colors, statusTint }) => ({
  primary: { fill: colors.button, ink: colors.textStrong },
  secondary: { fill: colors.muted, ink: colors.textStrong },
  danger: { fill: statusTint('poor'), ink: colors.poor },
  plain: { fill: colors.transparent, ink: colors.link },
}));

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => unknown;
  variant?: keyof ReturnType<typeof useLooks>;
  icon?: LucideIcon;
  compact?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy = false,
  compact = false,
  style,
  ...props
}: ButtonProps) {
  const { fill, ink } = useLooks()[variant];
  return (
    <Touchable
      aria-label={label}
      busy={busy}
      onPress={() => void onPress()}
      {...props}
      style={[styles.button, compact && styles.compact, { backgroundColor: fill }, style]}>
      {busy && <ActivityIndicator aria-hidden size="small" color={ink} />}
      {icon && !busy && <Icon icon={icon} size={18} color={ink} />}
      <Text
        variant={compact ? 'bodyStrong' : 'heading'}
        align="center"
        style={[styles.label, { color: ink }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: touch.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: touch.target, minWidth: touch.target, paddingHorizontal: spacing.md },
  // With no least width, a browser breaks a word that is wider than the button, as a phone does.
  label: { flexShrink: 1, minWidth: 0 },
});
