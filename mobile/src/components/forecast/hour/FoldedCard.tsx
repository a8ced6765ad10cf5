import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, touch } from '@theme';
import { Icon } from '@components/content/Icon';
import { Text } from '@components/content/Text';
import { Card } from '@components/layout/Card';

interface FoldedCardProps {
  icon: LucideIcon;
  line: string;
  testID?: string;
  children: ReactNode;
}

/** One line that stands for a card until it is tapped. */
export function FoldedCard({ icon, line, testID, children }: FoldedCardProps) {
  const [isOpen, setIsOpen] = useState(false);
  return isOpen ? (
    children
  ) : (
    <Card testID={testID} aria-expanded={false} onPress={() => setIsOpen(true)} style={styles.card}>
      <Icon icon={icon} size={18} />
      <Text style={styles.line}>{line}</Text>
      <Icon icon={ChevronDown} size={18} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: touch.target,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
  },
  line: { flex: 1 },
});
