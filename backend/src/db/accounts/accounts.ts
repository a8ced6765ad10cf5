import type { Insertable } from 'kysely';
import type { ProfileChanges } from '@stargazing/core/schemas';
import type { Db } from '../database';
import type { Tables } from '../tables';

export const ensureAccount = (db: Db, email: string, createdAt: string) =>
  db
    .insertInto('accounts')
    .values({ email, createdAt })
    .onConflict(conflict => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();

export const deleteAccount = (db: Db, id: string) =>
  db.deleteFrom('accounts').where('id', '=', id).returning('email').executeTakeFirst();

export const findProfile = (db: Db, id: string) =>
  db
    .selectFrom('profiles')
    .innerJoin('accounts', 'accounts.id', 'profiles.id')
    .select(['profiles.id', 'accounts.id as authId', 'email', 'displayName', 'profiles.createdAt'])
    .select([
      'mutedUntil',
      'blockedIds',
      'units',
      'windUnit',
      'clock',
      'darkMode',
      'alertEmails',
      'timezone',
    ])
    .where('profiles.id', '=', id)
    .executeTakeFirst();

/** Leaves an existing profile as it is. */
export const insertProfile = (db: Db, profile: Insertable<Tables['profiles']>) =>
  db
    .insertInto('profiles')
    .values(profile)
    .onConflict(conflict => conflict.doNothing())
    .execute();

export const updateProfile = (db: Db, id: string, changes: ProfileChanges) =>
  db
    .updateTable('profiles')
    .set({ id, ...changes })
    .where('id', '=', id)
    .execute();

/** Makes one person's transactions take turns, so that a limit cannot be raced. */
export const lockProfile = (tx: Db, id: string) =>
  tx.selectFrom('profiles').select('id').where('id', '=', id).forNoKeyUpdate().execute();
