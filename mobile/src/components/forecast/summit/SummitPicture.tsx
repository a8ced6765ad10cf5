import { Circle, Ellipse, Path, Rect, Svg } from '@components/primitives/Svg';
import { radii, useTheme } from '@theme';

const WIDTH = 112;
const HEIGHT = 108;
const PEAK_Y = 44;
const DECK_DEPTH = 16;
const MOUNTAIN = `M4 ${HEIGHT}L38 66l7 5L56 ${PEAK_Y}l15 27 6-4 31 ${HEIGHT - 67}z`;
const PUFF = 'a2.5 2.5 0 0 1 1-4.8a4 3 0 0 1 7-1a4 3 0 0 1 6.5 1a2.5 2.5 0 0 1 1 4.8z';
// In the order in which they fill, so that half cover looks like a broken sky.
const PUFFS_ABOVE = ['14 16', '78 26', '48 14', '26 30', '88 12'];
const BILLOWS = 7;
const BILLOW_ORDER = [1, 5, 3, 0, 6, 2, 4];

interface SummitPictureProps {
  cloudAbove: number;
  cloudBelow: number;
  /** How far up the mountain the cloud below reaches, from 0 at its foot to 1 at the site. */
  deckHeight: number;
}

/** The site on its mountain, with the cloud above and below it. The rows beside it say the same. */
export function SummitPicture({ cloudAbove, cloudBelow, deckHeight }: SummitPictureProps) {
  const { colors, chartColors } = useTheme();
  const puffs = PUFFS_ABOVE.slice(0, Math.round((cloudAbove / 100) * PUFFS_ABOVE.length));
  const deckTop = HEIGHT - DECK_DEPTH - deckHeight * (HEIGHT - DECK_DEPTH - PEAK_Y);
  const billows = BILLOW_ORDER.slice(0, Math.round((cloudBelow / 100) * BILLOWS));
  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      <Rect width={WIDTH} height={HEIGHT} rx={radii.control} fill={chartColors.twilight.night} />
      <Path d={puffs.map(at => `M${at}${PUFF}`).join('')} fill={chartColors.cloud.mid} />
      <Path d={MOUNTAIN} fill={colors.control} />
      {billows.map(slot => (
        <Ellipse
          key={slot}
          cx={12 + (slot * (WIDTH - 24)) / (BILLOWS - 1)}
          cy={deckTop + (slot % 2 === 0 ? 11 : 8)}
          rx={slot % 2 === 0 ? 12 : 15}
          ry={slot % 2 === 0 ? 5 : 8}
          fill={chartColors.cloud.low}
        />
      ))}
      <Circle cx={56} cy={PEAK_Y} r={4} fill={colors.link} />
    </Svg>
  );
}
