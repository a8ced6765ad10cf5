import { sql, type Selectable } from 'kysely';
import type { StationReport } from '@stargazing/core/schemas';
import { toIso, type Span } from '@stargazing/core/time';
import type { Observation, ObservationBatch } from '../../providers/types';
import type { Db } from '../database';
import { rowsOf } from '../rowsOf';
import type { Tables } from '../tables';
import type { StationFeed } from './stationTables';

/** Rows in one statement. The embedded database has one connection, which requests also need. */
const BATCH = 250;

function* batchesOf<T>(items: readonly T[]) {
  for (let start = 0; start < items.length; start += BATCH) {
    yield items.slice(start, start + BATCH);
  }
}

// Two backends that write the same rows in the same order cannot deadlock.
const inKeyOrder = <T>(rows: Map<string, T>) => [...rows.keys()].sort().map(key => rows.get(key)!);

type ObservationRow = Selectable<Tables['stationObs']>;

const toReport = ({ details, ...columns }: ObservationRow, name: string): StationReport => ({
  name,
  ...columns,
  ...details,
});

/** A corrected report replaces the one of its time. Gives how many stations were unknown. */
export async function saveObservations(db: Db, observations: Observation[]): Promise<number> {
  const unique = new Map(observations.map(each => [`${each.stationId} ${each.observedAt}`, each]));
  let newStations = 0;
  for (const batch of batchesOf(inKeyOrder(unique))) {
    const rows = batch.map(
      ({ stationId, observedAt, lat, lon, cloudCover, temp, humidity, ...details }) => ({
        station_id: stationId,
        observed_at: observedAt,
        cloud_cover: cloudCover,
        lat,
        lon,
        temp,
        humidity,
        details,
      })
    );
    const { numAffectedRows } = await sql`
      with given as (
        select * from json_populate_recordset(null::station_obs, ${JSON.stringify(rows)})
      ), saved as (
        insert into station_obs select * from given
        on conflict (station_id, observed_at) do update
        set (lat, lon, cloud_cover, temp, humidity, details) = (
          excluded.lat, excluded.lon, excluded.cloud_cover,
          excluded.temp, excluded.humidity, excluded.details
        )
      )
      insert into stations select station_id from given on conflict do nothing
    `.execute(db);
    newStations += Number(numAffectedRows);
  }
  return newStations;
}

export async function saveStationNames(db: Db, names: Map<string, string>): Promise<void> {
  for (const ids of batchesOf([...names.keys()].sort())) {
    await sql`
      insert into stations select * from unnest(${ids}::text[], ${ids.map(id => names.get(id))}::text[])
      on conflict (station_id) do update set name = excluded.name
      where stations.name is distinct from excluded.name
    `.execute(db);
  }
}

/** Each station's latest report. A station with no name goes by its id. */
export async function listLatestReports(db: Db): Promise<StationReport[]> {
  const reports: StationReport[] = [];
  for (let after = '', isFull = true; isFull;) {
    const { rows } = await sql<ObservationRow & { name: string | null }>`
      select latest.*, name from stations cross join lateral (
        select * from station_obs where station_obs.station_id = stations.station_id
        order by observed_at desc limit 1
      ) latest
      where stations.station_id > ${after} order by stations.station_id limit ${BATCH}
    `.execute(db);
    reports.push(...rows.map(({ name, ...row }) => toReport(row, name || row.stationId)));
    after = rows.at(-1)?.stationId ?? after;
    isFull = rows.length === BATCH;
  }
  return reports;
}

/** The station's reports from `since` up to this one, newest first. */
export async function listReportsBefore(db: Db, latest: StationReport, since: number) {
  const rows = await rowsOf<ObservationRow>(
    db,
    `select * from station_obs where station_id = $1 and observed_at >= $2 and observed_at < $3
     order by observed_at desc`,
    [latest.stationId, toIso(since), latest.observedAt]
  );
  return rows.map(row => toReport(row, latest.name));
}

export async function deleteObservationsOutside(db: Db, kept: Span): Promise<void> {
  for (let isFull = true; isFull;) {
    const { numAffectedRows } = await sql`
      delete from station_obs where ctid = any(array(
        select ctid from station_obs
        where observed_at < ${toIso(kept.start)} or observed_at > ${toIso(kept.end)}
        limit ${4 * BATCH} for update skip locked
      ))
    `.execute(db);
    isFull = Number(numAffectedRows) === 4 * BATCH;
  }
}

export const listFeeds = (db: Db) => db.selectFrom('stationFeeds').selectAll().execute();

/**
 * Moves the feed's next import to `next`. True for the one backend that found it due: that is, not
 * set for a time within `notDue`.
 */
export async function claimFeed(db: Db, feed: StationFeed, notDue: Span | 'anyway', next: number) {
  const dueAt = toIso(next);
  const claimed = await db
    .insertInto('stationFeeds')
    .values({ feed, dueAt })
    .onConflict(conflict => {
      const update = conflict.column('feed').doUpdateSet({ dueAt });
      return notDue === 'anyway'
        ? update
        : update.where(({ eb, or }) =>
            or([
              eb('stationFeeds.dueAt', '<=', toIso(notDue.start)),
              eb('stationFeeds.dueAt', '>', toIso(notDue.end)),
            ])
          );
    })
    .returning('feed')
    .executeTakeFirst();
  return claimed !== undefined;
}

export interface FeedImport {
  importedAt: number;
  dueAt: number;
  changed: boolean;
  rejected?: ObservationBatch['rejected'];
}

export const recordImport = (db: Db, feed: StationFeed, done: FeedImport) =>
  db
    .updateTable('stationFeeds')
    .set(row => ({
      importedAt: toIso(done.importedAt),
      dueAt: toIso(done.dueAt),
      rejected: JSON.stringify(done.rejected),
      version: row('version', '+', done.changed ? 1 : 0),
    }))
    .where('feed', '=', feed)
    .execute();
