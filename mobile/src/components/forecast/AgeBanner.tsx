import { isStale } from '@stargazing/core/forecast';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';
import type { SiteView } from '@utils/forecast/siteView';
import { describeError } from '@services/requestError';
import { spacing, useTheme } from '@theme';
import { siteTimeNote } from '@utils/siteTime';
import { Banner } from '@components/feedback/Banner';
import { Icon } from '@components/content/Icon';
import { Text } from '@components/content/Text';

interface AgeBannerProps {
  view: SiteView;
  /** Why the last attempt to update failed, if it did. */
  error: unknown;
  onRetry: () => void;
  retrying: boolean;
}

export function AgeBanner({ view, error, onRetry, retrying }: AgeBannerProps) {
  const { colors } = useTheme();
  const { forecast, format, now, offsetAt } = view;
  const updated = `Updated ${format.age(forecast.fetchedAt, now)}`;
  const stale = isStale(forecast.fetchedAt, now);
  const siteTime = siteTimeNote(offsetAt, now, format);

  if (stale || error) {
    return (
      <Banner
        kind={stale ? 'warning' : 'info'}
        title={stale ? 'Stale' : undefined}
        message={[updated, error && describeError(error), siteTime].filter(Boolean).join(' · ')}
        action={{ label: 'Retry', onPress: onRetry, busy: retrying }}
      />
    );
  }
  return (
    <View role="status" style={styles.line}>
      <Icon icon={Clock} size={14} color={colors.link} />
      <Text variant="caption" tone="soft" style={styles.words}>
        {[updated, siteTime].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: -spacing.xs },
  words: { flex: 1 },
});
