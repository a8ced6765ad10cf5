import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radii, touch, useTheme } from '@theme';
import { Icon } from '@components/content/Icon';
import { Touchable, type TouchableProps } from './Touchable';

const fills = { plain: 'transparent', secondary: 'muted', primary: 'button' } as const;

export interface IconButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  icon: LucideIcon;
  /** What a screen reader says. */
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof fills;
  color?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  busy = false,
  style,
  ...props
}: IconButtonProps) {
  const { colors } = useTheme();
  const ink = color ?? colors.textStrong;
  return (
    <Touchable
      aria-label={label}
      busy={busy}
      onPress={() => void onPress()}
      {...props}
      style={[styles.button, { backgroundColor: colors[fills[variant]] }, style]}>
      {busy ? (
        <ActivityIndicator aria-hidden size="small" color={ink} />
      ) : (
        <Icon icon={icon} size={22} color={ink} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: touch.target,
    height: touch.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
