import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Config } from '../config';
import { StartupError } from '../errors';
import type { Logger } from '../observability/logger';
import { startEmbeddedDatabase } from './embedded/embedded';
import { migrate } from './migrate';
import type { Tables } from './tables';

/** The pool or a transaction. Inside a transaction use only its handle: the pool may hold one. */
export type Db = Kysely<Tables>;

const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, String);
types.setTypeParser(INT8, Number);
types.setTypeParser(TIMESTAMPTZ, text => parseTimestamp(text).toISOString());

export const connectionTo = (connectionString: string): pg.ClientConfig => ({
  connectionString,
  application_name: 'stargazing-forecast',
  connectionTimeoutMillis: 7000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 30_000,
});

export async function openDatabase({ databaseUrl, dataDir }: Config, log: Logger) {
  const server = databaseUrl
    ? { poolConfig: { ...connectionTo(databaseUrl), max: 10 }, stop: async () => {} }
    : await startEmbeddedDatabase(dataDir);

  const pool = new pg.Pool({ ...server.poolConfig, types });
  pool.on('error', err => log.warn({ err }, 'An idle database connection was lost'));
  // A connection lost in use fails its query. Unheard, the event would also end the process.
  pool.on('connect', client => client.on('error', () => {}));

  const db: Db = new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  const close = async () => {
    await db.destroy();
    await server.stop();
  };

  await migrate(db).catch(async (error: NodeJS.ErrnoException) => {
    await close();
    const where = databaseUrl ? 'at DATABASE_URL' : `in ${dataDir}`;
    throw new StartupError(`The database ${where} cannot be used: ${error.message || error.code}`);
  });
  return { db, close };
}
