import { cellSpan, isInWindow } from '@stargazing/core/forecast';
import type { Night, Tier } from '@stargazing/core/schemas';
import { overlapOf, toSpan } from '@stargazing/core/time';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Path, Rect, Svg } from '@components/primitives/Svg';
import type { PlacedCell, WeekGrid } from '@hooks/forecast/useWeekGrid';
import { useTheme } from '@theme';
import { CELL_GAP } from '@utils/forecast/gridLayout';
import { verdictStatus } from '@utils/scoreStatus';

// Room for outlines, which lie across the cells' edges.
const BLEED = 2;
const SPELL_INSET = 5;

/** A crescent in a cell's top left corner, and a folded corner at its top right. */
export const moonMark = (left: number, top: number) =>
  `M${left + 4} ${top + 1.2}a2.5 2.5 0 1 0 2.5 3.2a2.1 2.1 0 0 1 -2.5 -3.2z`;
export const cautionMark = (right: number, top: number) => `M${right - 7} ${top}h4q3 0 3 3v4z`;

/** The top and bottom of the cells that hold a night's best window. */
function windowOf(night: Night, cells: PlacedCell[], tier: Tier) {
  const inside = cells.filter(({ cell }) => isInWindow(cell, tier, night.window));
  const [first, last] = [inside[0], inside.at(-1)];
  return first && last && { top: first.row.top, bottom: last.row.top + last.row.height };
}

/** In each dim block that the window takes only part of, a bar over that part. */
function spellsOf({ window }: Night, cells: PlacedCell[], x: number): string {
  const bars = cells.map(({ cell, row, look }) => {
    const block = cellSpan(cell, 'free');
    const spell = window && look !== 'good' && !row.isFolded && overlapOf(block, toSpan(window));
    const yAt = (time: number) =>
      row.top +
      SPELL_INSET +
      ((row.height - 2 * SPELL_INSET) * (time - block.start)) / (block.end - block.start);
    const isPart = spell && spell.end - spell.start < block.end - block.start;
    return isPart ? `M${x} ${yAt(spell.start)}V${yAt(spell.end)}` : '';
  });
  return bars.join('');
}

interface GridMarksProps {
  grid: WeekGrid;
  nights: Night[];
  tier: Tier;
}

/** Everything that is drawn over the cells, as one picture. Each cell's name says the same. */
export const GridMarks = memo(function GridMarksView({ grid, nights, tier }: GridMarksProps) {
  const { colors, statusColors } = useTheme();
  const pitch = grid.columns.night;
  const width = pitch - CELL_GAP;
  const cells = grid.cellsByNight.flatMap((placed, column) =>
    placed.map(cell => ({ ...cell, left: column * pitch }))
  );
  const moons = (onGood: boolean) =>
    cells
      .filter(({ isMoonlit, isPast, look }) => isMoonlit && !isPast && (look === 'good') === onGood)
      .map(({ left, row }) => moonMark(left, row.top))
      .join('');
  const cautions = cells
    .filter(cell => cell.cautions.length > 0)
    .map(({ left, row }) => cautionMark(left + width, row.top))
    .join('');
  const windows = nights.flatMap((night, column) => {
    const window = windowOf(night, grid.cellsByNight[column] ?? [], tier);
    return window ? [{ ...window, date: night.date, left: column * pitch }] : [];
  });
  const size = { width: nights.length * pitch + 2 * BLEED, height: grid.height + 2 * BLEED };

  return (
    <Svg
      {...size}
      aria-hidden
      pointerEvents="none"
      viewBox={`${-BLEED} ${-BLEED} ${size.width} ${size.height}`}
      style={[styles.marks, { left: grid.columns.time - BLEED }]}>
      <Path testID="moon-marks" d={moons(false)} fill={colors.moon} opacity={0.75} />
      <Path d={moons(true)} fill={colors.onGoodFill} />
      <Path testID="caution-marks" d={cautions} fill={colors.fair} />
      {tier === 'free' &&
        nights.map((night, column) => (
          <Path
            key={night.date}
            testID={`spell-${night.date}`}
            d={spellsOf(night, grid.cellsByNight[column] ?? [], column * pitch + 4.5)}
            stroke={statusColors[verdictStatus(night.verdict)]}
            strokeWidth={3.5}
            strokeLinecap="round"
          />
        ))}
      {windows.map(({ date, left, top, bottom }) => (
        <Rect
          key={date}
          testID={`window-${date}`}
          x={left}
          y={top - CELL_GAP / 2}
          width={width}
          height={bottom - top}
          rx={4.5}
          fill="none"
          stroke={colors.textStrong}
          strokeWidth={1.25}
        />
      ))}
    </Svg>
  );
});

const styles = StyleSheet.create({ marks: { position: 'absolute', top: -BLEED } });
