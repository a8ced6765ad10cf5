import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Db } from './database';
import type { Tables } from './tables';

/** A stored location, without what is worked out for a reply. */
export type Site = Selectable<Tables['locations']>;

export const listSites = (db: Db, profileId: string): Promise<Site[]> =>
  db
    .selectFrom('locations')
    .selectAll()
    .where('profileId', '=', profileId)
    .orderBy('sortOrder')
    .execute();

export const insertSite = (db: Db, site: Insertable<Tables['locations']>): Promise<Site> =>
  db.insertInto('locations').values(site).returningAll().executeTakeFirstOrThrow();

export const updateSite = (db: Db, id: string, changes: Updateable<Tables['locations']>) =>
  db
    .updateTable('locations')
    .set({ id, ...changes })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();

export const deleteSite = (db: Db, id: string) =>
  db.deleteFrom('locations').where('id', '=', id).execute();
