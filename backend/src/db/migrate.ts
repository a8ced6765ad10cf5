import { Migrator, sql, type Kysely, type Migration } from 'kysely';
import { MIGRATIONS } from '../../migrations';
import type { Tables } from './tables';
import { NO_TIMEOUTS } from './timeouts';

const MIGRATION_LOCK = 7_201;

const toMigration = (statements: string): Migration => ({
  async up(db) {
    await sql.raw(statements).execute(db);
  },
});

export async function migrate(db: Kysely<Tables>, usualTimeouts: string): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, statements]) => [name, toMigration(statements)])
  );
  // Kysely's own lock starts only after it has made its tables, where two new backends collide.
  await db.connection().execute(async connection => {
    await sql.raw(NO_TIMEOUTS).execute(connection);
    await sql`select pg_advisory_lock(${MIGRATION_LOCK})`.execute(connection);
    const provider = { getMigrations: async () => migrations };
    const { error } = await new Migrator({ db: connection, provider }).migrateToLatest();
    await sql`select pg_advisory_unlock(${MIGRATION_LOCK})`.execute(connection);
    await sql.raw(usualTimeouts).execute(connection);
    if (error) {
      throw error;
    }
  });
}
