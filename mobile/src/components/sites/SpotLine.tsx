import type { LucideIcon } from 'lucide-react-native';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '@hooks/common/useAnnouncement';
import { spacing, useTheme } from '@theme';
import { Icon } from '@components/content/Icon';
import { Text } from '@components/content/Text';
import { Box } from '@components/primitives/Box';

interface SpotLineProps {
  title: string;
  detail: string;
  note?: string | null;
  icon?: LucideIcon;
  /** Shown at the right. */
  children?: ReactNode;
}

export function SpotLine({ title, detail, note, icon = MapPin, children }: SpotLineProps) {
  const { colors } = useTheme();
  useAnnouncement(title);
  return (
    <Box style={styles.line}>
      <Icon icon={icon} color={colors.accentText} />
      <Box accessible aria-live="polite" style={styles.words}>
        <Text variant="heading" tone="strong" numberOfLines={2}>
          {title}
        </Text>
        <Text testID="spot-detail" variant="caption" tone="soft">
          {detail}
        </Text>
        {note ? (
          <Text variant="caption" tone="accent">
            {note}
          </Text>
        ) : null}
      </Box>
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1, gap: 2 },
});
