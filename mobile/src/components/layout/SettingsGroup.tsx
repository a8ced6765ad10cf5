import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, spacing } from '@theme';
import { Card } from './Card';
import { SectionHeading } from './SectionHeading';
import { Text } from '@components/content/Text';

interface SettingsGroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A card of rows with dividers between them. */
export function SettingsGroup({ title, footer, children }: SettingsGroupProps) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title ? <SectionHeading title={title} small /> : null}
      <Card flush>
        {Children.toArray(children).map((row, index) => (
          <View
            key={typeof row === 'object' && 'key' in row ? row.key : index}
            style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </Card>
      {footer ? (
        <Text variant="caption" tone="soft">
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  group: { gap: spacing.sm },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
