import type { Tier } from '@stargazing/core/schemas';
import { FAIR_SCORE, GOOD_SCORE } from '@stargazing/core/scoring';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { makeStyles, spacing, useTheme } from '@theme';
import { Icon } from '@components/content/Icon';
import { Text } from '@components/content/Text';
import { Box } from '@components/primitives/Box';
import { Path, Svg } from '@components/primitives/Svg';
import { Legend, LegendEntry } from '../Legend';
import type { StripColumn } from '../strip/stripColumns';
import { cautionMark, moonMark } from './GridMarks';
import { useCellLooks } from './ScoreCell';

const BLOCK_NOTE =
  'A block is the average of its dark hours, so a short clear spell can lie in a poor block. A coloured bar shows exactly when.';

function Mark({ path, color }: { path: string; color: string }) {
  return (
    <Svg width={12} height={12} viewBox="0 0 7 7">
      <Path d={path} fill={color} />
    </Svg>
  );
}

/** The one legend: the cells, then whichever strip is showing. */
export function GridLegend({ tier, stripColumns }: { tier: Tier; stripColumns: StripColumn[] }) {
  const styles = useStyles();
  const looks = useCellLooks();
  const { colors } = useTheme();
  const swatch = (look: object) => <Box style={[styles.swatch, look]} />;
  const notes = [tier === 'free' && BLOCK_NOTE, ...stripColumns.map(column => column.note)];
  return (
    <Box testID="grid-legend" style={styles.legend}>
      <Legend>
        <LegendEntry mark={swatch(looks.good)} label={`Good ${GOOD_SCORE}+`} />
        <LegendEntry mark={swatch([looks.fair, styles.fair])} label={`Fair ${FAIR_SCORE}+`} />
        <LegendEntry mark={swatch([looks.poor, styles.poor])} label="Poor" />
        <LegendEntry mark={swatch(looks.day)} label="Too light" />
        <LegendEntry mark={swatch(styles.window)} label="Best window" />
        <LegendEntry mark={<Mark path={moonMark(0, 0)} color={colors.moon} />} label="Moonlit" />
        <LegendEntry mark={<Mark path={cautionMark(7, 0)} color={colors.fair} />} label="Caution" />
        <LegendEntry mark={<Icon icon={RadioTower} size={12} />} label="Checked by a station" />
      </Legend>
      <Text variant="caption" tone="faint">
        {notes.filter(Boolean).join(' ')}
      </Text>
    </Box>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  legend: {
    gap: spacing.sm,
    marginHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  swatch: { width: 12, height: 12, borderRadius: 3 },
  fair: { borderWidth: 1, borderColor: colors.fair },
  poor: { borderWidth: 1, borderColor: colors.edge },
  window: { borderWidth: 1.25, borderColor: colors.textStrong },
}));
