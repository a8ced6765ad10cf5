import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Db } from '../database';
import type { Tables } from '../tables';

// Listed, since other features add columns of their own.
const COLUMNS = [
  'id',
  'profileId',
  'name',
  'lat',
  'lon',
  'timezone',
  'bortle',
  'horizonNote',
  'isCurrent',
  'sortOrder',
  'createdAt',
] as const;

/** A stored location, without what is worked out for a reply. */
export type Site = Pick<Selectable<Tables['locations']>, (typeof COLUMNS)[number]>;

export const listSites = (db: Db, profileId: string): Promise<Site[]> =>
  db
    .selectFrom('locations')
    .select(COLUMNS)
    .where('profileId', '=', profileId)
    .orderBy('sortOrder')
    .execute();

export const findSiteByClientId = (db: Db, profileId: string, clientId: string) =>
  db
    .selectFrom('locations')
    .select(COLUMNS)
    .where('profileId', '=', profileId)
    .where('clientId', '=', clientId)
    .executeTakeFirst();

export const insertSite = (db: Db, site: Insertable<Tables['locations']>): Promise<Site> =>
  db.insertInto('locations').values(site).returning(COLUMNS).executeTakeFirstOrThrow();

export const updateSite = (db: Db, id: string, changes: Updateable<Tables['locations']>) =>
  db
    .updateTable('locations')
    .set({ id, ...changes })
    .where('id', '=', id)
    .returning(COLUMNS)
    .executeTakeFirst();

export const deleteSite = (db: Db, id: string) =>
  db.deleteFrom('locations').where('id', '=', id).execute();
