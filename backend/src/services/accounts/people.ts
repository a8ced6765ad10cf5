import type { NewProfile, Profile, ProfileChanges, Tier } from '@stargazing/core/schemas';
import { toIso } from '@stargazing/core/time';
import {
  deleteAccount,
  findProfile,
  insertProfile,
  updateProfile,
} from '../../db/accounts/accounts';
import { listSites, type Site } from '../../db/sites/locations';
import { deleteCodesFor } from '../../db/accounts/signInCodes';
import { notFound, signInRequired } from '../../errors';
import { accountDeleted, profileChanged, siteChanged } from '../../events/topics';
import { announceAccess } from '../chat/announcements';
import { leaveChat, resumeMute } from '../chat/deletedAccounts';
import type { Foundation } from '../foundation';
import type { Entitlements } from '../premium/entitlements';
import { createMemoryCache } from '../memoryCache';
import { digest } from './sessions';
import { knownZone } from '../sites/zones';

/** All that a request needs to know about its sender. Shared between requests: do not change it. */
export interface Person {
  profile: Profile;
  tier: Tier;
  sites: readonly Site[];
}

export function siteOf(person: Person, locationId: string): Site {
  const id = locationId.toLowerCase();
  const site = person.sites.find(candidate => candidate.id === id);
  if (!site) {
    throw notFound('That location');
  }
  return site;
}

export function createPeople(foundation: Foundation, entitlements: Entitlements) {
  const { config, db, bus, clock } = foundation;

  const people = createMemoryCache<Person>(foundation, async id => {
    // One at a time, so that a crowd's launches leave gaps for other requests in the database's queue.
    const stored = await findProfile(db, id);
    if (!stored) {
      return undefined;
    }
    const { tier } = await entitlements.current(id);
    const sites = await listSites(db, id);
    const isModerator = config.moderatorEmails.includes(stored.email);
    return { profile: { ...stored, isModerator }, tier, sites };
  });
  for (const topic of [profileChanged, siteChanged, accountDeleted]) {
    bus.subscribe<{ profileId: string }>(topic, ({ profileId }) => people.forget(profileId));
  }

  async function announce(profileId: string): Promise<Profile> {
    await bus.publish(profileChanged, { profileId });
    const person = await people.get(profileId);
    if (!person) {
      throw signInRequired();
    }
    return person.profile;
  }

  return {
    /** From memory. Whoever writes to a profile's row publishes `profileChanged`. */
    find: people.get,

    /** Safe to repeat after a lost reply: the first profile stands. */
    async create(id: string, details: NewProfile): Promise<Profile> {
      const timezone = knownZone(details.timezone);
      await db.transaction().execute(async tx => {
        await insertProfile(tx, { ...details, id, timezone, createdAt: toIso(clock.now()) });
        await resumeMute(tx, id);
      });
      return announce(id);
    },

    async update(id: string, changes: ProfileChanges): Promise<Profile> {
      const timezone = changes.timezone === undefined ? undefined : knownZone(changes.timezone);
      await updateProfile(db, id, { ...changes, timezone });
      return announce(id);
    },

    async deleteAccount(id: string): Promise<void> {
      const blockerIds = await db.transaction().execute(async tx => {
        const blockers = await leaveChat(tx, id, clock.now());
        const account = await deleteAccount(tx, id);
        if (account) {
          await deleteCodesFor(tx, digest(account.email));
        }
        return blockers;
      });
      await bus.publish(accountDeleted, { profileId: id });
      await Promise.all(blockerIds.map(blockerId => announceAccess(bus, blockerId)));
    },
  };
}

export type People = ReturnType<typeof createPeople>;
