import { sql } from 'kysely';
import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from '@stargazing/core/time';
import type { Db } from '../database';

/**
 * Each count belongs to one UTC period and is found by the period's start, so none is ever reset,
 * and a clock that jumps and is corrected finds the right ones again.
 */
export const PERIOD_MS = {
  minute: MINUTE_MS,
  hour: HOUR_MS,
  day: DAY_MS,
  watched: DAY_MS,
  person: 6 * HOUR_MS,
};

type Counter = keyof typeof PERIOD_MS;

/** Weighted calls in each counter's current period. */
export type CallCounts = Record<Counter, number>;

/** Long enough to outlast a clock that ran days ahead. */
const PERIODS_KEPT = 30;

const periodStartOf = (counter: Counter, now: number) => toIso(now - (now % PERIOD_MS[counter]));

function countsOf(rows: { counter: string; calls: number }[]): CallCounts {
  const counted = Object.fromEntries(rows.map(({ counter, calls }) => [counter, calls]));
  return { minute: 0, hour: 0, day: 0, watched: 0, person: 0, ...counted };
}

export interface Charge {
  calls: number;
  at: number;
  isForWatch: boolean;
  profileId: string | null;
}

/** Adds to every counter that the charge bears on, in one statement, and gives their new counts. */
export async function addCalls(db: Db, charge: Charge): Promise<CallCounts> {
  const { calls, at, isForWatch, profileId } = charge;
  const counters: Counter[] = [
    'minute',
    'hour',
    'day',
    ...(isForWatch ? ['watched' as const] : []),
  ];
  const starts = counters.map(counter => periodStartOf(counter, at));
  const { rows } = await sql<{ counter: string; calls: number }>`
    with shared as (
      insert into provider_calls as old
      select *, ${calls}::float8 from unnest(${counters}::text[], ${starts}::timestamptz[])
      on conflict (counter, period_start) do update set calls = old.calls + excluded.calls
      returning counter, calls
    ), own as (
      insert into person_calls as old
      select id, ${periodStartOf('person', at)}::timestamptz, ${calls}::float8
      from profiles where id = ${profileId}
      on conflict (profile_id, period_start) do update set calls = old.calls + excluded.calls
      returning 'person', calls
    )
    select * from shared union all select * from own
  `.execute(db);
  return countsOf(rows);
}

export async function readDayCalls(
  db: Db,
  now: number
): Promise<Pick<CallCounts, 'day' | 'watched'>> {
  const rows = await db
    .selectFrom('providerCalls')
    .select(['counter', 'calls'])
    .where('counter', 'in', ['day', 'watched'])
    .where('periodStart', '=', periodStartOf('day', now))
    .execute();
  return countsOf(rows);
}

export async function deleteOldCalls(db: Db, now: number): Promise<void> {
  const oldestKept = (counter: Counter) => toIso(now - PERIODS_KEPT * PERIOD_MS[counter]);
  for (const counter of ['minute', 'hour', 'day', 'watched'] as const) {
    await db
      .deleteFrom('providerCalls')
      .where('counter', '=', counter)
      .where('periodStart', '<', oldestKept(counter))
      .execute();
  }
  await db.deleteFrom('personCalls').where('periodStart', '<', oldestKept('person')).execute();
}

const KEY_REFUSED = 'key-refused';

export async function readKeyRefused(db: Db): Promise<boolean> {
  const query = db.selectFrom('providerProblems').selectAll().where('problem', '=', KEY_REFUSED);
  return (await query.executeTakeFirst()) !== undefined;
}

export async function writeKeyRefused(db: Db, isRefused: boolean): Promise<void> {
  const change = isRefused
    ? db
        .insertInto('providerProblems')
        .values({ problem: KEY_REFUSED })
        .onConflict(conflict => conflict.doNothing())
    : db.deleteFrom('providerProblems').where('problem', '=', KEY_REFUSED);
  await change.execute();
}
