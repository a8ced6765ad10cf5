import type { Location } from '@stargazing/core/schemas';
import { useState } from 'react';
import { editSite } from '@services/sites/locations';
import { useSiteForm } from './useSiteForm';

export function useEditLocationScreen(site: Location) {
  const details = useSiteForm(site, changes => editSite(site.id, changes));
  const [deleteRequests, setDeleteRequests] = useState(0);

  return {
    details,
    deleteRequests,
    askToDelete: () => setDeleteRequests(count => count + 1),
  };
}
