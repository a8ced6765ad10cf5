import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@theme';
import { Text } from '@components/content/Text';
import { Box } from '@components/primitives/Box';

interface FactRowProps {
  picture: ReactNode;
  title: string;
  detail: string;
}

/** A small picture beside a title and a line about it. */
export function FactRow({ picture, title, detail }: FactRowProps) {
  return (
    <Box accessible style={styles.row}>
      <Box style={styles.picture}>{picture}</Box>
      <Box style={styles.words}>
        <Text variant="bodyStrong" tone="strong">
          {title}
        </Text>
        <Text tone="soft">{detail}</Text>
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  picture: { width: 36, alignItems: 'center' },
  words: { flex: 1 },
});
