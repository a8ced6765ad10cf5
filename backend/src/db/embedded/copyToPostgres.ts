import { existsSync } from 'node:fs';
import { sql } from 'kysely';
import type { Config } from '../../config';
import { StartupError } from '../../errors';
import type { Logger } from '../../observability/logger';
import { copyTables } from '../copyTables';
import { openDatabase, type Db } from '../database';
import { NO_TIMEOUTS } from '../timeouts';
import { databaseFolderIn } from './embedded';

/** A server that has only been started on it has left nothing but weather, which may be replaced. */
async function requireUnused(target: Db) {
  await sql`lock accounts, messages`.execute(target);
  const { rows } = await sql`select from accounts union all select from messages limit 1`.execute(
    target
  );
  if (rows.length > 0) {
    throw new StartupError('The database at DATABASE_URL is already in use. Give an empty one');
  }
}

/** All or nothing. The embedded database keeps its data. */
export async function copyToPostgres({ dataDir, databaseUrl }: Config, log: Logger) {
  if (!databaseUrl) {
    throw new StartupError('Set DATABASE_URL to the empty PostgreSQL database to copy into');
  }
  if (!existsSync(databaseFolderIn(dataDir))) {
    throw new StartupError(`There is no embedded database in ${dataDir}. Set DATA_DIR`);
  }
  const embedded = await openDatabase({ dataDir, databaseUrl: undefined }, log);
  try {
    const postgres = await openDatabase({ dataDir, databaseUrl }, log);
    return await postgres.db
      .transaction()
      .execute(async target => {
        await sql.raw(NO_TIMEOUTS).execute(target);
        await requireUnused(target);
        return embedded.db.transaction().execute(source => copyTables(source, target));
      })
      .finally(postgres.close);
  } finally {
    await embedded.close();
  }
}
