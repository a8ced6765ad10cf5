// Remakes tests/upgrade/released: runs the first release on a private PostgreSQL, uses it as three
// people would, and keeps a dump of its database with the replies that it gave. Needs pg_dump.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { releasedCheckout } from '../../scripts/bench/released.mts';
import { startPostgres } from '../tests/support/postgres';

const FIXTURE = new URL('../tests/upgrade/released/', import.meta.url);
const READ_PATHS = [
  '/profile',
  '/locations',
  '/entitlement',
  '/thresholds',
  '/usage',
  '/alert-rules',
  '/alerts',
  '/push/inbox',
  '/rooms',
  '/rooms/general/messages',
  '/blocks',
];

const supportFolder = join(releasedCheckout(), 'backend/tests/support');
const released = (file: string) => import(pathToFileURL(join(supportFolder, file)).href);
const { bodyOf, createTestClock, startTestServer } = await released('index.ts');
const { startScriptedProviders } = await released('scriptedProviders.ts');
const { cellsOf, forecastOf } = await released('weather.ts');
const { chatter } = await released('chat.ts');

const CLEAR_FROM = '2026-11-11T21:00:00.000Z';
const CLEAR_UNTIL = '2026-11-12T00:00:00.000Z';

const postgres = await startPostgres();
const clock = createTestClock();
const providers = await startScriptedProviders(clock);
providers.setWeather(({ time }: { time: number }) => {
  const cloud = time >= Date.parse(CLEAR_FROM) && time < Date.parse(CLEAR_UNTIL) ? 14 : 100;
  return { cloudTotal: cloud, cloudMid: cloud, temp: 3 + new Date(time).getUTCHours() / 4 };
});
const server = await startTestServer({
  clock,
  env: providers.env,
  database: { env: { DATABASE_URL: postgres.url } },
});

try {
  const ana = await chatter(server, 'Ana Lima', 'ana@example.org');
  const ben = await chatter(server, 'Ben Okafor', 'ben@example.org');
  const troll = await chatter(server, 'Blocked Person', 'blocked@example.org');

  await ana.buyPremium();
  await bodyOf(ana.patch('/profile', { units: 'imperial', clock: 'h12', darkMode: true }));
  const thresholds = { maxCloud: 35, maxMoonIllum: 10, maxWind: 4.5, minDarkness: 'nautical' };
  await bodyOf(ana.put('/thresholds', thresholds));

  // Both lie in one 0.01° place, which keeps the dump to one row of hours.
  const site = await ana.addSite({ name: 'Müggelberg', bortle: 6, horizonNote: 'Trees, north' });
  await bodyOf(ana.put('/locations/current', { lat: 52.521, lon: 13.411 }));
  const forecast = await forecastOf(ana, site);
  await bodyOf(ana.post('/personal-fit', { locationId: site.id, time: CLEAR_FROM }));

  await bodyOf(ana.put('/push/device', { pushToken: 'phone-of-ana' }));
  const quiet = { quietStart: '01:00', quietEnd: '06:30' };
  const rule = { minScore: 75, minRunHours: 2, enabled: true, ...quiet };
  await bodyOf(ana.put(`/locations/${site.id}/alert-rule`, rule));
  await server.runJob('check-alerts');

  const question = await ana.say('Saturn tonight? 🪐');
  await bodyOf(ana.put('/rooms/general/read', { position: question.position }));
  await ben.say("It's up until one.");
  await ben.report(await troll.say('Cheap telescopes here'));
  await bodyOf(ana.put(`/blocks/${troll.id}`));

  const replies: Record<string, unknown> = {};
  for (const path of READ_PATHS) {
    replies[path] = await bodyOf(ana.get(path));
  }
  const hours = cellsOf(forecast)
    .map((cell: { hour: object }) => cell.hour)
    .filter((_: object, index: number) => index % 35 === 10);
  const record = { now: clock.now(), token: ana.token, siteId: site.id, replies, hours };
  writeFileSync(new URL('replies.json', FIXTURE), `${JSON.stringify(record, null, 2)}\n`);

  const dump = execFileSync('pg_dump', ['--inserts', '--no-owner', postgres.url], {
    encoding: 'utf8',
  });
  // Without its comments, and the commands that only psql knows.
  const statements = dump.split('\n').filter(line => line && !/^(--|\\)/.test(line));
  writeFileSync(new URL('database.sql', FIXTURE), `${statements.join('\n')}\n`);
} finally {
  await server.stop();
  await providers.close();
  await postgres.remove();
}
