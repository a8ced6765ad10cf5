import type { Location } from '@stargazing/core/schemas';
import { useState } from 'react';
import { editSite } from '@services/sites/locations';
import { changedDetails } from '@utils/sites/changedDetails';
import { useSiteForm } from './useSiteForm';

export function useEditLocationScreen(site: Location) {
  const details = useSiteForm(site, async edited => {
    const changes = changedDetails(site, edited);
    if (changes) {
      await editSite(site.id, changes);
    }
  });
  const [deleteRequests, setDeleteRequests] = useState(0);

  return {
    details,
    deleteRequests,
    askToDelete: () => setDeleteRequests(count => count + 1),
  };
}
