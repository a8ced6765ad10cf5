import { DEFAULT_THRESHOLDS } from '@stargazing/core/premium';
import { thresholdsSchema, type Thresholds } from '@stargazing/core/schemas';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { haptics } from '@services/haptics';
import { saveThresholds, thresholdsQuery } from '@services/premium/thresholds';
import { describeError } from '@services/requestError';
import { useEntitlement } from './useEntitlement';
import { useFormatter } from '@hooks/settings/useFormatter';

/** In m/s. The score's wind factor stops falling here, and no telescope stands still in more. */
const STRONGEST_USEFUL_WIND = 15;

const differ = (a: Thresholds, b: Thresholds) =>
  thresholdsSchema.keyof().options.some(field => a[field] !== b[field]);

export function useThresholdsScreen() {
  const format = useFormatter();
  const { isPremium, isPending: tierPending } = useEntitlement();
  const { data: saved, error, refetch } = useQuery({ ...thresholdsQuery, enabled: isPremium });
  const [edits, setEdits] = useState<Partial<Thresholds>>({});

  const saving = useMutation({ mutationFn: saveThresholds, onSuccess: haptics.success });

  const change = (changes: Partial<Thresholds>) => setEdits(held => ({ ...held, ...changes }));

  function formFor(stored: Thresholds) {
    const values = { ...stored, ...edits };
    const unsaved = differ(values, stored);
    return {
      values,
      unsaved,
      change,
      /** The wind slider moves in whole steps of the person's unit, while the server keeps m/s. */
      wind: {
        value: Math.round(format.toWindUnits(values.maxWind)),
        valueText: format.wind(values.maxWind),
        max: Math.round(format.toWindUnits(Math.max(STRONGEST_USEFUL_WIND, stored.maxWind))),
        onChange: (shown: number) =>
          change({ maxWind: Math.round(format.fromWindUnits(shown) * 100) / 100 }),
      },
      isDefault: !differ(values, DEFAULT_THRESHOLDS),
      restoreDefaults: () => change(DEFAULT_THRESHOLDS),
      save: () => saving.mutate(values),
      saving: saving.isPending,
      justSaved: saving.isSuccess && !unsaved,
      failure: saving.error && `Not saved. ${describeError(saving.error)}`,
    };
  }

  return {
    locked: !isPremium && !tierPending,
    form: saved && formFor(saved),
    error,
    retry: () => refetch(),
    percent: format.percent,
  };
}
