import { cellSpan } from '@stargazing/core/forecast';
import type { Formatter } from '@stargazing/core/format';
import type { Cell, Tier } from '@stargazing/core/schemas';
import { FAIR_SCORE } from '@stargazing/core/scoring';
import { spanHolds, type OffsetAt } from '@stargazing/core/time';
import { cautionsOf } from '@stargazing/core/verdict';
import Lock from 'lucide-react-native/icons/lock';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@theme';
import { speakCell } from '@utils/forecast/speech';
import { Icon } from '@components/content/Icon';
import { Touchable } from '@components/controls/Touchable';
import { COLUMN_WIDTH } from './geometry';
import { ScoreCell, useCellStyles } from './ScoreCell';

interface ScoreColumnProps {
  date: string;
  cells: Cell[];
  tier: Tier;
  elevation: number | null;
  /** The start of the current hour. */
  currentHour: number;
  rowTimes: string[];
  format: Formatter;
  offsetAt: OffsetAt;
  onOpen: (start: string) => void;
}

export const ScoreColumn = memo(function ScoreColumnView(props: ScoreColumnProps) {
  const { date, cells, tier, elevation, currentHour, rowTimes, format, offsetAt, onOpen } = props;
  const night = `${format.weekdayInFull(date)} night`;
  return (
    <View style={styles.column}>
      {cells.map((cell, row) => {
        const span = cellSpan(cell, tier);
        const time = format.time(span.start, offsetAt);
        const when = `${night}, ${tier === 'free' ? format.timeRange(span, offsetAt) : time}`;
        const isPast = span.end <= currentHour;
        const isCurrent = spanHolds(span, currentHour);
        // A poor score is warning enough.
        const cautions = (cell.score ?? 0) >= FAIR_SCORE ? cautionsOf(cell.hour, elevation) : [];
        return (
          <ScoreCell
            key={cell.start}
            cell={cell}
            label={speakCell(cell, { when, isPast, isCurrent, cautions })}
            isPast={isPast}
            isCurrent={isCurrent}
            hasCaution={cautions.length > 0}
            ownTime={time === rowTimes[row] ? undefined : time}
            onOpen={onOpen}
          />
        );
      })}
    </View>
  );
});

interface LockedColumnProps {
  weekday: string;
  rows: number;
  onPress: () => void;
}

export const LockedColumn = memo(function LockedColumnView(props: LockedColumnProps) {
  const cellStyles = useCellStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      testID="locked-night"
      aria-label={`${props.weekday} night is locked. See Premium.`}
      onPress={props.onPress}
      style={styles.column}>
      {Array.from({ length: props.rows }, (_, row) => (
        <View key={row} style={[cellStyles.cell, cellStyles.dashed]}>
          <Icon icon={Lock} size={14} color={colors.control} />
        </View>
      ))}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  column: { width: COLUMN_WIDTH, alignItems: 'center' },
});
