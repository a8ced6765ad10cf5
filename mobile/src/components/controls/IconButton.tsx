import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { makeStyles, radii, touch, useTheme } from '@theme';
import { Icon } from '@components/content/Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  icon: LucideIcon;
  /** What a screen reader says. */
  label: string;
  onPress: () => unknown;
  variant?: 'plain' | 'secondary' | 'primary';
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
  const styles = useStyles();
  const { colors } = useTheme();
  const ink = color ?? colors.textStrong;
  return (
    <Touchable
      aria-label={label}
      busy={busy}
      onPress={() => void onPress()}
      {...props}
      style={[styles.button, variant !== 'plain' && styles[variant], style]}>
      {busy ? (
        <ActivityIndicator aria-hidden size="small" color={ink} />
      ) : (
        <Icon icon={icon} size={22} color={ink} />
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    width: touch.target,
    height: touch.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  secondary: { backgroundColor: colors.muted },
  primary: { backgroundColor: colors.button },
}));
