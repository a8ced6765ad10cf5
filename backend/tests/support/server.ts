import { startBackend, type Backend, type BackendParts } from '../../src/backend';
import { readConfig, type Environment } from '../../src/config';
import { httpClient, printedCode, signIn, type SignInOptions } from './client';
import { createTestClock, type TestClock } from './clock';
import { createTestDatabase, type TestDatabase } from './databases';
import { connectSocket } from './socket';

// `fetch` refuses port 9 without connecting, so a test that names no provider reaches none.
const NO_PROVIDER = 'http://127.0.0.1:9';

export const providersAt = (url: string): Environment => ({
  OPEN_METEO_URL: url,
  OPEN_METEO_AIR_URL: url,
  STATIONS_URL: url,
});

export const TEST_ENV: Environment = {
  ...providersAt(NO_PROVIDER),
  PORT: '0',
  DISABLED_JOBS: 'all',
  RATE_LIMIT_PER_MINUTE: '100000000',
};

export interface TestServerOptions extends Pick<
  BackendParts,
  'verifier' | 'pushSender' | 'socketLimits'
> {
  env?: Environment;
  clock?: TestClock;
  demo?: boolean;
  /** One that the caller made, and will drop. */
  database?: TestDatabase;
}

/** The real backend on a free port and a database of its own, with its jobs off. */
export async function startTestServer(options: TestServerOptions = {}) {
  const { clock = createTestClock(), demo, verifier, pushSender, socketLimits } = options;
  const database = options.database ?? (await createTestDatabase());
  let printed = '';
  const output = {
    write(text: string) {
      printed += text;
      // The cause of a 500 would otherwise be lost to whoever is debugging a test.
      if (process.env.TEST_LOG) {
        process.stderr.write(text);
      }
    },
  };
  const start = (env?: Environment) =>
    startBackend(readConfig({ ...TEST_ENV, ...database.env, ...options.env, ...env }, { demo }), {
      clock,
      output,
      verifier,
      pushSender,
      socketLimits,
    });
  let backend: Backend = await start();

  const codeFor = (email: string) => printedCode(printed, email) ?? 'none printed';

  return {
    url: backend.url,
    clock,
    database,
    ...httpClient(backend),
    get backend() {
      return backend;
    },
    get db() {
      return backend.platform.db;
    },
    /** All that the server has logged or printed. */
    output: () => printed,
    codeFor,
    signIn: (details?: SignInOptions) => signIn({ url: backend.url, codeFor }, details),
    connectSocket: () => connectSocket(backend.url),
    runJob: (name: string) => backend.jobs.runOnce(name),

    /** Keeps the port and the database. `whileDown` runs between the stop and the start. */
    async restart({ env, whileDown }: { env?: Environment; whileDown?: () => unknown } = {}) {
      await backend.stop();
      await whileDown?.();
      backend = await start({ ...env, PORT: new URL(backend.url).port });
    },
    async stop() {
      await backend.stop();
      if (!options.database) {
        await database.drop();
      }
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Another backend on the same database and clock. Needs real PostgreSQL; stop it first. */
export const startSecondServer = (first: TestServer, options: TestServerOptions = {}) =>
  startTestServer({ clock: first.clock, database: first.database, ...options });
