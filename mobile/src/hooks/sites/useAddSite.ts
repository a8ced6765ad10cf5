import type { Location, NewLocation } from '@stargazing/core/schemas';
import { nanoid } from 'nanoid/non-secure';
import { useState } from 'react';
import { addSite, editSite } from '@services/sites/locations';
import { changedDetails } from '@utils/sites/changedDetails';

/** Saves a site. From one screen a place is saved once, however often a lost reply is retried. */
export function useAddSite(): (details: NewLocation) => Promise<Location> {
  const [visitId] = useState(nanoid);
  return async details => {
    const site = await addSite({
      ...details,
      clientId: `${visitId} ${details.lat} ${details.lon}`,
    });
    // A retry is answered with the first try's site, which lacks anything typed since.
    const changes = changedDetails(site, details);
    return changes ? editSite(site.id, changes) : site;
  };
}
