import { hash, randomUUID } from 'node:crypto';
import { cpSync, existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { pino } from 'pino';
import { MIGRATIONS } from '../../migrations';
import { dependencies } from '../../package.json';
import { openDatabase } from '../../src/db/database';
import { startEmbeddedDatabase } from '../../src/db/embedded/embedded';

const { TEST_DATABASE_URL } = process.env;

/** Whether this run is on real PostgreSQL, which races and second backends need. */
export const onPostgres = Boolean(TEST_DATABASE_URL);

export interface TestDatabase {
  env: { DATABASE_URL?: string; DATA_DIR?: string };
  drop(): Promise<void>;
}

const CACHE = fileURLToPath(new URL('../../../node_modules/.cache', import.meta.url));
const VERSION = hash('sha1', JSON.stringify([dependencies['@electric-sql/pglite'], MIGRATIONS]));
// PostgreSQL's two template databases, which are most of a new folder's files.
const NEVER_OPENED = /base[\\/][14]$/;
const remove = (folder: string) => rm(folder, { recursive: true, force: true });

const TEMPLATE_MAKERS = {
  empty: async (dataDir: string) => (await startEmbeddedDatabase(dataDir)).stop(),
  migrated: async (dataDir: string) =>
    (await openDatabase({ dataDir, databaseUrl: undefined }, pino())).close(),
};

type Template = keyof typeof TEMPLATE_MAKERS;

/** Copying a database is several times quicker than making one. */
async function templateFolder(template: Template) {
  const folder = join(CACHE, `${template}-pglite-${VERSION}`);
  if (!existsSync(folder)) {
    await mkdir(CACHE, { recursive: true });
    const draft = await mkdtemp(`${folder}-`);
    await TEMPLATE_MAKERS[template](draft);
    // Fails when another test process got there first.
    await rename(draft, folder).catch(() => remove(draft));
  }
  return folder;
}

export async function createEmbeddedDatabase(
  template: Template = 'migrated'
): Promise<TestDatabase> {
  const folder = await mkdtemp(join(tmpdir(), 'stargazing-test-'));
  const filter = (path: string) => !NEVER_OPENED.test(path);
  cpSync(await templateFolder(template), folder, { recursive: true, filter });
  return { env: { DATA_DIR: folder }, drop: () => remove(folder) };
}

export async function createPostgresDatabase(serverUrl: string): Promise<TestDatabase> {
  async function administer(statement: string) {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }
  const name = `stargazing_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  return {
    env: { DATABASE_URL: Object.assign(new URL(serverUrl), { pathname: name }).href },
    drop: () => administer(`drop database ${name} with (force)`),
  };
}

/** On PostgreSQL it always starts empty. */
export const createTestDatabase = (template?: Template): Promise<TestDatabase> =>
  TEST_DATABASE_URL ? createPostgresDatabase(TEST_DATABASE_URL) : createEmbeddedDatabase(template);
