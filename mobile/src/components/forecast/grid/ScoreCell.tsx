import { MISSING } from '@stargazing/core/format';
import type { Cell } from '@stargazing/core/schemas';
import { isDark } from '@stargazing/core/scoring';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { memo } from 'react';
import { View } from 'react-native';
import { makeStyles, radii, useTheme, type Theme } from '@theme';
import { buttonName } from '@utils/buttonName';
import { scoreStatus } from '@utils/scoreStatus';
import { Icon } from '@components/content/Icon';
import { Touchable } from '@components/controls/Touchable';
import { CELL_GAP, CELL_SIZE } from './geometry';
import { GridText } from './GridText';

interface ScoreCellProps {
  cell: Cell;
  label: string;
  isPast: boolean;
  isCurrent: boolean;
  hasCaution: boolean;
  /** Its own time, when a clock change puts it out of step with the row's. */
  ownTime?: string;
  onOpen: (start: string) => void;
}

function lookOf(
  { score, hour }: Cell,
  isPast: boolean,
  { colors, statusColors, statusTint }: Theme
) {
  const status = scoreStatus(score);
  if (score === null) {
    return { fill: colors.faintFill, ink: colors.textFaint };
  }
  if (!isDark(hour)) {
    return { fill: isPast ? colors.faintFill : colors.muted, ink: colors.textFaint };
  }
  return isPast
    ? { fill: statusTint(status), ink: statusColors[status] }
    : { fill: statusColors[status], ink: colors.onStatus };
}

export function CautionMark({ color }: { color: string }) {
  const styles = useStyles();
  return <View style={[styles.caution, { borderBottomColor: color }]} />;
}

export const ScoreCell = memo(function ScoreCellView(props: ScoreCellProps) {
  const cellStyles = useCellStyles();
  const styles = useStyles();
  const { cell, label, isPast, isCurrent, hasCaution, ownTime, onOpen } = props;
  const { fill, ink } = lookOf(cell, isPast, useTheme());
  const inked = { color: ink };
  return (
    <Touchable
      testID={`cell-${cell.start}`}
      aria-label={ownTime ? buttonName([cell.score ?? MISSING, ownTime], label) : label}
      onPress={() => onOpen(cell.start)}
      style={[
        cellStyles.cell,
        { backgroundColor: fill },
        cell.score === null && cellStyles.dashed,
        isCurrent && styles.current,
      ]}>
      <GridText variant={isDark(cell.hour) ? 'heading' : 'caption'} style={inked}>
        {cell.score ?? MISSING}
      </GridText>
      {ownTime && (
        <GridText variant="caption" maxFontSizeMultiplier={1} style={[styles.ownTime, inked]}>
          {ownTime}
        </GridText>
      )}
      {hasCaution && (
        <View style={styles.topRight}>
          <CautionMark color={ink} />
        </View>
      )}
      {cell.withoutStation && (
        <View testID="station-mark" style={styles.topLeft}>
          <Icon icon={RadioTower} size={11} color={ink} />
        </View>
      )}
    </Touchable>
  );
});

export const useCellStyles = makeStyles(({ colors }) => ({
  cell: {
    width: CELL_SIZE,
    height: CELL_SIZE,
    marginVertical: CELL_GAP / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  dashed: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.raised,
    backgroundColor: colors.faintFill,
  },
}));

const useStyles = makeStyles(({ colors }) => ({
  current: { borderWidth: 2, borderStyle: 'solid', borderColor: colors.textStrong },
  ownTime: { fontSize: 9, lineHeight: 10 },
  topRight: { position: 'absolute', top: 2, right: 3 },
  topLeft: { position: 'absolute', top: 1, left: 2 },
  caution: {
    borderLeftWidth: 4,
    borderRightWidth: 4,
    borderBottomWidth: 7,
    borderLeftColor: colors.transparent,
    borderRightColor: colors.transparent,
  },
}));
