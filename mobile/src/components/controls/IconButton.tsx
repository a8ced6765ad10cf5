import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, touch } from '@theme';
import { Icon } from '@components/content/Icon';
import { Touchable, type TouchableProps } from './Touchable';

const fills = { plain: colors.transparent, secondary: colors.muted, primary: colors.button };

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
  color = colors.textStrong,
  busy = false,
  style,
  ...props
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      busy={busy}
      onPress={() => void onPress()}
      {...props}
      style={[styles.button, { backgroundColor: fills[variant] }, style]}>
      {busy ? (
        <ActivityIndicator aria-hidden size="small" color={color} />
      ) : (
        <Icon icon={icon} size={22} color={color} />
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
