import type { Insertable } from 'kysely';
import type { Db } from '../database';
import type { Tables } from '../tables';

export const insertSession = (db: Db, session: Insertable<Tables['sessions']>) =>
  db.insertInto('sessions').values(session).execute();

export const findSession = (db: Db, tokenHash: string, usedSince: string) =>
  db
    .selectFrom('sessions')
    .select(['id', 'accountId', 'tokenHash', 'lastUsedAt'])
    .where('tokenHash', '=', tokenHash)
    .where('lastUsedAt', '>=', usedSince)
    .executeTakeFirst();

export const touchSession = (db: Db, id: string, lastUsedAt: string) =>
  db.updateTable('sessions').set({ lastUsedAt }).where('id', '=', id).execute();

export const deleteSession = (db: Db, id: string) =>
  db.deleteFrom('sessions').where('id', '=', id).execute();

export const deleteIdleSessions = (db: Db, usedBefore: string) =>
  db.deleteFrom('sessions').where('lastUsedAt', '<', usedBefore).execute();
