import type { Formatter } from '@stargazing/core/format';
import type { Tonight } from '@stargazing/core/schemas';
import { StyleSheet } from 'react-native';
import { Box } from '@components/primitives/Box';
import { VerdictMark } from '../forecast/VerdictMark';

/** Each night's initial, drawn as its verdict. The row says the next Go in words. */
export function WeekStrip({ nights, format }: { nights: Tonight['nights']; format: Formatter }) {
  return (
    <Box aria-hidden testID="week-strip" style={styles.week}>
      {nights.map(({ date, verdict }) => (
        <VerdictMark key={date} verdict={verdict} text={format.weekday(date).slice(0, 2)} />
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({ week: { flexDirection: 'row', gap: 3 } });
