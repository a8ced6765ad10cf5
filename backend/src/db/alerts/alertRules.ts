import { sql } from 'kysely';
import type { RuleSettings } from '@stargazing/core/alerts';
import { HOUR_MS, toIso, toMs } from '@stargazing/core/time';
import type { Db } from '../database';

const SETTINGS = [
  'minScore',
  'minRunHours',
  'ignoreMoon',
  'quietStart',
  'quietEnd',
  'remind',
  'enabled',
] as const;
const RULE = ['alertRules.id', 'locationId', ...SETTINGS, 'lastFiredFor'] as const;

const rulesAtSites = (db: Db) =>
  db
    .withTables<{ locations: { placeKey: number } }>()
    .selectFrom('alertRules')
    .innerJoin('locations', 'locations.id', 'alertRules.locationId')
    .leftJoin('forecasts', 'forecasts.placeKey', 'locations.placeKey');

export const listRules = (db: Db, profileId: string) =>
  rulesAtSites(db).select(RULE).where('profileId', '=', profileId).orderBy('sortOrder').execute();

/** Does nothing if the site has just been deleted. */
export const saveRule = (db: Db, locationId: string, settings: RuleSettings, savedAt: string) =>
  db.transaction().execute(async tx => {
    const rule = { ...settings, savedAt, checkAt: savedAt };
    const site = tx.selectFrom('locations').select('id').where('id', '=', locationId);
    if (await site.forKeyShare().executeTakeFirst()) {
      await tx
        .insertInto('alertRules')
        .values({ ...rule, locationId })
        .onConflict(conflict => conflict.column('locationId').doUpdateSet(rule))
        .execute();
    }
  });

export const markRulesDue = (db: Db, locationIds: string[], checkAt: string) =>
  db
    .updateTable('alertRules')
    .set({ checkAt })
    .where(
      'id',
      'in',
      db
        .selectFrom('alertRules')
        .select('id')
        .where(sql<boolean>`location_id = any(${locationIds})`)
        .orderBy('id')
        .forNoKeyUpdate()
    )
    .execute();

const SITE = ['locationId', 'profileId', 'locations.placeKey'] as const;
const POSITION = ['locations.lat', 'locations.lon', 'locations.timezone'] as const;

/** Being due is a fact in the database, so a backend that dies mid-way leaves the work to others. */
const dueRules = (db: Db, now: string) =>
  rulesAtSites(db).where(eb =>
    eb.or([
      eb('checkAt', '<=', now),
      // Checks are at most an hour apart, so this one was set before the clock was put back.
      eb('checkAt', '>', toIso(toMs(now) + 2 * HOUR_MS)),
      eb('enabled', '=', true).and(
        eb('forecasts.fetchedAt', 'is distinct from', eb.ref('checkedForecastAt'))
      ),
    ])
  );

export type RuleScope = { placeKeys: number[] } | { locationId: string } | 'all';

export function listDueSites(db: Db, scope: RuleScope, now: string) {
  const due = dueRules(db, now).select([...SITE, ...POSITION]);
  if (scope === 'all') {
    return due.execute();
  }
  return 'locationId' in scope
    ? due.where('locationId', '=', scope.locationId).execute()
    : due.where(sql<boolean>`locations.place_key = any(${scope.placeKeys})`).execute();
}

export type DueSite = Awaited<ReturnType<typeof listDueSites>>[number];

/** Locks those of the sites' rules that are still due, in an order that every backend shares. */
export const lockDueRules = (tx: Db, locationIds: string[], now: string, skipBusy: boolean) =>
  dueRules(tx, now)
    .innerJoin('profiles', 'profiles.id', 'locations.profileId')
    .select([...RULE, 'profileId', 'locations.placeKey', ...POSITION, 'name as locationName'])
    .select(['profiles.timezone as personTimezone', 'savedAt'])
    .where(sql<boolean>`location_id = any(${locationIds})`)
    .orderBy('alertRules.id')
    .forNoKeyUpdate('alertRules')
    .$if(skipBusy, query => query.skipLocked())
    .execute();

export type DueRule = Awaited<ReturnType<typeof lockDueRules>>[number];

export interface RuleCheck {
  id: string;
  checkAt: string | null;
  checkedForecastAt: string | null;
  savedAt: string | null;
}

export const recordChecks = (tx: Db, checks: RuleCheck[]) =>
  sql`
    update alert_rules
    set check_at = checks."checkAt", checked_forecast_at = checks."checkedForecastAt",
      saved_at = checks."savedAt"
    from json_to_recordset(${JSON.stringify(checks)})
      as checks (id uuid, "checkAt" timestamptz, "checkedForecastAt" timestamptz,
        "savedAt" timestamptz)
    where alert_rules.id = checks.id
  `.execute(tx);
