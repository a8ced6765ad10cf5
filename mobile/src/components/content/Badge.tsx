import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Box } from '@components/primitives/Box';
import { radii, spacing, useTheme, type Status } from '@theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  status?: Status;
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, status = 'neutral', icon, style }: BadgeProps) {
  const { statusColors, statusTint } = useTheme();
  return (
    <Box style={[styles.badge, { backgroundColor: statusTint(status) }, style]}>
      {icon && <Icon icon={icon} size={13} color={statusColors[status]} />}
      <Text variant="captionStrong" tone={status} style={styles.label}>
        {label}
      </Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
