import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAlertDelivery } from '@hooks/alerts/useAlertDelivery';
import { useNow } from '@hooks/common/useNow';
import { openForecast } from '@navigation/navigationRef';
import { dismissAlertBanner, useAlertBanners } from '@store/alertBanner';
import { layout, makeStyles, radii, spacing, tint, useTheme } from '@theme';
import { Icon } from '@components/content/Icon';
import { IconButton } from '@components/controls/IconButton';
import { Text } from '@components/content/Text';
import { Touchable } from '@components/controls/Touchable';

/** Keeps alerts coming while someone is signed in, and shows the newest above the screens. */
export function AlertDelivery() {
  const styles = useStyles();
  const { colors } = useTheme();
  useAlertDelivery();
  const now = useNow();
  const notice = useAlertBanners(({ notices }) => notices.find(({ endsAt }) => endsAt > now));
  const insets = useSafeAreaInsets();
  if (!notice) {
    return null;
  }
  const dismiss = () => dismissAlertBanner(notice.id);
  return (
    <View style={[styles.strip, { paddingTop: insets.top + spacing.sm }]}>
      <View role="alert" aria-live="assertive" style={styles.banner}>
        <Touchable
          accessibilityHint="Opens that night's forecast"
          onPress={() => {
            dismiss();
            openForecast(notice.target);
          }}
          style={styles.message}>
          <Icon icon={Sparkles} color={colors.good} />
          <View style={styles.words}>
            <Text variant="heading" tone="strong">
              {notice.title}
            </Text>
            {notice.body.split('\n').map((line, index) => (
              <Text key={index} numberOfLines={4}>
                {line}
              </Text>
            ))}
          </View>
        </Touchable>
        <IconButton icon={X} label="Dismiss alert" color={colors.textSoft} onPress={dismiss} />
      </View>
    </View>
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
    borderColor: tint(colors.good, 0.4),
    borderWidth: 1,
    borderRadius: radii.panel,
  },
  message: { flex: 1, flexDirection: 'row', gap: spacing.md, padding: spacing.md, paddingRight: 0 },
  words: { flex: 1, gap: 6 },
}));
