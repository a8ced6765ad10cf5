import { useQuery } from '@tanstack/react-query';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '@theme';
import { Text } from '@components/content/Text';
import { CHART_HEIGHT, type ChartShapes } from './chartShapes';
import { loadCanvas } from './loadCanvas';

// A query, not React.lazy: a load that fails offline is tried again on reconnecting.
export function LazyCanvas({ shapes }: { shapes: ChartShapes }) {
  const { colors } = useTheme();
  const { data, isError } = useQuery({
    queryKey: ['nightCanvas'],
    queryFn: async () => ({ Canvas: (await loadCanvas()).default }),
    staleTime: Infinity,
  });
  return data ? (
    <data.Canvas shapes={shapes} />
  ) : (
    <View style={styles.waiting}>
      {isError ? (
        <Text tone="faint" align="center">
          Connect once to load the chart.
        </Text>
      ) : (
        <ActivityIndicator aria-label="Loading the chart" color={colors.textFaint} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  waiting: { height: CHART_HEIGHT, justifyContent: 'center' },
});
