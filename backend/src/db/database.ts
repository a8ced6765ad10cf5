import { CamelCasePlugin, CompiledQuery, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Config } from '../config';
import { StartupError } from '../errors';
import type { Logger } from '../observability/logger';
import { startEmbeddedDatabase } from './embedded/embedded';
import { migrate } from './migrate';
import type { Tables } from './tables';
import { NO_TIMEOUTS, SESSION_TIMEOUTS } from './timeouts';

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

export async function openDatabase(
  { databaseUrl, dataDir }: Pick<Config, 'databaseUrl' | 'dataDir'>,
  log: Logger,
  onFault?: (line: string) => void
) {
  const server = databaseUrl
    ? { poolConfig: { ...connectionTo(databaseUrl), max: 10 }, stop: async () => {} }
    : await startEmbeddedDatabase(dataDir, onFault);

  const pool = new pg.Pool({ ...server.poolConfig, types });
  pool.on('error', err => log.warn({ err }, 'An idle database connection was lost'));
  // A connection lost in use fails its query. Unheard, the event would also end the process.
  pool.on('connect', client => client.on('error', () => {}));

  // With one connection, the embedded database has no one to wait for.
  const timeouts = databaseUrl ? SESSION_TIMEOUTS : NO_TIMEOUTS;
  const db: Db = new Kysely({
    dialect: new PostgresDialect({
      pool,
      // As statements, because poolers refuse these in the start-up message.
      async onCreateConnection(connection) {
        await connection.executeQuery(CompiledQuery.raw(timeouts));
      },
    }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  const close = async () => {
    await db.destroy();
    await server.stop();
  };

  await migrate(db, timeouts).catch(async (error: NodeJS.ErrnoException) => {
    await close();
    const where = databaseUrl ? 'at DATABASE_URL' : `in ${dataDir}`;
    throw new StartupError(`The database ${where} cannot be used: ${error.message || error.code}`);
  });
  return { db, close };
}
