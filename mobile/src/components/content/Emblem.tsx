import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Box } from '@components/primitives/Box';
import { radii, useTheme, type Status } from '@theme';
import { Icon } from './Icon';

interface EmblemProps {
  icon: LucideIcon;
  status?: Status;
  size?: number;
}

/** An icon on a tinted disc. */
export function Emblem({ icon, status = 'accent', size = 56 }: EmblemProps) {
  const { statusColors, statusTint } = useTheme();
  return (
    <Box style={[styles.disc, { width: size, height: size, backgroundColor: statusTint(status) }]}>
      <Icon icon={icon} size={size / 2} color={statusColors[status]} />
    </Box>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
