import CloudOff from 'lucide-react-native/icons/cloud-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@components/content/Icon';
import { Text } from '@components/content/Text';
import { IconButton } from '@components/controls/IconButton';
import { Touchable } from '@components/controls/Touchable';
import { Box } from '@components/primitives/Box';
import { useAlertDelivery } from '@hooks/alerts/useAlertDelivery';
import { useAlertBanner } from '@hooks/alerts/useUnopenedAlerts';
import { useAnnouncement } from '@hooks/common/useAnnouncement';
import { layout, makeStyles, radii, spacing, tint, useTheme } from '@theme';

const ICONS = { good: Sparkles, fair: TriangleAlert, poor: CloudOff };

/** Keeps alerts coming while someone is signed in, and sums up the unopened ones above the screens. */
export function AlertDelivery() {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useAlertDelivery();
  const banner = useAlertBanner();
  useAnnouncement(banner && `${banner.title}. ${banner.summary}`);
  if (!banner) {
    return null;
  }
  const color = colors[banner.status];
  return (
    <Box style={[styles.strip, { paddingTop: insets.top + spacing.sm }]}>
      <Box
        role="alert"
        aria-live="assertive"
        style={[styles.banner, { borderColor: tint(color, 0.4) }]}>
        <Touchable accessibilityHint={banner.hint} onPress={banner.open} style={styles.message}>
          <Icon icon={ICONS[banner.status]} color={color} />
          <Box style={styles.words}>
            <Text variant="heading" tone="strong" numberOfLines={2}>
              {banner.title}
            </Text>
            <Text numberOfLines={3}>{banner.summary}</Text>
          </Box>
        </Touchable>
        <IconButton
          icon={X}
          label="Dismiss alert"
          color={colors.textSoft}
          onPress={banner.dismiss}
        />
      </Box>
    </Box>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  strip: { alignItems: 'center', paddingHorizontal: spacing.sm },
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    width: '100%',
    maxWidth: layout.formWidth,
    backgroundColor: colors.muted,
    borderWidth: 1,
    borderRadius: radii.panel,
  },
  message: { flex: 1, flexDirection: 'row', gap: spacing.md, padding: spacing.md, paddingRight: 0 },
  words: { flex: 1, gap: 2 },
}));
