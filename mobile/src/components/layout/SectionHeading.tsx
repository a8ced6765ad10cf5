import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@theme';
import { Text } from '@components/content/Text';
import { Box } from '@components/primitives/Box';

interface SectionHeadingProps {
  title: string;
  /** Small capitals over a group of rows, in place of the 20 pt heading. */
  small?: boolean;
  /** Shown at the right. */
  children?: ReactNode;
}

export function SectionHeading({ title, small = false, children }: SectionHeadingProps) {
  return (
    <Box style={styles.row}>
      <Text
        role="heading"
        aria-level={2}
        variant={small ? 'overline' : 'section'}
        tone={small ? 'soft' : 'strong'}
        style={styles.title}>
        {title}
      </Text>
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    marginTop: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
