import { randomUUID } from 'node:crypto';
import type { Coordinates } from '@stargazing/core/schemas';
import { toIso } from '@stargazing/core/time';
import { sql } from 'kysely';
import type { Db } from '../../src/db/database';

/** A new person with a site and an enabled rule at each place, none of them fetched yet. */
export async function seedWatcher(db: Db, places: Coordinates[], now: number): Promise<string> {
  const [id, createdAt] = [randomUUID(), toIso(now)];
  await sql`
    with account as (
      insert into accounts (id, email, created_at) values (${id}, ${`${id}@example.org`}, ${createdAt})
    ), profile as (
      insert into profiles (id, display_name, created_at, timezone)
      values (${id}, 'Observer', ${createdAt}, 'UTC')
    ), sites as (
      insert into locations (profile_id, name, lat, lon, timezone, is_current, sort_order, created_at)
      select ${id}, 'Ridge', lat, lon, 'UTC', false, 1, ${createdAt}
      from json_to_recordset(${JSON.stringify(places)}) as place (lat float8, lon float8)
      returning id
    )
    insert into alert_rules (location_id, min_score, min_run_hours, enabled)
    select id, 95, 6, true from sites
  `.execute(db);
  return id;
}
