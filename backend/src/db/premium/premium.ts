import type { Thresholds } from '@stargazing/core/schemas';
import type { Db } from '../database';
import type { Tables } from '../tables';

export type StoredEntitlement = Tables['entitlements'];

export const findEntitlement = (db: Db, profileId: string) =>
  db.selectFrom('entitlements').selectAll().where('profileId', '=', profileId).executeTakeFirst();

export const saveEntitlement = (db: Db, entitlement: StoredEntitlement) =>
  db
    .insertInto('entitlements')
    .values(entitlement)
    .onConflict(conflict => conflict.column('profileId').doUpdateSet(entitlement))
    .execute();

/** Changes nothing if the purchase was ended or replaced while its receipt was being checked. */
export const updateEntitlement = (db: Db, entitlement: StoredEntitlement) =>
  db
    .updateTable('entitlements')
    .set(entitlement)
    .where('profileId', '=', entitlement.profileId)
    .where('receipt', '=', entitlement.receipt)
    .execute();

export const deleteEntitlement = (db: Db, profileId: string) =>
  db.deleteFrom('entitlements').where('profileId', '=', profileId).execute();

export const findThresholds = (db: Db, profileId: string): Promise<Thresholds | undefined> =>
  db
    .selectFrom('thresholds')
    .select(['maxCloud', 'maxMoonIllum', 'maxWind', 'minDarkness'])
    .where('profileId', '=', profileId)
    .executeTakeFirst();

export const saveThresholds = (db: Db, profileId: string, thresholds: Thresholds) =>
  db
    .insertInto('thresholds')
    .values({ profileId, ...thresholds })
    .onConflict(conflict => conflict.column('profileId').doUpdateSet(thresholds))
    .execute();

export async function countUsed(db: Db, profileId: string, weekStart: string): Promise<number> {
  const counter = await db
    .selectFrom('usageCounters')
    .select('personalizedUsed')
    .where(eb => eb.and({ profileId, weekStart }))
    .executeTakeFirst();
  return counter?.personalizedUsed ?? 0;
}

export const saveUsed = (db: Db, counter: Tables['usageCounters']) =>
  db
    .insertInto('usageCounters')
    .values(counter)
    .onConflict(conflict => conflict.columns(['profileId', 'weekStart']).doUpdateSet(counter))
    .execute();

export const findCharge = (db: Db, charge: Tables['fitCharges']) =>
  db
    .selectFrom('fitCharges')
    .select('hour')
    .where(eb => eb.and(charge))
    .executeTakeFirst();

export const insertCharge = (db: Db, charge: Tables['fitCharges']) =>
  db.insertInto('fitCharges').values(charge).execute();

export async function deleteUsageBefore(db: Db, time: string): Promise<void> {
  await db.deleteFrom('fitCharges').where('fetchedAt', '<', time).execute();
  await db.deleteFrom('usageCounters').where('weekStart', '<', time.slice(0, 10)).execute();
}
