import { sql } from 'kysely';
import type { NoticeKind } from '@stargazing/core/alerts';
import type { Db } from '../database';
import type { StoredEvent } from './alertTables';

/** An event's alert, or one of its follow-ups. */
export interface NoticeRef {
  id: string;
  kind: NoticeKind;
}

/** The notices as rows of `(event_id, kind)`. */
export const noticeRows = (notices: readonly NoticeRef[]) =>
  sql`unnest(${notices.map(({ id }) => id)}::uuid[], ${notices.map(({ kind }) => kind)}::text[])
    as notices (event_id, kind)`;

const eventsAtSites = (db: Db) =>
  db
    .selectFrom('alertEvents')
    .innerJoin('alertRules', 'alertRules.id', 'alertEvents.ruleId')
    .innerJoin('locations', 'locations.id', 'alertRules.locationId');

const MAILED_AT = sql<string | null>`(select mailed_at from alert_mails
  where event_id = alert_events.id and kind = 'alert')`;

const WAS_TOLD = sql<boolean>`seen_at is not null
  or exists (select from alert_mails where event_id = alert_events.id and mailed_at is not null)
  or exists (select from push_deliveries
    where event_id = alert_events.id and (announced or acknowledged))`;

/** The events that an evaluation can still change: recent nights, and any left unsettled. */
export const listOpenEvents = (db: Db, ruleIds: string[], sinceNight: string) =>
  db
    .selectFrom('alertEvents')
    .selectAll()
    .select(WAS_TOLD.as('wasTold'))
    .where(sql<boolean>`rule_id = any(${ruleIds})`)
    .where(eb =>
      eb.or([
        eb('night', '>=', sinceNight),
        eb('state', '=', 'held'),
        eb('retryAt', 'is not', null),
      ])
    )
    .execute();

export type OpenEvent = Awaited<ReturnType<typeof listOpenEvents>>[number];

const IDENTITY_TYPES = {
  id: 'uuid',
  ruleId: 'uuid',
  night: 'date',
  timezone: 'text',
  lat: 'float8',
  lon: 'float8',
};

const RECORD_TYPES: Record<Exclude<keyof StoredEvent, keyof typeof IDENTITY_TYPES>, string> = {
  windowStart: 'timestamptz',
  windowEnd: 'timestamptz',
  exact: 'json',
  peakScore: 'smallint',
  minScore: 'smallint',
  minRunHours: 'smallint',
  ignoreMoon: 'boolean',
  state: 'text',
  sentAt: 'timestamptz',
  heldUntil: 'timestamptz',
  retryAt: 'timestamptz',
  unsentReason: 'text',
  stillExpected: 'boolean',
  latestWindow: 'json',
  spoiledWindow: 'json',
  reminderDueAt: 'timestamptz',
  callOffDueAt: 'timestamptz',
};

const FIELDS = Object.entries({ ...IDENTITY_TYPES, ...RECORD_TYPES });
const COLUMNS = sql.join(FIELDS.map(([name]) => sql.ref(name)));
const JSON_FIELDS = sql.raw(FIELDS.map(([name, type]) => `"${name}" ${type}`).join(', '));
const UPDATES = sql.join(
  Object.keys(RECORD_TYPES).map(name => sql`${sql.ref(name)} = excluded.${sql.ref(name)}`)
);

/** One JSON parameter, since Kysely takes longer to build a long VALUES list than it takes to run. */
export const saveEvents = (tx: Db, events: StoredEvent[]) =>
  sql`
    insert into alert_events (${COLUMNS})
    select * from json_to_recordset(${JSON.stringify(events)}) as events (${JSON_FIELDS})
    on conflict (id) do update set ${UPDATES}
  `.execute(tx);

/** Uses up the notices: each goes once. Rules are locked first, as an evaluation does. */
export const confirmSent = (db: Db, notices: readonly NoticeRef[], sentAt: string) =>
  db.transaction().execute(async tx => {
    await sql`
      with fired as (
        select rule_id, max(night) as night from alert_events
        where id = any(${notices.map(({ id }) => id)}) group by rule_id
      ), locked as (
        select id, night from alert_rules join fired on rule_id = id
        order by id for no key update of alert_rules
      )
      update alert_rules set last_fired_for = greatest(last_fired_for, locked.night)
      from locked where alert_rules.id = locked.id
    `.execute(tx);
    const changes = {
      alert: { state: 'sent', sentAt, heldUntil: null, retryAt: null, unsentReason: null },
      reminder: { remindedAt: sentAt, reminderDueAt: null },
      'called-off': { calledOffAt: sentAt, callOffDueAt: null },
    } as const;
    for (const kind of new Set(notices.map(notice => notice.kind))) {
      const ids = notices.filter(notice => notice.kind === kind).map(({ id }) => id);
      await tx
        .updateTable('alertEvents')
        .set(changes[kind])
        .where(sql<boolean>`id = any(${ids})`)
        .execute();
    }
  });

/** Leaves `retryAt` set, and leaves alone an event that a later attempt has taken over. */
export const markFailed = (db: Db, eventIds: string[], attemptedAt: string) =>
  db
    .updateTable('alertEvents')
    .set({ state: 'failed', sentAt: null })
    .where(sql<boolean>`id = any(${eventIds})`)
    .where('sentAt', '=', attemptedAt)
    .execute();

export const markSeen = (db: Db, eventIds: string[], seenAt: string) =>
  db
    .updateTable('alertEvents')
    .set({ seenAt })
    .where(sql<boolean>`id = any(${eventIds})`)
    .where('seenAt', 'is', null)
    .execute();

/** A person's events, each with its site as it is now. */
const eventsOf = (db: Db, profileId: string) =>
  eventsAtSites(db)
    .selectAll('alertEvents')
    .select(['locationId', 'name as locationName'])
    .select(['locations.lat as siteLat', 'locations.lon as siteLon'])
    .where('profileId', '=', profileId);

export const listEventsById = (db: Db, profileId: string, ids: string[]) =>
  eventsOf(db, profileId)
    .where(sql<boolean>`alert_events.id = any(${ids})`)
    .execute();

export const listHistory = (db: Db, profileId: string, limit: number) =>
  eventsOf(db, profileId)
    .select(MAILED_AT.as('mailedAt'))
    .orderBy('windowStart', 'desc')
    .orderBy('sortOrder')
    .limit(limit)
    .execute();

/** The events of enabled rules that have a window, announced or moved, not yet over. */
export const listComingEvents = (db: Db, profileId: string, now: string) =>
  eventsOf(db, profileId)
    .select(['quietStart', 'quietEnd', 'remind', 'checkedForecastAt'])
    .where('enabled', '=', true)
    .where(
      sql<boolean>`greatest(window_end, (latest_window->>'end')::timestamptz,
        (spoiled_window->>'end')::timestamptz) > ${now}`
    )
    .execute();

export type ComingEvent = Awaited<ReturnType<typeof listComingEvents>>[number];

export const listSentAt = (db: Db, locationId: string) =>
  eventsAtSites(db)
    .select(['night', 'alertEvents.lat', 'alertEvents.lon'])
    .where('locationId', '=', locationId)
    .where('state', '=', 'sent')
    .execute();

export const deleteEventsBefore = (db: Db, windowEnd: string) =>
  db.deleteFrom('alertEvents').where('windowEnd', '<', windowEnd).execute();
