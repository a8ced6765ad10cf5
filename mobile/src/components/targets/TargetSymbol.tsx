import type { MoonLook } from '@stargazing/core/sky';
import type { Sight } from '@stargazing/core/targets';
import { circlePath, LineDrawing } from '@components/content/LineDrawing';
import { MoonDisc } from '@components/forecast/MoonDisc';
import { useTheme } from '@theme';

const SIZE = 24;

const dots = (...points: [x: number, y: number][]) =>
  points.map(([x, y]) => circlePath(x, y, 0.6)).join('');

const NEBULA = `M11 3c4-1 5 3 8 4s3 6 0 8s-2 6-6 6s-4-3-7-4s-4-6-1-8s2-5 6-6${dots([10, 11], [14, 14])}`;
const SCATTERED = dots([6, 7], [13, 4], [19, 9], [11, 12], [5, 16], [17, 17], [11, 20]);

/** After the symbols of a star atlas. */
const SYMBOLS: Record<Exclude<Sight['kind'], 'moon'>, string> = {
  planet: `${circlePath(12, 12, 6)}M2 16.5L22 7.5`,
  galaxy: `M3 18A10.8 4.6 -33.7 0 1 21 6A10.8 4.6 -33.7 0 1 3 18${dots([12, 12])}`,
  emission: NEBULA,
  reflection: NEBULA,
  dark: NEBULA,
  remnant: NEBULA,
  planetary: `${circlePath(12, 12, 5)}M12 2v5M12 17v5M2 12h5M17 12h5`,
  globular: `${circlePath(12, 12, 8.5)}M12 3.5v17M3.5 12h17`,
  open: SCATTERED,
  stars: SCATTERED,
  pattern: `M4 18L9 9l6 5l5-9${circlePath(4, 18, 1.1)}${circlePath(9, 9, 1.1)}${circlePath(15, 14, 1.1)}${circlePath(20, 5, 1.1)}`,
  'milky-way': `M2 16C7 14 11 8 16 2M8 22C12 15 17 10 22 8${dots([7, 17], [12, 12], [17, 7])}`,
  shower: `M13 3L6 10M21 4L10 15M21 12l-6 6${dots([4.5, 11.5], [8.5, 16.5], [13.5, 19.5])}`,
  eclipse: `${circlePath(12, 12, 8.5)}M9 4a9 9 0 0 0 11 11`,
};

export function TargetSymbol({ kind, moon }: { kind: Sight['kind']; moon: MoonLook }) {
  const { colors, chartColors } = useTheme();
  if (kind === 'moon') {
    return <MoonDisc moon={moon} size={SIZE} />;
  }
  const isNearby = kind === 'planet' || kind === 'shower' || kind === 'eclipse';
  const color = isNearby ? chartColors.sun : colors.accentText;
  return <LineDrawing path={SYMBOLS[kind]} size={SIZE} color={color} strokeWidth={1.5} />;
}
