import { memo } from 'react';
import { Box } from '@components/primitives/Box';
import { Path, Svg } from '@components/primitives/Svg';

export const circlePath = (x: number, y: number, radius: number) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;

interface LineDrawingProps {
  /** In a square of 24 units. */
  path: string;
  size: number;
  color: string;
  strokeWidth: number;
}

/** An ornament of one path, for pictures that a screen shows by the dozen. */
export const LineDrawing = memo(function LineDrawingView(props: LineDrawingProps) {
  const { path, size, color, strokeWidth } = props;
  return (
    <Box aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={path}
          fill="none"
          stroke={color}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </Box>
  );
});
