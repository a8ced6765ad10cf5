import {
  describeHours,
  describeWaiting,
  MIN_SCORE_RANGE,
  RUN_HOURS_RANGE,
} from '@stargazing/core/alerts';
import type { AlertRule } from '@stargazing/core/alerts';
import type { Location } from '@stargazing/core/schemas';
import { Banner } from '@components/feedback/Banner';
import { Button } from '@components/controls/Button';
import { Card } from '@components/layout/Card';
import { DiscardGuard } from '@components/feedback/DiscardGuard';
import { Screen } from '@components/layout/Screen';
import { SectionHeading } from '@components/layout/SectionHeading';
import { SettingsGroup } from '@components/layout/SettingsGroup';
import { Skeleton } from '@components/feedback/Skeleton';
import { Slider } from '@components/controls/Slider';
import { SwitchRow } from '@components/controls/SwitchRow';
import { useRuleEditor } from '@hooks/alerts/useAlertRuleScreen';
import { useFormatter } from '@hooks/settings/useFormatter';
import { describeError } from '@services/requestError';
import { MailOfferSwitch } from './AlertMailSwitch';
import { RulePreviewCard } from './RulePreviewCard';
import { TimeSlider } from '@components/redLight/TimeSlider';
import { useRedLight } from '@hooks/settings/useRedLight';
import { RuleWarnings } from './RuleWarnings';
import { TimeField } from './TimeField';

export function RuleEditor({ site, stored }: { site: Location; stored: AlertRule | undefined }) {
  const editor = useRuleEditor(site.id, stored);
  const format = useFormatter();
  const { settings, errors, change, preview } = editor;
  const { quietStart, quietEnd } = settings;
  const problem = (errors.quietStart ?? errors.quietEnd ?? errors.root)?.message;

  const QuietTime = useRedLight() ? TimeSlider : TimeField;

  return (
    <Screen
      sky="trails"
      footer={
        <>
          <MailOfferSwitch />
          {problem ? <Banner kind="error" message={problem} /> : null}
          <Button label="Save rule" onPress={editor.save} busy={editor.saving} />
        </>
      }>
      <SettingsGroup>
        <SwitchRow
          label={`Alerts for ${site.name}`}
          description="One a night, and word if it is called off"
          value={settings.enabled}
          onChange={enabled => change({ enabled })}
        />
      </SettingsGroup>
      <RuleWarnings rule={stored} />
      <Card>
        <Slider
          label="Minimum score"
          {...MIN_SCORE_RANGE}
          value={settings.minScore}
          valueText={String(settings.minScore)}
          onChange={minScore => change({ minScore })}
        />
        <Slider
          label="Minimum run"
          {...RUN_HOURS_RANGE}
          value={settings.minRunHours}
          valueText={describeHours(settings.minRunHours)}
          onChange={minRunHours => change({ minRunHours })}
        />
      </Card>
      <SettingsGroup>
        <SwitchRow
          label="Ignore the Moon"
          description="For watching the Moon and planets"
          value={settings.ignoreMoon}
          onChange={ignoreMoon => change({ ignoreMoon })}
        />
      </SettingsGroup>

      <SectionHeading title="What it would catch" small />
      {preview.error ? (
        <Banner
          kind="warning"
          title="No preview"
          message={describeError(preview.error)}
          action={{ label: 'Retry', onPress: preview.refetch, busy: preview.isFetching }}
        />
      ) : preview.data ? (
        <RulePreviewCard site={site} preview={preview.data} />
      ) : (
        <Skeleton cards={1} lines={2} label="Checking the forecast" />
      )}

      <SettingsGroup title="Timing" footer={describeWaiting(settings, format)}>
        <SwitchRow
          label="Remind me"
          description="About two hours before, with the latest forecast"
          value={settings.remind}
          onChange={remind => change({ remind })}
        />
        <SwitchRow
          label="Quiet hours"
          value={quietStart !== null}
          onChange={editor.setQuietHours}
        />
        {quietStart !== null && (
          <QuietTime
            label="From"
            value={quietStart}
            onChange={time => change({ quietStart: time })}
          />
        )}
        {quietEnd !== null && (
          <QuietTime label="Until" value={quietEnd} onChange={time => change({ quietEnd: time })} />
        )}
      </SettingsGroup>

      <DiscardGuard when={editor.hasUnsavedChanges} />
    </Screen>
  );
}
