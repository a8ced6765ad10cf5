import { zodResolver } from '@hookform/resolvers/zod';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { ruleSettingsSchema, type AlertRule, type RuleSettings } from '@stargazing/core/alerts';
import { useAppNavigation } from '@navigation/routes';
import { previewQuery } from '@services/alerts/alertRules';
import { haptics } from '@services/haptics';
import { quietHoursOf, rememberQuietHours } from '@store/alertChoices';
import { showRequestError } from '@utils/formErrors';
import { settingsOf, useAlertRules, useSaveRule } from './useAlertRules';
import { useLocation } from '@hooks/sites/useLocations';

const PREVIEW_DELAY_MS = 250;
const NO_QUIET_HOURS = { quietStart: null, quietEnd: null };

export function useAlertRuleScreen(locationId: string) {
  const site = useLocation(locationId);
  const rules = useAlertRules();
  return {
    site: site.data,
    rule: rules.data?.find(rule => rule.locationId === locationId),
    isLoaded: site.data !== undefined && rules.data !== undefined,
    error: site.error ?? rules.error,
    retry: () => Promise.all([site.refetch(), rules.refetch()]),
    retrying: site.isFetching || rules.isFetching,
  };
}

/** Follows the settings once the thumb has come to rest, and only while they are valid. */
function useLivePreview(locationId: string, settings: RuleSettings) {
  const [settled, setSettled] = useState(settings);
  useEffect(() => {
    const valid = ruleSettingsSchema.safeParse(settings).data;
    const timer = setTimeout(() => valid && setSettled(valid), PREVIEW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [settings]);
  return useQuery({
    ...previewQuery(locationId, { ...settled, enabled: true }),
    placeholderData: keepPreviousData,
  });
}

export function useRuleEditor(locationId: string, stored: AlertRule | undefined) {
  const navigation = useAppNavigation();
  const saving = useSaveRule(locationId, stored);
  const form = useForm({
    resolver: zodResolver(ruleSettingsSchema),
    values: settingsOf(stored),
    resetOptions: { keepDirtyValues: true },
  });
  const settings = useWatch({ control: form.control }) as RuleSettings;
  const preview = useLivePreview(locationId, settings);

  function change(changes: Partial<RuleSettings>) {
    // Someone who starts to shape a site's first rule means it to be on.
    const isFirstTouch = !stored && !form.formState.isDirty;
    const all = isFirstTouch ? { enabled: true, ...changes } : changes;
    for (const [field, value] of Object.entries(all)) {
      form.setValue(field as keyof RuleSettings, value, { shouldDirty: true });
    }
    void form.trigger();
  }

  function setQuietHours(isOn: boolean) {
    if (!isOn && ruleSettingsSchema.safeParse(settings).success) {
      rememberQuietHours(locationId, settings);
    }
    change(isOn ? quietHoursOf(locationId) : NO_QUIET_HOURS);
  }

  const save = form.handleSubmit(valid =>
    saving.mutateAsync(valid).then(haptics.success, error => showRequestError(form, error))
  );

  useEffect(() => {
    if (saving.isSuccess) {
      navigation.goBack();
    }
  }, [navigation, saving.isSuccess]);

  return {
    settings,
    errors: form.formState.errors,
    hasUnsavedChanges: form.formState.isDirty && !saving.isSuccess,
    change,
    setQuietHours,
    preview,
    save,
    saving: saving.isPending,
  };
}
