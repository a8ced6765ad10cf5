import type { MoonLook } from '@stargazing/core/sky';
import { Box } from '@components/primitives/Box';
import { Circle, Path, Svg } from '@components/primitives/Svg';
import { useTheme } from '@theme';

const RADIUS = 10;

/** The lit limb is half a circle, and the terminator half an ellipse that bulges past half moon. */
function litShape({ illumination, litSide }: MoonLook): string {
  const terminatorRadius = Math.abs(illumination / 50 - 1) * RADIUS;
  const limbSweep = litSide === 'right' ? 1 : 0;
  const terminatorSweep = illumination > 50 ? limbSweep : 1 - limbSweep;
  return `M0 ${-RADIUS}A${RADIUS} ${RADIUS} 0 0 ${limbSweep} 0 ${RADIUS}A${terminatorRadius} ${RADIUS} 0 0 ${terminatorSweep} 0 ${-RADIUS}Z`;
}

export function MoonDisc({ moon, size }: { moon: MoonLook; size: number }) {
  const { colors, chartColors } = useTheme();
  return (
    <Box aria-hidden testID={`moon-lit-${moon.litSide}`}>
      <Svg width={size} height={size} viewBox="-10.5 -10.5 21 21">
        <Circle
          r={RADIUS}
          fill={chartColors.moonShadow}
          stroke={colors.control}
          strokeWidth={0.4}
        />
        <Path d={litShape(moon)} fill={chartColors.moon} />
      </Svg>
    </Box>
  );
}
