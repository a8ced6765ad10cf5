import { sql } from 'kysely';
import { pino } from 'pino';
import { expect, it, onTestFinished } from 'vitest';
import { readConfig } from '../../src/config';
import { copyToPostgres } from '../../src/db/embedded/copyToPostgres';
import {
  createEmbeddedDatabase,
  createTestClock,
  createTestDatabase,
  launchBackend,
  startTestServer,
} from '../support';
import { startScriptedProviders } from '../support/scriptedProviders';
import { serverForTest } from '../support/suite';
import { forecastOf } from '../support/weather';

async function everyRowIn(db) {
  const { rows: tables } = await sql`
    select tablename from pg_tables where schemaname = 'public' and tablename not like 'kysely%'
  `.execute(db);
  const contents = {};
  for (const { tablename } of tables) {
    const { rows } = await sql`select whole::text from ${sql.id(tablename)} whole`.execute(db);
    contents[tablename] = rows.map(row => row.whole).sort();
  }
  return contents;
}

it('copies every row of the embedded database into an empty PostgreSQL, once', async () => {
  const clock = createTestClock();
  const providers = await startScriptedProviders(clock);
  const [embedded, postgres] = [await createEmbeddedDatabase(), await createTestDatabase()];
  onTestFinished(() => Promise.all([providers.close(), embedded.drop(), postgres.drop()]));

  const club = await startTestServer({ clock, database: embedded, env: providers.env });
  providers.setReports(
    Array.from({ length: 600 }, (_, index) => ({
      stationId: `K${index}`,
      lat: 52.5,
      lon: 13 + index / 100,
      groups: 'FEW030',
    }))
  );
  await club.runJob('import-stations');
  const ana = await club.signIn({ premium: true, displayName: 'Ana "Lima" \\ 🌙' });
  const site = await ana.addSite({
    lat: 52.123456789012,
    horizonNote: "NULL, {trees} and 'hills'",
  });
  const forecast = await forecastOf(ana, site);
  await ana.put(`/locations/${site.id}/alert-rule`, {
    minScore: 70,
    minRunHours: 2,
    quietStart: null,
    quietEnd: null,
    enabled: true,
  });
  const socket = await ana.openSocket();
  socket.send({ type: 'send', roomId: 'general', text: 'Clear\nskies', clientId: 'first' });
  await socket.next('message');
  await club.restart();
  const before = await everyRowIn(club.db);
  await club.stop();

  const env = { ...embedded.env, ...postgres.env };
  const command = launchBackend(env, { args: ['--copy-to-postgres'] });
  expect([await command.exited, command.output()]).toEqual([
    0,
    expect.stringMatching(/^Copied \d+ rows/),
  ]);

  const grown = await serverForTest({ clock, database: postgres });
  expect(await everyRowIn(grown.db)).toEqual(before);
  expect((await forecastOf(ana.via(grown), site)).nights).toEqual(forecast.nights);
  expect((await grown.signIn({ email: ana.email })).id).toBe(ana.id);

  const copyWith = settings => copyToPostgres(readConfig(settings), pino({ level: 'silent' }));
  await expect(copyWith(env)).rejects.toThrow('already in use');
  await expect(copyWith(embedded.env)).rejects.toThrow('Set DATABASE_URL');
  await expect(copyWith({ ...env, DATA_DIR: import.meta.dirname })).rejects.toThrow(
    'no embedded database'
  );
});
