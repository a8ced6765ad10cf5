import { capitalised, type Formatter } from '@stargazing/core/format';
import type { StripView } from '@hooks/forecast/useStripView';
import { makeStyles, radii, spacing } from '@theme';
import { buttonName } from '@utils/buttonName';
import type { GridColumns } from '@utils/forecast/gridLayout';
import { Touchable } from '@components/controls/Touchable';
import { Box } from '@components/primitives/Box';
import { GridText } from '../grid/GridText';
import type { StripColumn } from './stripColumns';

interface StripHeadProps {
  strip: StripView;
  columns: StripColumn[];
  size: GridColumns['stripSize'];
  date: string;
  format: Formatter;
}

/** The strip's column titles, under the switch that turns it between the weather and the sky. */
export function StripHead({ strip, columns, size, date, format }: StripHeadProps) {
  const styles = useStyles();
  // With its date, or Sunday's would read "Sun sky".
  const night = `${format.weekday(date)} ${format.dayOfMonth(date)}`;
  // Where there is room, the side that is showing names its night.
  const nameOf = (subject: string, isShown: boolean) =>
    isShown && size === 'full' ? `${night} ${subject}` : capitalised(subject);
  const [weather, sky] = [nameOf('weather', !strip.showsSky), nameOf('sky', strip.showsSky)];
  const side = (text: string, isShown: boolean) => (
    <GridText
      variant="gridFigure"
      tone={isShown ? 'strong' : 'soft'}
      style={[styles.side, isShown && styles.shown]}>
      {text}
    </GridText>
  );
  const spoken = strip.showsSky ? 'Show the weather' : 'Show the sky';

  const titles = (
    <Box aria-hidden style={styles.titles}>
      {columns.map(({ title, unit, flex }, index) => (
        <GridText
          key={index}
          tone="faint"
          allowFontScaling={size !== 'narrow'}
          style={[styles.title, size === 'narrow' && styles.small, { flex }]}>
          {title && `${title}\n${unit?.(format) ?? ' '}`}
        </GridText>
      ))}
    </Box>
  );

  return (
    <Box style={styles.head}>
      {size === 'double' ? (
        <GridText variant="gridFigure" tone="strong" style={styles.side}>
          {format.weekday(date)} night
        </GridText>
      ) : (
        <Touchable
          testID="turn-strip"
          aria-label={buttonName([weather, sky], spoken)}
          repeatable
          onPress={strip.turn}
          style={styles.button}>
          <Box style={styles.track}>
            {side(weather, !strip.showsSky)}
            {side(sky, strip.showsSky)}
          </Box>
        </Touchable>
      )}
      {titles}
    </Box>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  head: { flex: 1, justifyContent: 'space-between', marginLeft: spacing.xs },
  titles: { flexDirection: 'row', gap: 1, paddingVertical: 2, pointerEvents: 'none' },
  title: { minWidth: 0, lineHeight: 12 },
  small: { fontSize: 9.5 },
  // It reaches down behind the titles, so that the whole head takes the tap.
  button: { paddingBottom: 28, marginBottom: -28 },
  track: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.muted },
  side: { flexGrow: 1, paddingVertical: 3.5, borderRadius: 11 },
  shown: { backgroundColor: colors.raised },
}));
