import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, spacing } from '@theme';
import { Card } from '@components/layout/Card';
import { ForecastGrid, type ForecastGridProps } from './ForecastGrid';

const EDGE_TO_EDGE_BELOW = 600;

export function GridPanel(props: Omit<ForecastGridProps, 'width'>) {
  const insets = useSafeAreaInsets();
  const available = useWindowDimensions().width - insets.left - insets.right;
  // On a phone the grid needs the gutters too.
  const isEdgeToEdge = available < EDGE_TO_EDGE_BELOW;
  const width = isEdgeToEdge
    ? available - 6
    : Math.min(available, layout.maxWidth) - 2 * layout.gutter - spacing.md;
  return (
    <Card flush style={isEdgeToEdge ? styles.edgeToEdge : styles.inset}>
      <ForecastGrid {...props} width={width} />
    </Card>
  );
}

const styles = StyleSheet.create({
  inset: { alignItems: 'center' },
  edgeToEdge: {
    paddingLeft: 2,
    marginHorizontal: -layout.gutter,
    borderRadius: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
  },
});
