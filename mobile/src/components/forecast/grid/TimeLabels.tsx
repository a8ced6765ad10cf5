import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROW_HEIGHT, TIME_WIDTH } from './geometry';
import { GridText } from './GridText';

interface TimeLabelsProps {
  times: string[];
  currentRow: number;
}

export const TimeLabels = memo(function TimeLabelsView({ times, currentRow }: TimeLabelsProps) {
  return times.map((time, row) => (
    <View key={row} testID={`time-${row}`} style={styles.label}>
      {/* "12:30 pm" may take two lines here. */}
      <GridText
        variant="caption"
        tone={row === currentRow ? 'strong' : 'faint'}
        align="center"
        style={styles.time}>
        {time.includes(':') ? time.replace(/\s/, '\n') : time}
      </GridText>
      {row === currentRow && !/:.*\s/.test(time) && (
        <GridText tone="accent" style={styles.time}>
          Now
        </GridText>
      )}
    </View>
  ));
});

const styles = StyleSheet.create({
  label: { width: TIME_WIDTH, height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  time: { fontSize: 11.5, fontVariant: ['tabular-nums'] },
});
