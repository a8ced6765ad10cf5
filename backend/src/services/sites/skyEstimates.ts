import lights from '@stargazing/core/lights.json';
import type { Coordinates } from '@stargazing/core/schemas';
import { Skyglow } from '@stargazing/core/skyglow';

const skyglow = new Skyglow(lights);

/** Quick enough to work out for each reply, so it is never stored and never out of date. */
export const estimatedSqmAt = (site: Coordinates): number => skyglow.sqmAt(site);
