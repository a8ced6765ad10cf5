import { groupedBy } from '../groupedBy';

/** Batches of about `size` that keep a person's sites together, so that they share a notification. */
export function batchesByPerson<Site extends { profileId: string }>(
  sites: readonly Site[],
  size: number
): Site[][] {
  const batches: Site[][] = [];
  for (const own of groupedBy(sites, site => site.profileId).values()) {
    const last = batches.at(-1);
    if (last && last.length < size) {
      last.push(...own);
    } else {
      batches.push(own);
    }
  }
  return batches;
}
