import { WEEKLY_FIT_ALLOWANCE } from '@stargazing/core/schemas';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Telescope from 'lucide-react-native/icons/telescope';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Banner } from '@components/feedback/Banner';
import { Button } from '@components/controls/Button';
import { Emblem } from '@components/content/Emblem';
import { Screen } from '@components/layout/Screen';
import { SettingsGroup } from '@components/layout/SettingsGroup';
import { PremiumPausedBanner } from '@components/premium/PremiumPausedBanner';
import { SettingsRow } from '@components/controls/SettingsRow';
import { Text } from '@components/content/Text';
import { Box } from '@components/primitives/Box';
import { usePaywallScreen } from '@hooks/premium/usePaywallScreen';
import { layout, spacing } from '@theme';

const BENEFITS = [
  {
    icon: CalendarDays,
    label: '7-day window',
    description: 'Seven nights in place of three, to pick the best one for a trip.',
  },
  {
    icon: Clock,
    label: 'Hourly personalized forecasts',
    description: `A score for every hour, and ${WEEKLY_FIT_ALLOWANCE} hours a week judged by your own standards.`,
  },
  {
    icon: SlidersHorizontal,
    label: 'Personal thresholds',
    description: 'Set how much cloud, moon, wind and twilight you will put up with.',
  },
];

const ROOMY_HEIGHT = 720;

export function PaywallScreen() {
  const { height } = useWindowDimensions();
  const { isPremium, isPaused, forSale, button, failure, notice, leave } = usePaywallScreen();

  const footer = isPremium ? (
    <>
      <Banner kind="success" message="You have Premium." />
      <Button label="Done" onPress={leave} />
    </>
  ) : (
    <>
      {failure && <Banner kind="error" message={failure} />}
      {notice && <Banner kind="warning" message={notice} />}
      {!failure && !notice && (
        <Banner
          icon={FlaskConical}
          message={
            forSale
              ? 'Test purchase. Nothing is charged.'
              : 'Premium is not on sale on this server.'
          }
        />
      )}
      {forSale && <Button label="Buy" {...button('buy')} />}
      <Button label="Restore" variant="plain" {...button('restore')} />
    </>
  );

  return (
    <Screen
      maxWidth={layout.formWidth}
      contentStyle={styles.page}
      footer={isPaused ? <PremiumPausedBanner /> : footer}>
      <Box style={styles.intro}>
        {height >= ROOMY_HEIGHT && <Emblem icon={Telescope} />}
        <Text role="heading" aria-level={2} variant="title" tone="strong" align="center">
          Plan the whole week
        </Text>
        <Text tone="soft" align="center">
          Alerts, chat and your saved sites stay free.
        </Text>
      </Box>
      <SettingsGroup>
        {BENEFITS.map(benefit => (
          <SettingsRow key={benefit.label} {...benefit} />
        ))}
      </SettingsGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { justifyContent: 'center', gap: spacing.lg },
  intro: { alignItems: 'center', gap: spacing.sm },
});
