import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { defineTopic } from '../src/events/bus';
import {
  BERLIN,
  createPostgresDatabase,
  createTestDatabase,
  onPostgres,
  startPostgres,
} from './support';
import { atOnce, countStatuses, serverForTest } from './support/suite';

/** Two backends that start at the same moment on one new database. */
async function twoBackends(create = createTestDatabase) {
  const database = await create();
  onTestFinished(database.drop);
  return atOnce(2, () => serverForTest({ database }));
}

const statusOf = (user, path) => expect.poll(async () => (await user.get(path)).status);

describe.runIf(onPostgres)('two backends on one PostgreSQL', () => {
  it("see each other's changes, though each has the person in memory", async () => {
    const [first, second] = await twoBackends();
    const ana = await first.signIn();
    const there = ana.via(second);
    const socket = await there.openSocket();
    expect((await there.get('/thresholds')).status).toBe(403);

    await ana.buyPremium();
    await statusOf(there, '/thresholds').toBe(200);
    await ana.addSite();
    await expect.poll(async () => (await there.get('/locations')).body).toHaveLength(1);
    await ana.post('/auth/sign-out');
    expect(await socket.closed).toBe(4401);
    expect((await there.get('/profile')).status).toBe(401);

    const ben = await first.signIn();
    await statusOf(ben.via(second), '/profile').toBe(200);
    await ben.delete('/profile');
    await statusOf(ben.via(second), '/profile').toBe(401);
  });

  it('hold the limit on sites between them', async () => {
    const servers = await twoBackends();
    const ana = await servers[0].signIn();
    const replies = await atOnce(60, index =>
      ana.via(servers[index % 2]).post('/locations', BERLIN)
    );
    expect(countStatuses(replies)).toEqual({ 201: 20, 409: 40 });
  });

  it('each hear an event once', async () => {
    const buses = (await twoBackends()).map(server => server.backend.platform.bus);
    const topic = defineTopic<string>('greeting');
    const heard = [[], []];
    buses.forEach((bus, index) =>
      bus.subscribe(topic, (text, { local }) => heard[index].push([text, local]))
    );
    await buses[0].publish(topic, "It's 🌙");
    await expect.poll(() => heard[1]).toHaveLength(1);
    await buses[1].publish(topic, 'Clear here');
    await expect.poll(() => heard[0].at(-1)[0]).toBe('Clear here');
    expect(heard).toEqual([
      [
        ["It's 🌙", true],
        ['Clear here', false],
      ],
      [
        ["It's 🌙", false],
        ['Clear here', true],
      ],
    ]);
  });

  it('answer 503 while a table is locked, and go on serving the rest', async () => {
    const [locker, server] = await twoBackends();
    const ana = await server.signIn();
    await ana.get('/profile');
    await locker.db.transaction().execute(async tx => {
      await sql`lock locations`.execute(tx);
      const replies = await atOnce(12, () => ana.post('/locations', BERLIN));
      expect(countStatuses(replies)).toEqual({ 503: 12 });
      expect((await server.get('/health')).status).toBe(200);
    });
    expect((await ana.post('/locations', BERLIN)).status).toBe(201);
  });

  it('ride out a crash of PostgreSQL during writes, and catch up on what they missed', async () => {
    const postgres = await startPostgres();
    onTestFinished(postgres.remove);
    const [first, second] = await twoBackends(() => createPostgresDatabase(postgres.url));
    const users = await atOnce(5, () => first.signIn());
    const leaver = await second.signIn();
    const socket = await leaver.openSocket();
    // As if the sign-out had been committed elsewhere and its event lost in the crash.
    await first.db.deleteFrom('sessions').where('accountId', '=', leaver.id).execute();

    const saved = new Map();
    let crash;
    const failures = await Promise.all(
      users.map(async user => {
        const site = await user.addSite();
        for (let edit = 0; ; edit++) {
          const reply = await user.patch(`/locations/${site.id}`, { name: String(edit) });
          if (reply.status !== 200) {
            return reply;
          }
          saved.set(user, edit);
          crash ??= saved.size === users.length ? postgres.halt('immediate') : undefined;
        }
      })
    );
    await crash;
    expect(countStatuses(failures)).toEqual({ 503: users.length });
    expect((await first.get('/health')).status).toBe(503);

    await postgres.start();
    await statusOf(first, '/health').toBe(200);
    expect(await socket.closed).toBe(4401);
    for (const [user, edit] of saved) {
      const [site] = (await user.via(second).get('/locations')).body;
      expect(Number(site.name)).toBeGreaterThanOrEqual(edit);
    }
    await users[0].post('/auth/sign-out');
    await statusOf(users[0].via(second), '/profile').toBe(401);
  });
});
