import { sql, type NotNull } from 'kysely';
import { eventsAtSites } from './alertEvents';
import type { Db } from '../database';

/** A signed-in device. */
export interface Device {
  profileId: string;
  sessionId: string;
}

export const savePushToken = (db: Db, sessionId: string, pushToken: string) =>
  db
    .insertInto('pushDevices')
    .values({ sessionId, pushToken })
    .onConflict(conflict => conflict.column('sessionId').doUpdateSet({ pushToken }))
    .execute();

/** Queues events for each of a person's devices, and gives those that were not queued before. */
export async function queueDeliveries(db: Db, profileId: string, eventIds: string[]) {
  const { rows } = await sql<{ eventId: string }>`
    insert into push_deliveries (session_id, event_id)
    select sessions.id, event_id from sessions, unnest(${eventIds}::uuid[]) as event_id
    where account_id = ${profileId}
    for key share of sessions
    on conflict do nothing
    returning event_id
  `.execute(db);
  return [...new Set(rows.map(row => row.eventId))];
}

/** Alerts that still stand and that a device has not acknowledged: its own queue, and held ones. */
export const listWaiting = (db: Db, { profileId, sessionId }: Device) =>
  eventsAtSites(db)
    .leftJoin('pushDeliveries', join =>
      join.onRef('eventId', '=', 'alertEvents.id').on('pushDeliveries.sessionId', '=', sessionId)
    )
    .leftJoin('pushDevices', 'pushDevices.sessionId', 'pushDeliveries.sessionId')
    .select(['alertEvents.id', 'state', 'latestWindow', 'heldUntil', 'announced', 'pushToken'])
    .select(['locationId', 'name as locationName', 'lat', 'lon', 'locations.timezone'])
    .select(['quietStart', 'quietEnd', 'checkedForecastAt'])
    .where('profileId', '=', profileId)
    .where('enabled', '=', true)
    .where('latestWindow', 'is not', null)
    .where('checkedForecastAt', 'is not', null)
    .where('acknowledged', 'is not', true)
    .where(eb => eb('state', '=', 'held').or('eventId', 'is not', null))
    .$narrowType<{ latestWindow: NotNull; checkedForecastAt: NotNull }>()
    .execute();

export const markAnnounced = (db: Db, sessionId: string, eventIds: string[]) =>
  db
    .updateTable('pushDeliveries')
    .set({ announced: true })
    .where('sessionId', '=', sessionId)
    .where('eventId', 'in', eventIds)
    .execute();

/** Also takes a held alert that the device showed on its own, before the server released it. */
export const acknowledge = (db: Db, { profileId, sessionId }: Device, eventIds: string[]) =>
  db
    .insertInto('pushDeliveries')
    .columns(['sessionId', 'eventId', 'acknowledged'])
    .expression(
      eventsAtSites(db)
        .select([sql`${sessionId}::uuid`.as('sessionId'), 'alertEvents.id', sql`true`.as('seen')])
        .where('profileId', '=', profileId)
        .where(sql<boolean>`alert_events.id = any(${eventIds})`)
    )
    .onConflict(conflict =>
      conflict.columns(['sessionId', 'eventId']).doUpdateSet({ acknowledged: true })
    )
    .execute();
