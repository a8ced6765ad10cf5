import FlaskConical from 'lucide-react-native/icons/flask-conical';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '@hooks/common/useAnnouncement';
import { useIsOnline } from '@hooks/common/useIsOnline';
import { useServerInfo } from '@hooks/common/useServerInfo';
import { layout, makeStyles, spacing, useTheme } from '@theme';
import { Icon } from '@components/content/Icon';
import { Text } from '@components/content/Text';
import { Box } from '@components/primitives/Box';

const OFFLINE = { icon: WifiOff, title: 'Offline', line: 'Showing what is saved' };
const SAMPLE = { icon: FlaskConical, title: 'Sample weather', line: 'Not a real forecast' };

/** The one strip above the screens. It shows the most urgent status, if there is any. */
export function StatusStrip() {
  const styles = useStyles();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const online = useIsOnline();
  const sampleWeather = useServerInfo()?.sampleWeather;
  useAnnouncement(online ? null : OFFLINE.title);
  if (online && !sampleWeather) {
    return null;
  }
  const { icon, title, line } = online ? SAMPLE : OFFLINE;
  return (
    <Box role="status" aria-live="polite" style={[styles.strip, { paddingTop: top + PADDING }]}>
      <Icon icon={icon} size={14} color={colors.fair} />
      <Text variant="captionStrong" tone="strong">
        {title}
      </Text>
      <Text variant="caption" tone="soft" style={styles.line}>
        {!online && sampleWeather ? 'Showing saved sample weather' : line}
      </Text>
    </Box>
  );
}

const PADDING = 6;

const useStyles = makeStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: layout.gutter,
    paddingBottom: PADDING,
    backgroundColor: colors.strip,
  },
  line: { flexShrink: 1 },
}));
