import { sql, type Updateable } from 'kysely';
import { HOUR_MS, MINUTE_MS, toIso } from '@stargazing/core/time';
import { CLOCK_SKEW_MS } from '../../clock';
import { AEROSOL_EVERY_MS } from '../../providers/openMeteo/costs';
import type { Db } from '../database';
import { rowsOf } from '../rowsOf';
import type { Tables } from '../tables';

type Changes = Updateable<Tables['forecasts']>;

/**
 * Whether a wait has ended. One that ends further ahead than any that we set was written while the
 * clock was wrong, and is over too.
 */
const isOver = (column: string, now: number, longestWaitMs = HOUR_MS) => {
  const [from, until] = [toIso(now + 1), toIso(now + longestWaitMs + CLOCK_SKEW_MS)];
  return sql<boolean>`coalesce(${sql.ref(`forecasts.${column}`)} not between ${from} and ${until}, true)`;
};

export const listFetchTimes = (db: Db, placeKeys: readonly number[]) =>
  db
    .selectFrom('forecasts')
    .select(['placeKey', 'fetchedAt'])
    .where(sql<boolean>`place_key = any(${placeKeys})`)
    .execute();

export const findLeaseEnd = (db: Db, placeKey: number) =>
  db
    .selectFrom('forecasts')
    .select('leasedUntil')
    .where('placeKey', '=', placeKey)
    .executeTakeFirst();

export type StoredForecast = Pick<Tables['forecasts'], 'placeKey' | 'elevation' | 'modelGround'> & {
  fetchedAt: string;
  hours: string;
};

export const listStoredForecasts = (db: Db, placeKeys: readonly number[]) =>
  rowsOf<StoredForecast>(
    db,
    `select place_key, fetched_at, elevation, model_ground, hours from forecasts
     where place_key = any($1) and hours is not null`,
    [placeKeys]
  );

/** Every site with an enabled alert rule, the longest unfetched first. */
export const listWatchedSites = (db: Db, now: number) =>
  db
    .withTables<{ locations: { placeKey: number } }>()
    .selectFrom('alertRules')
    .innerJoin('locations', 'locations.id', 'alertRules.locationId')
    .leftJoin('forecasts', 'forecasts.placeKey', 'locations.placeKey')
    .select([
      'locationId',
      'locations.placeKey',
      'locations.profileId',
      'locations.timezone',
      'isCurrent',
      'lat',
      'lon',
    ])
    .select(['fetchedAt', 'elevation', 'modelGround', isOver('dueAt', now).as('isDue')])
    .where('enabled', '=', true)
    .orderBy('fetchedAt', order => order.asc().nullsFirst())
    .execute();

export type WatchedSite = Awaited<ReturnType<typeof listWatchedSites>>[number];

interface LeaseRequest {
  now: number;
  until: number;
  /** For a person who is waiting. Without it the place must be due. */
  unlessFetchedAfter?: number;
}

/** Takes the sole right to fetch a place, in one statement. Undefined if it is not to be had. */
export function leasePlace(db: Db, placeKey: number, request: LeaseRequest) {
  const [now, leasedUntil] = [toIso(request.now), toIso(request.until)];
  const { unlessFetchedAfter } = request;
  const isWanted =
    unlessFetchedAfter === undefined
      ? isOver('dueAt', request.now)
      : sql<boolean>`${isOver('retryAt', request.now, MINUTE_MS)}
          and ${isOver('fetchedAt', unlessFetchedAfter, request.now - unlessFetchedAfter)}`;
  return db
    .insertInto('forecasts')
    .values({ placeKey, leasedUntil, dueAt: now, retryAt: now, aerosolDueAt: now })
    .onConflict(conflict =>
      conflict
        .column('placeKey')
        .doUpdateSet({ leasedUntil })
        .where(isOver('leasedUntil', request.now, request.until - request.now))
        .where(isWanted)
    )
    .returning([
      'placeKey',
      'fetchedAt',
      'hours',
      'elevation',
      'modelGround',
      'failures',
      'leasedUntil',
    ])
    .returning(isOver('aerosolDueAt', request.now, AEROSOL_EVERY_MS).as('isAerosolDue'))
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
