import { weatherOf } from '@stargazing/core/forecast';
import { Box } from '@components/primitives/Box';
import type { PlacedCell } from '@hooks/forecast/useWeekGrid';
import { makeStyles, spacing, tint, useTheme } from '@theme';
import type { SiteView } from '@utils/forecast/siteView';
import { GridText } from '../grid/GridText';
import type { StripColumn } from './stripColumns';

// The strongest shade that leaves a figure its contrast.
const FULL_SHADE = 0.36;

// As many as a narrow strip holds with figures of the usual size.
const NARROW_COLUMNS = 4;

interface WeatherStripProps {
  view: SiteView;
  /** The chosen night's. */
  cells: PlacedCell[];
  columns: StripColumn[];
  isNarrow: boolean;
}

export function WeatherStrip({ view, cells, columns, isNarrow }: WeatherStripProps) {
  const styles = useStyles();
  const { colors } = useTheme();

  const isCrowded = isNarrow && columns.length > NARROW_COLUMNS;

  function drawRow({ cell, row, isPast }: PlacedCell) {
    const hour = { view, weather: weatherOf(cell), hour: cell.hour, isNarrow };
    const spoken = columns.flatMap(column => column.speak?.(hour) ?? []);
    return (
      <Box
        key={row.top}
        accessible
        role="img"
        testID={`strip-${cell.start}`}
        aria-label={`${view.format.time(cell.start, view.offsetAt)}, ${spoken.join(' ')}`}
        style={[{ top: row.top, height: row.height }, styles.row]}>
        {columns.map(({ read, flex }, index) => {
          const reading = read(hour);
          if ('picture' in reading) {
            return (
              <Box key={index} style={[{ flexGrow: flex }, styles.picture]}>
                {reading.picture}
              </Box>
            );
          }
          const { text, tone, shade } = reading;
          const fill = shade?.strength
            ? tint(colors[shade.color], isPast ? 0 : shade.strength * FULL_SHADE)
            : undefined;
          return (
            <GridText
              key={index}
              variant="gridFigure"
              tone={isPast ? 'faint' : tone}
              style={[
                { flexGrow: flex, backgroundColor: fill },
                styles.figure,
                isCrowded && styles.small,
              ]}>
              {text}
            </GridText>
          );
        })}
      </Box>
    );
  }

  return <Box style={styles.strip}>{cells.filter(({ row }) => !row.isFolded).map(drawRow)}</Box>;
}

const useStyles = makeStyles(({ colors }) => ({
  strip: { flex: 1, marginLeft: spacing.xs },
  row: {
    position: 'absolute',
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 1,
    borderTopWidth: 1,
    borderTopColor: colors.faintFill,
    marginTop: -1,
  },
  small: { fontSize: 10, letterSpacing: -0.6 },
  picture: { flexBasis: 0, alignItems: 'center' },
  figure: { flexBasis: 0, minWidth: 0, paddingVertical: 4, borderRadius: 3 },
}));
