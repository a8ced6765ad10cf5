import RadioTower from 'lucide-react-native/icons/radio-tower';
import { memo } from 'react';
import { Box } from '@components/primitives/Box';
import type { WeekGrid } from '@hooks/forecast/useWeekGrid';
import { makeStyles, useTheme } from '@theme';
import type { SiteView } from '@utils/forecast/siteView';
import { GridText } from './GridText';

const LABEL_HEIGHT = 16;

export const TimeLabels = memo(function TimeLabelsView(props: { view: SiteView; grid: WeekGrid }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { format, offsetAt } = props.view;
  const { rows, folds, columns, cellsByNight } = props.grid;
  const current = cellsByNight[0]?.find(cell => cell.isCurrent);
  const hasFolded = rows.some(row => row.isFolded);
  const labels = [
    ...(hasFolded ? folds : []).map(fold => ({ ...fold, text: 'Day', id: undefined })),
    ...rows
      .filter(row => !row.isFolded)
      .map(row => ({ ...row, text: format.shortTime(row.start, offsetAt), id: row.start })),
  ];
  return (
    <Box aria-hidden style={{ width: columns.time }}>
      {labels.map(({ top, height, text, id }) => {
        const place = { top: top + (height - LABEL_HEIGHT) / 2 };
        const testID = id && `time-${id}`;
        return current && current.row.top >= top && current.row.top < top + height ? (
          <Box key={top} testID={testID} style={[styles.label, styles.now, place]}>
            <GridText tone="strong">Now</GridText>
            {current.cell.withoutStation && (
              <Box testID="station-mark">
                <RadioTower size={9} color={colors.textStrong} />
              </Box>
            )}
          </Box>
        ) : (
          <GridText key={top} testID={testID} tone="faint" style={[styles.label, place]}>
            {text}
          </GridText>
        );
      })}
    </Box>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  label: { position: 'absolute', left: 0, right: 2, paddingVertical: 1 },
  now: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: 4,
    backgroundColor: colors.button,
  },
}));
