import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@theme';
import { Text } from '@components/content/Text';

interface FactRowProps {
  picture: ReactNode;
  title: string;
  detail: string;
}

/** A small picture beside a title and a line about it. */
export function FactRow({ picture, title, detail }: FactRowProps) {
  return (
    <View accessible style={styles.row}>
      <View style={styles.picture}>{picture}</View>
      <View style={styles.words}>
        <Text variant="bodyStrong" tone="strong">
          {title}
        </Text>
        <Text tone="soft">{detail}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  picture: { width: 36, alignItems: 'center' },
  words: { flex: 1 },
});
