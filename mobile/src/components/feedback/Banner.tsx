import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '@hooks/common/useAnnouncement';
import { makeStyles, radii, spacing, tint, touch, useTheme } from '@theme';
import { Button } from '@components/controls/Button';
import { Icon } from '@components/content/Icon';
import { Text } from '@components/content/Text';
import { Box } from '@components/primitives/Box';

const kinds = {
  info: { status: 'info', icon: Info },
  success: { status: 'good', icon: CircleCheck },
  warning: { status: 'fair', icon: TriangleAlert },
  error: { status: 'poor', icon: CircleAlert },
} as const;

export interface Action {
  label: string;
  onPress: () => unknown;
  busy?: boolean;
}

interface BannerProps {
  kind?: keyof typeof kinds;
  title?: string;
  message?: string;
  icon?: LucideIcon;
  action?: Action;
  /** The title runs into the message, for a screen that has no room to spare. */
  dense?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Banner(props: BannerProps) {
  const { kind = 'info', title, message, icon, action, dense = false, style } = props;
  const styles = useStyles();
  const { statusColors, statusTint } = useTheme();
  const { status, icon: usualIcon } = kinds[kind];
  const colour = statusColors[status];
  useAnnouncement(kind === 'info' ? null : [title, message].filter(Boolean).join('. '));
  const heading = title ? (
    <Text variant={dense ? 'captionStrong' : 'bodyStrong'} tone={status}>
      {title}
    </Text>
  ) : null;
  return (
    <Box style={[styles.backing, style]}>
      <Box
        role={kind === 'error' ? 'alert' : 'status'}
        aria-live={kind === 'error' ? 'assertive' : 'polite'}
        style={[
          styles.banner,
          dense && styles.dense,
          { backgroundColor: statusTint(status), borderColor: tint(colour, 0.3) },
        ]}>
        <Icon icon={icon ?? usualIcon} size={18} color={colour} />
        {dense ? (
          <Text variant="caption" style={styles.words}>
            {heading}
            {heading && '  '}
            {message}
          </Text>
        ) : (
          <Box style={styles.words}>
            {heading}
            {message ? <Text>{message}</Text> : null}
          </Box>
        )}
        {action && <Button variant="plain" compact {...action} style={styles.action} />}
      </Box>
    </Box>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  backing: { backgroundColor: colors.scrim, borderRadius: radii.control },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  dense: { minHeight: touch.target, gap: spacing.sm, paddingVertical: spacing.xs },
  words: { flex: 1 },
  action: { margin: -spacing.md, marginLeft: -spacing.sm, maxWidth: '45%' },
}));
