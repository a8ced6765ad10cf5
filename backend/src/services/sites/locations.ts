import { distanceKm } from '@stargazing/core/geo';
import {
  MAX_SAVED_SITES,
  type Coordinates,
  type Location,
  type LocationChanges,
  type NewLocation,
  type Tonight,
} from '@stargazing/core/schemas';
import { toIso } from '@stargazing/core/time';
import { lockProfile } from '../../db/accounts/accounts';
import {
  deleteSite,
  findSiteByClientId,
  insertSite,
  listSites,
  updateSite,
  type Site,
} from '../../db/sites/locations';
import { ApiError, notFound } from '../../errors';
import { siteChanged } from '../../events/topics';
import type { Foundation } from '../foundation';
import { siteOf, type Person } from '../accounts/people';
import type { SiteForecasts } from './siteForecasts';
import { estimatedSqmAt } from './skyEstimates';
import { utcOffsetsIn, zoneAt } from './zones';

const CURRENT_ROW = { name: 'Current location', isCurrent: true, sortOrder: 0 };

const SAME_SKY_KM = 1;

// Enough for the phone to say, offline, in which month dark nights return.
const OFFSET_DAYS = 400;

type Change = NonNullable<typeof siteChanged.payload>['change'];

const currentRowIsFixed = (action: string) =>
  new ApiError(409, 'current_location_fixed', `The current location cannot be ${action}`);

const blankToNull = (note: string | null | undefined) => (note === '' ? null : note);

export function createLocations({ db, bus, clock }: Foundation, forecasts: SiteForecasts) {
  const toLocation = (site: Site, tonight: Tonight | null = null): Location => ({
    ...site,
    estimatedSqm: estimatedSqmAt(site),
    utcOffsets: utcOffsetsIn(site.timezone, clock.now(), OFFSET_DAYS),
    tonight,
    budgetProblem: tonight ? undefined : forecasts.refusalAt(site),
  });

  const announce = (site: Site, change: Change) =>
    bus.publish(siteChanged, { profileId: site.profileId, locationId: site.id, change });

  async function saved(person: Person, site: Site | undefined, change: Change): Promise<Location> {
    if (!site) {
      throw notFound('That location');
    }
    await announce(site, change);
    if (change !== 'edited') {
      forecasts.startFetchIfOld(site);
    }
    const [tonight] = await forecasts.tonightAt([site], person.tier);
    return toLocation(site, tonight);
  }

  async function remove(site: Site) {
    await deleteSite(db, site.id);
    await announce(site, 'removed');
  }

  return {
    async list({ sites, tier }: Person): Promise<Location[]> {
      const tonights = await forecasts.tonightAt(sites, tier);
      return sites.map((site, index) => toLocation(site, tonights[index]));
    },

    async add(person: Person, details: NewLocation): Promise<Location> {
      const profileId = person.profile.id;
      const timezone = zoneAt(details);
      const site = await db.transaction().execute(async tx => {
        await lockProfile(tx, profileId);
        const first =
          details.clientId && (await findSiteByClientId(tx, profileId, details.clientId));
        if (first) {
          return first;
        }
        const others = (await listSites(tx, profileId)).filter(other => !other.isCurrent);
        if (others.length >= MAX_SAVED_SITES) {
          const message = `You can save up to ${MAX_SAVED_SITES} locations. Delete one to add another`;
          throw new ApiError(409, 'site_limit', message);
        }
        return insertSite(tx, {
          ...details,
          horizonNote: blankToNull(details.horizonNote),
          profileId,
          timezone,
          isCurrent: false,
          sortOrder: (others.at(-1)?.sortOrder ?? 0) + 1,
          createdAt: toIso(clock.now()),
        });
      });
      return saved(person, site, 'added');
    },

    async edit(person: Person, id: string, changes: LocationChanges): Promise<Location> {
      const site = siteOf(person, id);
      if (site.isCurrent && (changes.name ?? site.name) !== site.name) {
        throw currentRowIsFixed('renamed');
      }
      const horizonNote = blankToNull(changes.horizonNote);
      return saved(person, await updateSite(db, site.id, { ...changes, horizonNote }), 'edited');
    },

    async remove(person: Person, id: string): Promise<void> {
      const site = siteOf(person, id);
      if (site.isCurrent) {
        throw currentRowIsFixed('deleted');
      }
      await remove(site);
    },

    /** The Current row keeps its id as it moves, and so its alert rule. */
    async moveCurrent(person: Person, position: Coordinates): Promise<Location> {
      const profileId = person.profile.id;
      const place = { ...position, timezone: zoneAt(position) };
      const [site, change] = await db.transaction().execute(async tx => {
        await lockProfile(tx, profileId);
        const current = (await listSites(tx, profileId)).find(other => other.isCurrent);
        if (current) {
          // The class that the person gave describes the sky that they have left.
          const bortle = distanceKm(current, position) > SAME_SKY_KM ? null : current.bortle;
          return [await updateSite(tx, current.id, { ...place, bortle }), 'moved'] as const;
        }
        const row = { ...CURRENT_ROW, ...place, profileId, createdAt: toIso(clock.now()) };
        return [await insertSite(tx, row), 'added'] as const;
      });
      return saved(person, site, change);
    },

    async forgetCurrent(person: Person): Promise<void> {
      const current = person.sites.find(site => site.isCurrent);
      if (current) {
        await remove(current);
      }
    },
  };
}

export type Locations = ReturnType<typeof createLocations>;
