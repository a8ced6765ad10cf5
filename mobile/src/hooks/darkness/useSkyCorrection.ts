import type { Location } from '@stargazing/core/schemas';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { describeError } from '@services/requestError';
import { editSite } from '@services/sites/locations';

/** The dialog in which a person says how dark a site is. A choice is saved at once. */
export function useSkyCorrection(site: Location) {
  const [visible, setVisible] = useState(false);
  const saving = useMutation({
    mutationFn: (bortle: number | null) => editSite(site.id, { bortle }),
    onSuccess: () => setVisible(false),
    // If the dialog was closed meanwhile, the failure must still be seen.
    onError: () => setVisible(true),
  });
  const hasAttempt = saving.isPending || saving.isError;
  return {
    open() {
      if (saving.isError) {
        saving.reset();
      }
      setVisible(true);
    },
    dialog: {
      visible,
      value: site.bortle,
      attempt: hasAttempt
        ? { value: saving.variables, error: saving.error && describeError(saving.error) }
        : undefined,
      onChoose: (bortle: number | null) => saving.mutate(bortle),
      onClose: () => setVisible(false),
    },
  };
}
