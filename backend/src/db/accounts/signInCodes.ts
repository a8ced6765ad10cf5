import { sql, type Insertable } from 'kysely';
import type { Db } from '../database';
import type { Tables } from '../tables';

export type Requester = 'emailHash' | 'callerHash';

/** Holds off other transactions for the same requester until this one ends. */
export const lockRequester = (tx: Db, hash: string) =>
  sql`select pg_advisory_xact_lock(hashtextextended(${hash}, 0))`.execute(tx);

/** When a requester's nth most recent code was made. */
export async function nthLatestCodeAt(db: Db, by: Requester, hash: string, nth: number) {
  const code = await db
    .selectFrom('signInCodes')
    .select('createdAt')
    .where(by, '=', hash)
    .orderBy('createdAt', 'desc')
    .offset(nth - 1)
    .limit(1)
    .executeTakeFirst();
  return code?.createdAt;
}

export const insertCode = (db: Db, code: Insertable<Tables['signInCodes']>) =>
  db.insertInto('signInCodes').values(code).execute();

export const lockLatestCode = (tx: Db, emailHash: string) =>
  tx
    .selectFrom('signInCodes')
    .selectAll()
    .where('emailHash', '=', emailHash)
    .orderBy('sequence', 'desc')
    .limit(1)
    .forUpdate()
    .executeTakeFirst();

export const setTriesLeft = (db: Db, id: string, triesLeft: number) =>
  db.updateTable('signInCodes').set({ triesLeft }).where('id', '=', id).execute();

export const deleteUntriedCode = (db: Db, id: string, allTries: number) =>
  db.deleteFrom('signInCodes').where('id', '=', id).where('triesLeft', '=', allTries).execute();

export const deleteCodesFor = (db: Db, emailHash: string) =>
  db.deleteFrom('signInCodes').where('emailHash', '=', emailHash).execute();

export const deleteCodesBefore = (db: Db, time: string) =>
  db.deleteFrom('signInCodes').where('createdAt', '<', time).execute();
