import { siteDetailsSchema, type SiteDetails } from '@stargazing/core/schemas';
import { useEffect, useState } from 'react';
import { useAppNavigation } from '@navigation/routes';
import { haptics } from '@services/haptics';
import { useRequestForm } from '@hooks/common/useRequestForm';

/** A site's details as a form, which leaves its screen once it is saved. */
export function useSiteForm(start: SiteDetails, save: (details: SiteDetails) => Promise<void>) {
  const navigation = useAppNavigation();
  const [isDone, setIsDone] = useState(false);
  const request = useRequestForm(
    siteDetailsSchema,
    { name: start.name, bortle: start.bortle ?? null, horizonNote: start.horizonNote ?? '' },
    async details => {
      await save(details);
      haptics.success();
      setIsDone(true);
    }
  );

  // After the render that lifts the guard on unsaved changes.
  useEffect(() => {
    if (isDone) {
      navigation.popTo('Locations');
    }
  }, [isDone, navigation]);

  const { isDirty } = request.form.formState;
  return {
    ...request,
    /** Leaves with no question asked. */
    abandon: () => setIsDone(true),
    isDone,
    busy: request.busy || isDone,
    hasUnsaved: isDirty && !isDone,
  };
}

export type SiteForm = ReturnType<typeof useSiteForm>;
