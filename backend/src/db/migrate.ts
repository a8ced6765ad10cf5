import { Migrator, sql, type Kysely, type Migration } from 'kysely';
import { MIGRATIONS } from '../../migrations';
import type { Tables } from './tables';

const MIGRATION_LOCK = 7_201;

const toMigration = (statements: string): Migration => ({
  async up(db) {
    await sql.raw(statements).execute(db);
  },
});

export async function migrate(db: Kysely<Tables>): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, statements]) => [name, toMigration(statements)])
  );
  // Kysely's own lock starts only after it has made its tables, where two new backends collide.
  await db.connection().execute(async connection => {
    await sql`select pg_advisory_lock(${MIGRATION_LOCK})`.execute(connection);
    const provider = { getMigrations: async () => migrations };
    const { error } = await new Migrator({ db: connection, provider }).migrateToLatest();
    await sql`select pg_advisory_unlock(${MIGRATION_LOCK})`.execute(connection);
    if (error) {
      throw error;
    }
  });
}
