import type { Formatter } from '@stargazing/core/format';
import type { Tonight } from '@stargazing/core/schemas';
import { StyleSheet, View } from 'react-native';
import { VerdictMark } from '../forecast/VerdictMark';

/** Each night's initial, drawn as its verdict. The row says the next Go in words. */
export function WeekStrip({ nights, format }: { nights: Tonight['nights']; format: Formatter }) {
  return (
    <View aria-hidden testID="week-strip" style={styles.week}>
      {nights.map(({ date, verdict }) => (
        <VerdictMark key={date} verdict={verdict} text={format.weekday(date).slice(0, 2)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ week: { flexDirection: 'row', gap: 3 } });
