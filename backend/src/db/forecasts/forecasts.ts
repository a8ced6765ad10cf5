import { sql, type Updateable } from 'kysely';
import { toIso } from '@stargazing/core/time';
import type { Db } from '../database';
import type { Tables } from '../tables';

type Changes = Updateable<Tables['forecasts']>;

export const findFetchState = (db: Db, placeKey: number) =>
  db
    .selectFrom('forecasts')
    .select(['fetchedAt', 'leasedUntil'])
    .where('placeKey', '=', placeKey)
    .executeTakeFirst();

export const listStoredForecasts = (db: Db, placeKeys: readonly number[]) =>
  db
    .selectFrom('forecasts')
    .select(['placeKey', 'fetchedAt', 'elevation', 'hours'])
    .where(sql<boolean>`place_key = any(${placeKeys})`)
    .where('hours', 'is not', null)
    .$narrowType<{ fetchedAt: string; hours: string }>()
    .execute();

interface LeaseRequest {
  now: number;
  until: number;
  /** For a person who is waiting. Without it the place must be due. */
  unlessFetchedAfter?: number;
}

/** Takes the sole right to fetch a place, in one statement. Undefined if it is not to be had. */
export function leasePlace(db: Db, placeKey: number, request: LeaseRequest) {
  const [now, leasedUntil] = [toIso(request.now), toIso(request.until)];
  const isWanted =
    request.unlessFetchedAfter === undefined
      ? sql<boolean>`forecasts.due_at <= ${now}`
      : sql<boolean>`forecasts.retry_at <= ${now}
          and coalesce(forecasts.fetched_at <= ${toIso(request.unlessFetchedAfter)}, true)`;
  return db
    .insertInto('forecasts')
    .values({ placeKey, leasedUntil, dueAt: now, retryAt: now, aerosolDueAt: now })
    .onConflict(conflict =>
      conflict
        .column('placeKey')
        .doUpdateSet({ leasedUntil })
        .where(sql<boolean>`coalesce(forecasts.leased_until <= ${now}, true)`)
        .where(isWanted)
    )
    .returning(['placeKey', 'hours', 'failures', 'dueAt', 'aerosolDueAt', 'leasedUntil'])
    .$narrowType<{ leasedUntil: string }>()
    .executeTakeFirst();
}

export type Lease = NonNullable<Awaited<ReturnType<typeof leasePlace>>>;

/** Writes the outcome and frees the place. False if the lease ran out and another took it. */
export async function endLease(db: Db, lease: Lease, changes: Changes): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('forecasts')
    .set({ ...changes, leasedUntil: null })
    .where('placeKey', '=', lease.placeKey)
    .where('leasedUntil', '=', lease.leasedUntil)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Deletes places that no site lies in any more, and hours that are all over. */
export const deleteForecasts = (db: Db, before: { unused: number; spent: number }) =>
  sql`
    delete from forecasts
    where fetched_at < ${toIso(before.spent)} and leased_until is null
      or due_at < ${toIso(before.unused)}
        and not exists (select from locations where locations.place_key = forecasts.place_key)
  `.execute(db);
