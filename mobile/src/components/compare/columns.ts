import { useWindowDimensions } from 'react-native';
import { layout, spacing, touch } from '@theme';

export const CELL_GAP = spacing.xs;
/** From a card's outer edge to its first cell, so that the headings above can line up. */
export const CELL_INSET = spacing.sm;
const MAX_FONT_SCALE = 2;

/** How many nights fit side by side, each wide enough for a thumb and for its text. */
export function useNightsAcross(): number {
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, layout.maxWidth) - 2 * (layout.gutter + CELL_INSET);
  const cellWidth = touch.target * Math.min(MAX_FONT_SCALE, Math.max(1, fontScale));
  return Math.max(1, Math.floor((room + CELL_GAP) / (cellWidth + CELL_GAP)));
}
