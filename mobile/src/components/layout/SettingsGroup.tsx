import { Children, type ReactNode } from 'react';
import { makeStyles, spacing } from '@theme';
import { Card } from './Card';
import { SectionHeading } from './SectionHeading';
import { Text } from '@components/content/Text';
import { Box } from '@components/primitives/Box';

interface SettingsGroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A card of rows with dividers between them. */
export function SettingsGroup({ title, footer, children }: SettingsGroupProps) {
  const styles = useStyles();
  return (
    <Box style={styles.group}>
      {title ? <SectionHeading title={title} small /> : null}
      <Card flush>
        {Children.toArray(children).map((row, index) => (
          <Box
            key={typeof row === 'object' && 'key' in row ? row.key : index}
            style={index > 0 && styles.divided}>
            {row}
          </Box>
        ))}
      </Card>
      {footer ? (
        <Text variant="caption" tone="soft">
          {footer}
        </Text>
      ) : null}
    </Box>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  group: { gap: spacing.sm },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
