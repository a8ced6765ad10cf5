import { describeComfort } from '@stargazing/core/verdict';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ComponentProps } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, spacing, useTheme } from '@theme';
import { Card } from '@components/layout/Card';
import { Icon } from '@components/content/Icon';
import { Text } from '@components/content/Text';
import { WeatherCredit } from '../WeatherCredit';
import { ForecastGrid } from './ForecastGrid';
import { ScoreKey, StripKey } from './GridLegend';

export const GRID_MAX_WIDTH = 1280;

const NARROW_BELOW = 600;
const PANEL_EDGES = 2 + spacing.xs;

export function GridPanel(props: Omit<ComponentProps<typeof ForecastGrid>, 'width'>) {
  const { chartColors } = useTheme();
  const { format, offsetAt } = props.view;
  const insets = useSafeAreaInsets();
  const available = useWindowDimensions().width - insets.left - insets.right;
  // On a phone the grid needs the gutters too.
  const isNarrow = available < NARROW_BELOW;
  const width = isNarrow
    ? available
    : Math.min(available, GRID_MAX_WIDTH) - 2 * layout.gutter - PANEL_EDGES;
  const comfort = describeComfort(props.chosen, format, offsetAt);

  return (
    <Card flush style={[styles.panel, isNarrow && styles.edgeToEdge]}>
      <ScoreKey />
      <ForecastGrid {...props} width={width} />
      {comfort && (
        <View style={styles.comfort}>
          <Icon icon={Thermometer} size={18} color={chartColors.sun} />
          <Text tone="strong" style={styles.words}>
            {comfort}
          </Text>
        </View>
      )}
      <StripKey />
      <View style={styles.credit}>
        <WeatherCredit />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: spacing.md, gap: spacing.sm },
  edgeToEdge: {
    marginHorizontal: -layout.gutter,
    borderRadius: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
  },
  comfort: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  words: { flex: 1 },
  credit: { marginTop: -spacing.sm },
});
