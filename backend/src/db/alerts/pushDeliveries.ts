import { sql } from 'kysely';
import type { Db } from '../database';
import { noticeRows, type NoticeRef } from './alertEvents';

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

/** The person's sessions that have registered, and so will acknowledge what they show. */
export async function listRegistered(db: Db, profileId: string): Promise<string[]> {
  const devices = await db
    .selectFrom('pushDevices')
    .innerJoin('sessions', 'sessions.id', 'pushDevices.sessionId')
    .select('sessionId')
    .where('accountId', '=', profileId)
    .execute();
  return devices.map(device => device.sessionId);
}

/** Queues notices for each of a person's devices, and gives those that were not queued before. */
export async function queueDeliveries(db: Db, profileId: string, notices: readonly NoticeRef[]) {
  const { rows } = await sql<NoticeRef>`
    with queued as (
      insert into push_deliveries (session_id, event_id, kind)
      select sessions.id, event_id, kind from sessions, ${noticeRows(notices)}
      where account_id = ${profileId}
      for key share of sessions
      on conflict do nothing
      returning event_id, kind
    )
    select distinct event_id as id, kind from queued
  `.execute(db);
  return rows;
}

export const listDeliveries = (db: Db, eventIds: string[]) =>
  db
    .selectFrom('pushDeliveries')
    .selectAll()
    .where(sql<boolean>`event_id = any(${eventIds})`)
    .execute();

export type Delivery = Awaited<ReturnType<typeof listDeliveries>>[number];

/** Also takes a notice that was never queued for this device, such as one shown on its own timer. */
export const markDelivered = (
  db: Db,
  sessionId: string,
  notices: readonly NoticeRef[],
  step: 'announced' | 'acknowledged'
) =>
  sql`
    insert into push_deliveries (session_id, event_id, kind, ${sql.ref(step)})
    select distinct sessions.id, event_id, kind, true
    from sessions, ${noticeRows(notices)} join alert_events on alert_events.id = event_id
    where sessions.id = ${sessionId}
    on conflict (session_id, event_id, kind) do update set ${sql.ref(step)} = true
  `.execute(db);
