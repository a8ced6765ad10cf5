import { cellSpan, isInWindow } from '@stargazing/core/forecast';
import { MISSING } from '@stargazing/core/format';
import type { Night } from '@stargazing/core/schemas';
import { isDark } from '@stargazing/core/scoring';
import { memo } from 'react';
import { Box } from '@components/primitives/Box';
import type { PlacedCell } from '@hooks/forecast/useWeekGrid';
import { buttonName } from '@utils/buttonName';
import { CELL_GAP } from '@utils/forecast/gridLayout';
import type { SiteView } from '@utils/forecast/siteView';
import { speakCell } from '@utils/forecast/speech';
import { ScoreCell } from './ScoreCell';

interface ScoreColumnProps {
  view: SiteView;
  night: Night;
  cells: PlacedCell[];
  width: number;
  onOpen: (start: string) => void;
}

export const ScoreColumn = memo(function ScoreColumnView(props: ScoreColumnProps) {
  const { view, night, cells, width, onOpen } = props;
  const { format, offsetAt } = view;
  const { tier } = view.forecast;
  const name = `${format.weekdayInFull(night.date)} night`;
  const box = { width: width - CELL_GAP, marginRight: CELL_GAP };

  return (
    <Box style={box}>
      {cells.map(({ cell, row, ...state }) => {
        const span = cellSpan(cell, tier);
        const when = cell.block
          ? format.timeRange(span, offsetAt)
          : format.time(span.start, offsetAt);
        const spoken = speakCell(cell, `${name}, ${when}`, {
          ...state,
          isInWindow: isInWindow(cell, tier, night.window),
        });
        const lines = isDark(cell.hour) ? [String(cell.score ?? MISSING)] : [];
        // After a clock change a block starts an hour off its row, and says so.
        const ownTime = cell.block && format.shortTime(span.start, offsetAt);
        if (ownTime && lines.length > 0 && ownTime !== format.shortTime(row.start, offsetAt)) {
          lines.push(ownTime);
        }
        return (
          <ScoreCell
            key={cell.start}
            start={cell.start}
            lines={lines}
            label={lines.length > 1 ? buttonName(lines, spoken) : spoken}
            look={state.look}
            top={row.top}
            height={row.height}
            onOpen={onOpen}
          />
        );
      })}
    </Box>
  );
});
