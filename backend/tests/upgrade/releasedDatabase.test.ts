import { readFile } from 'node:fs/promises';
import { HOUR_MS } from '@stargazing/core/time';
import { sql } from 'kysely';
import pg from 'pg';
import { afterAll, expect, it } from 'vitest';
import { startEmbeddedDatabase } from '../../src/db/embedded/embedded';
import { runAlertJobs } from '../support/alerts';
import {
  bodyOf,
  createTestClock,
  createTestDatabase,
  httpClient,
  onPostgres,
  startTestServer,
} from '../support';
import { startScriptedProviders } from '../support/scriptedProviders';
import { cellsOf, forecastOf } from '../support/weather';
import released from './released/replies.json';

// `scripts/makeReleasedDatabase.ts` remakes both files by running the first release.
const dump = await readFile(new URL('released/database.sql', import.meta.url), 'utf8');

async function restoredDatabase() {
  const database = await createTestDatabase('empty');
  const { DATA_DIR, DATABASE_URL } = database.env;
  const embedded = DATA_DIR && (await startEmbeddedDatabase(DATA_DIR));
  const client = new pg.Client(embedded ? embedded.poolConfig : DATABASE_URL);
  await client.connect();
  await client.query(dump);
  await client.end();
  await embedded?.stop();
  return database;
}

const clock = createTestClock(released.now);
const providers = await startScriptedProviders(clock);
const database = await restoredDatabase();
const server = await startTestServer({ clock, database, env: providers.env });
const ana = httpClient(server, released.token);
const site = { id: released.siteId };

afterAll(async () => {
  await server.stop();
  await providers.close();
  await database.drop();
});

const { '/locations': sites, ...otherReplies } = released.replies;

it.each(Object.entries(otherReplies))('gives the old session all of %s', async (path, reply) => {
  expect(await bodyOf(ana.get(path))).toMatchObject(reply);
});

it('keeps the sites, with tonight from the stored hours', async () => {
  const expected = sites.map(
    ({ tonight: { date, bestScore, bestHour, fetchedAt }, ...stored }) => ({
      ...stored,
      estimatedSqm: expect.any(Number),
      tonight: { date, bestScore, bestHour, fetchedAt },
    })
  );
  expect(await bodyOf(ana.get('/locations'))).toMatchObject(expected);
});

it('serves the stored hours without a fetch', async () => {
  const times = released.hours.map(hour => hour.time);
  const hours = cellsOf(await forecastOf(ana, site)).map(cell => cell.hour);
  expect(hours.filter(hour => times.includes(hour.time))).toMatchObject(released.hours);
  expect(providers.forecastFetches()).toBe(0);
});

it('signs the same account in again, and keeps the report that awaits a moderator', async () => {
  expect((await server.signIn({ email: 'ana@example.org' })).id).toBe(otherReplies['/profile'].id);
  const reports = await server.db.selectFrom('reports').selectAll().execute();
  expect(reports).toMatchObject([{ reason: 'spam', resolved: false }]);
});

it('goes on refreshing the watched place, and does not send its alert again', async () => {
  const [sent] = otherReplies['/alerts'];
  clock.advance(HOUR_MS);
  await runAlertJobs(server);
  expect(providers.forecastFetches()).toBe(1);
  const history = await bodyOf(ana.get('/alerts'));
  expect(history.filter(event => event.night === sent.night)).toMatchObject([
    { id: sent.id, sentAt: sent.sentAt },
  ]);
});

// A data folder opens only in the major version that wrote it.
it.skipIf(onPostgres)('embeds the PostgreSQL version that the release did', async () => {
  const { rows } = await sql`select current_setting('server_version') as version`.execute(
    server.db
  );
  expect(parseInt(rows[0].version, 10)).toBe(19);
});
