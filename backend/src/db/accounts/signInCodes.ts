import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import type { Db } from '../database';
import type { Tables } from '../tables';

export type SignInCode = Selectable<Tables['signInCodes']>;
export type Requester = Pick<SignInCode, 'emailHash' | 'callerHash'>;

/** Holds off other transactions for the same email or caller until this one ends. */
export const lockRequester = (tx: Db, hash: string) =>
  sql`select pg_advisory_xact_lock(hashtextextended(${hash}, 0))`.execute(tx);

/** The codes made within a span for an email or for a caller, newest first. */
export const listCodes = (
  db: Db,
  by: keyof Requester,
  hash: string,
  [from, to]: [string, string]
) =>
  db
    .selectFrom('signInCodes')
    .selectAll()
    .where(by, '=', hash)
    .where('createdAt', '>', from)
    .where('createdAt', '<=', to)
    .orderBy('sequence', 'desc')
    .execute();

export const insertCode = (db: Db, code: Insertable<Tables['signInCodes']>) =>
  db.insertInto('signInCodes').values(code).execute();

export const updateCode = (db: Db, id: string, changes: Updateable<Tables['signInCodes']>) =>
  db.updateTable('signInCodes').set(changes).where('id', '=', id).execute();

export const spendCodesFor = (db: Db, emailHash: string) =>
  db.updateTable('signInCodes').set({ isSpent: true }).where('emailHash', '=', emailHash).execute();

export const deleteUntriedCode = (db: Db, id: string, allTries: number) =>
  db
    .deleteFrom('signInCodes')
    .where('id', '=', id)
    .where('triesLeftElsewhere', '=', allTries)
    .execute();

export const deleteCodesFor = (db: Db, emailHash: string) =>
  db.deleteFrom('signInCodes').where('emailHash', '=', emailHash).execute();

export const deleteCodesBefore = (db: Db, time: string) =>
  db.deleteFrom('signInCodes').where('createdAt', '<', time).execute();
