import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet } from 'react-native';
import { Badge } from '@components/content/Badge';
import { Banner } from '@components/feedback/Banner';
import { Button } from '@components/controls/Button';
import { Card } from '@components/layout/Card';
import { Dialog } from '@components/feedback/Dialog';
import { Emblem } from '@components/content/Emblem';
import { PremiumPausedBanner } from '@components/premium/PremiumPausedBanner';
import { Screen } from '@components/layout/Screen';
import { SettingsGroup } from '@components/layout/SettingsGroup';
import { SettingsRow } from '@components/controls/SettingsRow';
import { Skeleton } from '@components/feedback/Skeleton';
import { ErrorState } from '@components/feedback/StateViews';
import { Text } from '@components/content/Text';
import { Box } from '@components/primitives/Box';
import { useSubscriptionScreen } from '@hooks/premium/useSubscriptionScreen';
import type { ScreenProps } from '@navigation/routes';
import { spacing } from '@theme';

export function SubscriptionScreen({ navigation }: ScreenProps<'Subscription'>) {
  const subscription = useSubscriptionScreen();
  const { plan, loadError, recheck, checking, button, failure, notice } = subscription;
  const { confirmingEnd, setConfirmingEnd } = subscription;

  if (!plan) {
    return (
      <Screen sky="trails">
        {loadError ? <ErrorState error={loadError} onRetry={recheck} /> : <Skeleton cards={2} />}
      </Screen>
    );
  }

  return (
    <Screen sky="trails">
      {plan.warning ? (
        <Banner
          kind="warning"
          {...plan.warning}
          action={{ label: 'Retry', onPress: recheck, busy: checking }}
        />
      ) : (
        <PremiumPausedBanner />
      )}
      <Card style={styles.plan}>
        <Emblem icon={Sparkles} status={plan.isPremium ? 'good' : 'neutral'} />
        <Box style={styles.words}>
          <Text role="heading" aria-level={2} variant="section" tone="strong">
            {plan.isPremium ? 'Premium' : 'Free plan'}
          </Text>
          <Text tone="soft">
            {plan.isPremium ? '7 days, hour by hour' : '3 days, in 3-hour blocks'}
          </Text>
          {plan.isPremium && plan.isTest && <Badge label="Test purchase" status="info" />}
        </Box>
      </Card>

      {plan.isPremium ? (
        <>
          <SettingsGroup>
            <SettingsRow
              label="Personal fit used"
              description="Starts again on Monday"
              value={plan.allowance}
            />
            {plan.paidUntil && <SettingsRow label="Paid until" value={plan.paidUntil} />}
            <SettingsRow label="Last checked" value={plan.checked} />
          </SettingsGroup>
          {plan.isTest ? (
            <Button
              label="End test purchase"
              variant="danger"
              onPress={() => setConfirmingEnd(true)}
            />
          ) : (
            <Text tone="soft">To change or cancel it, go to the store where you bought it.</Text>
          )}
        </>
      ) : (
        <>
          {failure && <Banner kind="error" message={failure} />}
          {notice && <Banner message={notice} />}
          <Button label="See what Premium adds" onPress={() => navigation.navigate('Paywall')} />
          <Button label="Restore a purchase" variant="plain" {...button('restore')} />
        </>
      )}

      <Dialog
        visible={confirmingEnd}
        title="End the test purchase?"
        message="You go back to the free plan at once. Your thresholds are kept for next time."
        error={failure}
        actions={[{ label: 'End Premium', variant: 'danger', ...button('endTest') }]}
        onClose={() => setConfirmingEnd(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  plan: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  words: { flex: 1, gap: spacing.xs },
});
