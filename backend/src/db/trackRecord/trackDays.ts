import { sql } from 'kysely';
import { DAY_MS, HOUR_MS, toIso, toMs } from '@stargazing/core/time';
import type { RecordedHours } from '@stargazing/core/trackRecord';
import type { Db } from '../database';
import type { Tables } from '../tables';

type TrackDay = Tables['trackDays'];

const dayOf = (time: number) => toIso(time).slice(0, 10);

export async function findRecordedHours(db: Db, placeKey: number): Promise<RecordedHours> {
  const days = await db
    .selectFrom('trackDays')
    .selectAll()
    .where('placeKey', '=', placeKey)
    .execute();
  return new Map(
    days.flatMap(({ day, hours }) =>
      Object.entries(hours).map(
        ([hour, recorded]) => [toMs(day) + Number(hour) * HOUR_MS, recorded] as const
      )
    )
  );
}

/** Two backends that add the same hour at once write the same rows, so this needs no lock. */
export async function addRecordedHours(db: Db, byPlace: Map<number, RecordedHours>): Promise<void> {
  const times = [...byPlace.values()].flatMap(entries => [...entries.keys()]);
  if (times.length === 0) {
    return;
  }
  const stored = await db
    .selectFrom('trackDays')
    .selectAll()
    .where('placeKey', 'in', [...byPlace.keys()])
    .where('day', 'in', [...new Set(times.map(dayOf))])
    .execute();

  const changed = new Map<string, TrackDay>();
  for (const [placeKey, entries] of byPlace) {
    for (const [time, entry] of entries) {
      const day = dayOf(time);
      const row = changed.get(`${placeKey} ${day}`) ??
        stored.find(each => each.placeKey === placeKey && each.day === day) ?? {
          placeKey,
          day,
          hours: {},
        };
      const hour = (time % DAY_MS) / HOUR_MS;
      row.hours[hour] = { ...row.hours[hour], ...entry };
      changed.set(`${placeKey} ${day}`, row);
    }
  }
  await db
    .insertInto('trackDays')
    .values(
      [...changed.values()].map(row => ({
        ...row,
        hours: sql<TrackDay['hours']>`${JSON.stringify(row.hours)}`,
      }))
    )
    .onConflict(conflict =>
      conflict.columns(['placeKey', 'day']).doUpdateSet(eb => ({ hours: eb.ref('excluded.hours') }))
    )
    .execute();
}

export async function listRecordedPlaces(db: Db): Promise<number[]> {
  const rows = await db.selectFrom('trackDays').select('placeKey').distinct().execute();
  return rows.map(row => row.placeKey);
}

/** Also the days of a place with no site left, which would tell where someone has been. */
export const deleteOldDays = (db: Db, before: number) =>
  sql`
    delete from track_days
    where day < ${dayOf(before)}
      or not exists (select from locations where locations.place_key = track_days.place_key)
  `.execute(db);

export async function isWatched(db: Db, locationId: string): Promise<boolean> {
  const rule = await db
    .selectFrom('alertRules')
    .select('enabled')
    .where('locationId', '=', locationId)
    .executeTakeFirst();
  return rule?.enabled ?? false;
}
