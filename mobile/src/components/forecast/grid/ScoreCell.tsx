import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { makeStyles, opacity, tint, typography } from '@theme';
import type { CellLook } from '@utils/forecast/cellState';
import { CELL_GAP } from '@utils/forecast/gridLayout';
import { shieldTappedSpot } from '@components/controls/DoubleTapShield';
import { PlainText } from '@components/primitives/PlainText';
import { MAX_GRID_TEXT_SCALE } from './GridText';

const LINE_HEIGHT = 14;

interface ScoreCellProps {
  start: string;
  lines: string[];
  label: string;
  look: CellLook;
  top: number;
  height: number;
  onOpen: (start: string) => void;
}

/** One native view and no more, as a week draws 168 of them. */
export function ScoreCell({ start, lines, label, look, top, height, onOpen }: ScoreCellProps) {
  const looks = useCellLooks();
  const [isPressed, setIsPressed] = useState(false);
  const box = {
    top,
    height: height - CELL_GAP,
    paddingTop: lines.length > 0 ? Math.floor((height - lines.length * LINE_HEIGHT) / 2) : 0,
  };
  return (
    <PlainText
      role="button"
      testID={`cell-${start}`}
      aria-label={label}
      maxFontSizeMultiplier={MAX_GRID_TEXT_SCALE}
      onPress={event => {
        shieldTappedSpot(event);
        onOpen(start);
      }}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[box, styles.cell, looks[look], isPressed && styles.pressed]}>
      {lines.join('\n')}
    </PlainText>
  );
}

export const useCellLooks = makeStyles(({ colors }) => ({
  good: { backgroundColor: colors.goodFill, color: colors.onGoodFill },
  doubtful: { backgroundColor: tint(colors.good, 0.26), color: colors.good },
  fair: { backgroundColor: tint(colors.fair, 0.24), color: colors.fair },
  poor: { backgroundColor: tint(colors.poor, 0.1), color: colors.textFaint },
  past: { color: colors.textFaint, fontFamily: typography.caption.fontFamily },
  twilight: { backgroundColor: colors.nauticalTwilight },
  day: { backgroundColor: colors.civilTwilight },
  missing: {
    color: colors.textFaint,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.raised,
  },
}));

const styles = StyleSheet.create({
  cell: {
    ...typography.gridFigure,
    ...(Platform.OS === 'web' && { whiteSpace: 'pre', display: 'flex', justifyContent: 'center' }),
    position: 'absolute',
    width: '100%',
    borderRadius: 4,
    textAlign: 'center',
  },
  pressed: { opacity: opacity.disabled },
});
