import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { Box } from '@components/primitives/Box';
import { useTheme } from '@theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: string;
}

/** An ornament: screen readers skip it, so its meaning must also be given in words. */
export const Icon = memo(function IconView({ icon: Glyph, size = 20, color }: IconProps) {
  const { colors } = useTheme();
  return (
    <Box aria-hidden>
      <Glyph size={size} color={color ?? colors.textSoft} />
    </Box>
  );
});
