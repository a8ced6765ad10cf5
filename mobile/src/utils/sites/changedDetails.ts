import type { LocationChanges, SiteDetails } from '@stargazing/core/schemas';

/** Only the fields that differ, so that a save leaves alone what was changed elsewhere. */
export function changedDetails(before: SiteDetails, after: SiteDetails): LocationChanges | null {
  const bortle = after.bortle ?? null;
  const horizonNote = after.horizonNote ?? '';
  const changes = {
    ...(after.name !== before.name && { name: after.name }),
    ...(bortle !== (before.bortle ?? null) && { bortle }),
    ...(horizonNote !== (before.horizonNote ?? '') && { horizonNote }),
  };
  return Object.keys(changes).length > 0 ? changes : null;
}
