import { randomUUID } from 'node:crypto';
import { cpSync, existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { dependencies } from '../../package.json';
import { startEmbeddedDatabase } from '../../src/db/embedded/embedded';

const { TEST_DATABASE_URL } = process.env;

/** Whether this run is on real PostgreSQL, which races and second backends need. */
export const onPostgres = Boolean(TEST_DATABASE_URL);

export interface TestDatabase {
  env: { DATABASE_URL?: string; DATA_DIR?: string };
  drop(): Promise<void>;
}

const CACHE = fileURLToPath(new URL('../../../node_modules/.cache', import.meta.url));
const TEMPLATE = join(CACHE, `empty-pglite-${dependencies['@electric-sql/pglite']}`);
// PostgreSQL's two template databases, which are two thirds of a new folder's files.
const NEVER_OPENED = /base[\\/][14]$/;
const remove = (folder: string) => rm(folder, { recursive: true, force: true });

/** Copying an empty database is several times quicker than making one. */
async function ensureTemplate() {
  if (!existsSync(TEMPLATE)) {
    await mkdir(CACHE, { recursive: true });
    const draft = await mkdtemp(`${TEMPLATE}-`);
    await (await startEmbeddedDatabase(draft)).stop();
    // Fails when another test process got there first.
    await rename(draft, TEMPLATE).catch(() => remove(draft));
  }
}

export async function createEmbeddedDatabase(): Promise<TestDatabase> {
  await ensureTemplate();
  const folder = await mkdtemp(join(tmpdir(), 'stargazing-test-'));
  cpSync(TEMPLATE, folder, { recursive: true, filter: path => !NEVER_OPENED.test(path) });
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

export const createTestDatabase = (): Promise<TestDatabase> =>
  TEST_DATABASE_URL ? createPostgresDatabase(TEST_DATABASE_URL) : createEmbeddedDatabase();
