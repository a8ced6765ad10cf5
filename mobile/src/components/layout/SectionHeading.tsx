import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@theme';
import { Text } from '@components/content/Text';

interface SectionHeadingProps {
  title: string;
  /** Small capitals over a group of rows, in place of the 20 pt heading. */
  small?: boolean;
  /** Shown at the right. */
  children?: ReactNode;
}

export function SectionHeading({ title, small = false, children }: SectionHeadingProps) {
  return (
    <View style={styles.row}>
      <Text
        role="heading"
        aria-level={2}
        variant={small ? 'overline' : 'section'}
        tone={small ? 'soft' : 'strong'}
        style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.sm },
  title: { flex: 1 },
});
