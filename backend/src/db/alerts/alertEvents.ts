import { sql, type Selectable } from 'kysely';
import type { Db } from '../database';
import type { Tables } from '../tables';

export type StoredEvent = Selectable<Tables['alertEvents']>;

export const eventsAtSites = (db: Db) =>
  db
    .selectFrom('alertEvents')
    .innerJoin('alertRules', 'alertRules.id', 'alertEvents.ruleId')
    .innerJoin('locations', 'locations.id', 'alertRules.locationId');

/** The events that an evaluation can still change: recent nights, and any left unsettled. */
export const listOpenEvents = (db: Db, ruleIds: string[], sinceNight: string) =>
  db
    .selectFrom('alertEvents')
    .selectAll()
    .where(sql<boolean>`rule_id = any(${ruleIds})`)
    .where(eb =>
      eb.or([
        eb('night', '>=', sinceNight),
        eb('state', '=', 'held'),
        eb('retryAt', 'is not', null),
      ])
    )
    .execute();

/** One JSON parameter, since Kysely takes longer to build a long VALUES list than it takes to run. */
export const saveEvents = (tx: Db, events: StoredEvent[]) =>
  sql`
    insert into alert_events (id, rule_id, night, timezone, window_start, window_end, peak_score,
      min_score, min_run_hours, state, sent_at, held_until, retry_at, still_expected, latest_window)
    select * from json_to_recordset(${JSON.stringify(events)}) as events (id uuid, "ruleId" uuid,
      night date, timezone text, "windowStart" timestamptz, "windowEnd" timestamptz,
      "peakScore" smallint, "minScore" smallint, "minRunHours" smallint, state text,
      "sentAt" timestamptz, "heldUntil" timestamptz, "retryAt" timestamptz,
      "stillExpected" boolean, "latestWindow" json)
    on conflict (id) do update set
      (window_start, window_end, peak_score, min_score, min_run_hours, state, sent_at, held_until,
        retry_at, still_expected, latest_window) =
      (excluded.window_start, excluded.window_end, excluded.peak_score, excluded.min_score,
        excluded.min_run_hours, excluded.state, excluded.sent_at, excluded.held_until,
        excluded.retry_at, excluded.still_expected, excluded.latest_window)
  `.execute(tx);

/** Uses up the events' nights. Rules are locked first, as an evaluation does. */
export const confirmSent = (db: Db, eventIds: string[], sentAt: string) =>
  db.transaction().execute(async tx => {
    await sql`
      with fired as (
        select rule_id, max(night) as night from alert_events
        where id = any(${eventIds}) group by rule_id
      ), locked as (
        select id, night from alert_rules join fired on rule_id = id
        order by id for no key update of alert_rules
      )
      update alert_rules set last_fired_for = greatest(last_fired_for, locked.night)
      from locked where alert_rules.id = locked.id
    `.execute(tx);
    await tx
      .updateTable('alertEvents')
      .set({ state: 'sent', sentAt, heldUntil: null, retryAt: null })
      .where(sql<boolean>`id = any(${eventIds})`)
      .execute();
  });

/** Leaves `retryAt` set, and leaves alone an event that a later attempt has taken over. */
export const markFailed = (db: Db, eventIds: string[], attemptedAt: string) =>
  db
    .updateTable('alertEvents')
    .set({ state: 'failed', sentAt: null })
    .where('id', 'in', eventIds)
    .where('sentAt', '=', attemptedAt)
    .execute();

export const listHistory = (db: Db, profileId: string, limit: number) =>
  eventsAtSites(db)
    .selectAll('alertEvents')
    .select(['locationId', 'name as locationName'])
    .where('profileId', '=', profileId)
    .orderBy('windowStart', 'desc')
    .orderBy('sortOrder')
    .limit(limit)
    .execute();

export async function listNightsSent(db: Db, locationId: string): Promise<string[]> {
  const sent = eventsAtSites(db).where('locationId', '=', locationId).where('state', '=', 'sent');
  return (await sent.select('night').execute()).map(({ night }) => night);
}

export const deleteEventsBefore = (db: Db, windowEnd: string) =>
  db.deleteFrom('alertEvents').where('windowEnd', '<', windowEnd).execute();
