import { Text } from '@components/content/Text';
import { Box } from '@components/primitives/Box';
import { useFormatter } from '@hooks/settings/useFormatter';
import { makeStyles, radii, spacing } from '@theme';
import type { ComparedNight } from '@utils/sites/comparison';
import { CELL_GAP, CELL_INSET } from './columns';

export function NightHeadings({ nights }: { nights: ComparedNight[] }) {
  const styles = useStyles();
  const format = useFormatter();
  return (
    <Box testID="compare-nights" style={styles.headings}>
      {nights.map(({ date }) => (
        <Box key={date} accessible style={styles.heading}>
          <Text variant="bodyStrong" tone="strong">
            {format.weekday(date)}
          </Text>
          <Text variant="caption" tone="soft">
            {format.dayOfMonth(date)}
          </Text>
        </Box>
      ))}
    </Box>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // Solid, since the sites scroll beneath it.
  headings: {
    flexDirection: 'row',
    gap: CELL_GAP,
    paddingHorizontal: CELL_INSET,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.muted,
  },
  heading: { flex: 1, alignItems: 'center' },
}));
