import Info from 'lucide-react-native/icons/info';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout, spacing, useTheme } from '@theme';
import type { Metric } from '@utils/forecast/metrics';
import { Card } from '@components/layout/Card';
import { Icon } from '@components/content/Icon';
import { MetricBlock } from '@components/content/MetricBlock';
import { useExplain } from '../Explainer';

const TWO_COLUMNS_FROM = 300;

/** Cards in two columns, each of which explains its term when tapped. */
export function MetricCards({ metrics }: { metrics: Metric[] }) {
  const { colors } = useTheme();
  const explain = useExplain();
  const { width, fontScale } = useWindowDimensions();
  const isOneColumn = width / fontScale < TWO_COLUMNS_FROM;
  return (
    <View style={styles.cards}>
      {metrics.map(({ term, value, tone, ...words }) => (
        <Card
          key={term}
          testID={`metric-${term}`}
          accessibilityHint="Explains the term"
          onPress={() => explain(term)}
          style={[styles.card, isOneColumn && styles.whole]}>
          <MetricBlock
            large
            {...words}
            value={value ?? 'Unknown'}
            tone={value === null ? 'faint' : tone}
          />
          <View style={styles.mark}>
            <Icon icon={Info} size={13} color={colors.control} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: layout.cardGap },
  card: { flexGrow: 1, flexBasis: '45%', minWidth: 'auto', paddingHorizontal: spacing.md },
  whole: { flexBasis: '100%' },
  mark: { position: 'absolute', top: 6, right: 6 },
});
