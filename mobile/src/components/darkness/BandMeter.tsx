import { SKY_BANDS, type SkyBand } from '@stargazing/core/darkness';
import { Circle, Svg } from '@components/primitives/Svg';
import { useTheme } from '@theme';

const SIDE = 28;
const GLOW_PER_BAND = 0.12;

/** From the brightest star to the faintest, as x, y and radius. */
const STARS = [
  [17, 9, 1.5],
  [9, 16, 1.2],
  [19, 19, 1.1],
  [10, 8, 0.9],
  [14, 22.5, 0.9],
  [23, 13, 0.8],
  [14, 14, 0.7],
  [5, 12, 0.7],
  [8, 21, 0.6],
  [14, 4.5, 0.6],
  [21.5, 7.5, 0.6],
  [18.5, 14.5, 0.5],
] as const;
const STARS_BY_BAND = [1, 2, 4, 7, 12];

/** A patch of sky: aglow with one star in a city, black and full of them in the dark. */
export function BandMeter({ band }: { band: SkyBand | null }) {
  const { colors } = useTheme();
  const rank = band ? SKY_BANDS.indexOf(band) : -1;
  const disc = { cx: SIDE / 2, cy: SIDE / 2, r: SIDE / 2 - 0.5 };
  const glow = band ? (SKY_BANDS.length - 1 - rank) * GLOW_PER_BAND : 0;
  return (
    <Svg aria-hidden width={SIDE} height={SIDE}>
      <Circle {...disc} fill={colors.page} stroke={colors.control} />
      <Circle {...disc} fill={colors.sun} fillOpacity={glow} />
      {STARS.slice(0, STARS_BY_BAND[rank] ?? 0).map(([x, y, radius], at) => (
        <Circle key={at} cx={x} cy={y} r={radius} fill={colors.textStrong} />
      ))}
    </Svg>
  );
}
