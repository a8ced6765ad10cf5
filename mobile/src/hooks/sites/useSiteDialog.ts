import { siteDetailsSchema, type Location } from '@stargazing/core/schemas';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useAppNavigation } from '@navigation/routes';
import { haptics } from '@services/haptics';
import { describeError } from '@services/requestError';
import { deleteSite, editSite } from '@services/sites/locations';
import { useRequestForm } from '@hooks/common/useRequestForm';

export type SiteStep = 'menu' | 'rename' | 'discard' | 'delete';

export interface SiteRequest {
  site: Location;
  step: SiteStep;
  onDeleted?: () => void;
}

const renameSchema = siteDetailsSchema.pick({ name: true });

export function useSiteDialog({ site, step: firstStep, onDeleted }: SiteRequest) {
  const navigation = useAppNavigation();
  const [step, setStep] = useState(firstStep);
  const [visible, setVisible] = useState(true);
  const hide = () => setVisible(false);

  const rename = useRequestForm(renameSchema, { name: site.name }, async changes => {
    await editSite(site.id, changes);
    haptics.success();
    hide();
  });
  const { isDirty } = rename.form.formState;
  const deletion = useMutation({
    mutationFn: () => deleteSite(site),
    onSuccess: () => {
      haptics.success();
      hide();
      onDeleted?.();
    },
  });

  return {
    step,
    setStep,
    visible,
    hide,
    rename,
    deletion: {
      confirm: () => deletion.mutate(),
      busy: deletion.isPending,
      error: deletion.error && describeError(deletion.error),
    },
    close() {
      if (step === 'discard') {
        setStep('rename');
      } else if (step === 'rename' && isDirty) {
        setStep('discard');
      } else {
        hide();
      }
    },
    goTo(screen: 'EditLocation' | 'AlertRule') {
      hide();
      navigation.navigate(screen, { locationId: site.id });
    },
  };
}
