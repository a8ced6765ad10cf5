import Lock from 'lucide-react-native/icons/lock';
import { Banner } from '@components/feedback/Banner';
import { Button } from '@components/controls/Button';
import { Card } from '@components/layout/Card';
import { DiscardGuard } from '@components/feedback/DiscardGuard';
import { Screen } from '@components/layout/Screen';
import { SegmentedControl } from '@components/controls/SegmentedControl';
import { Skeleton } from '@components/feedback/Skeleton';
import { Slider } from '@components/controls/Slider';
import { EmptyState, ErrorState } from '@components/feedback/StateViews';
import { Text } from '@components/content/Text';
import { useThresholdsScreen } from '@hooks/premium/useThresholdsScreen';
import type { ScreenProps } from '@navigation/routes';
import { describeError } from '@services/requestError';

const DARKNESS = [
  { value: 'astro', label: 'Astronomical' },
  { value: 'nautical', label: 'Nautical' },
] as const;

const DARKNESS_HINTS = {
  astro: 'The sun is at least 12° below the horizon: dark enough for faint objects.',
  nautical: 'The sun is at least 6° below the horizon: enough for planets and bright stars.',
};

const PERCENT = { min: 0, max: 100, step: 5 };

export function ThresholdsScreen({ navigation }: ScreenProps<'Thresholds'>) {
  const { locked, form, error, retry, percent } = useThresholdsScreen();

  if (locked || !form) {
    return (
      <Screen sky="trails">
        {locked ? (
          <EmptyState
            icon={Lock}
            title="Thresholds are part of Premium"
            message="Set your own limits, and see which hours meet them."
            action={{ label: 'See Premium', onPress: () => navigation.navigate('Paywall') }}
          />
        ) : error ? (
          <ErrorState error={error} onRetry={retry} />
        ) : (
          <Skeleton cards={4} lines={2} />
        )}
      </Screen>
    );
  }

  const { values, change } = form;
  const footer = (
    <>
      {form.failure && <Banner kind="error" message={form.failure} />}
      {form.justSaved && <Banner kind="success" message="Thresholds saved." />}
      <Button label="Save" onPress={form.save} busy={form.saving} disabled={!form.unsaved} />
    </>
  );

  return (
    <Screen sky="trails" footer={footer}>
      {error && (
        <Banner
          kind="warning"
          title={describeError(error)}
          message="These are your last known thresholds."
          action={{ label: 'Retry', onPress: retry }}
        />
      )}
      <Text tone="soft">
        Open a dark hour in a forecast, and Personal fit says whether it meets these limits. They do
        not change the sky score.
      </Text>
      <Card>
        <Slider
          label="Maximum cloud"
          {...PERCENT}
          value={values.maxCloud}
          valueText={percent(values.maxCloud)}
          onChange={maxCloud => change({ maxCloud })}
        />
        <Slider
          label="Maximum moon illumination"
          hint="Counts only while the moon is up."
          {...PERCENT}
          value={values.maxMoonIllum}
          valueText={percent(values.maxMoonIllum)}
          onChange={maxMoonIllum => change({ maxMoonIllum })}
        />
        <Slider label="Maximum wind" min={0} {...form.wind} />
      </Card>
      <Card>
        <Text variant="large" tone="strong">
          Minimum darkness
        </Text>
        <SegmentedControl
          label="Minimum darkness"
          options={DARKNESS}
          value={values.minDarkness}
          onChange={minDarkness => change({ minDarkness })}
        />
        <Text variant="caption" tone="faint">
          {DARKNESS_HINTS[values.minDarkness]}
        </Text>
      </Card>
      {!form.isDefault && (
        <Button label="Reset to defaults" variant="plain" compact onPress={form.restoreDefaults} />
      )}
      <DiscardGuard when={form.unsaved} />
    </Screen>
  );
}
