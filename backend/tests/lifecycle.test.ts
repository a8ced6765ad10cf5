import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { BERLIN, createEmbeddedDatabase, createTestDatabase, freePort } from './support';
import { launchBackend, onPostgres, spawnBackend } from './support';
import { atOnce, serverForTest } from './support/suite';

async function databaseForTest(create = createTestDatabase) {
  const database = await create();
  onTestFinished(database.drop);
  return database;
}

async function processForTest(env, options?) {
  const backend = await spawnBackend(env, options);
  onTestFinished(async () => void (await backend.kill()));
  return backend;
}

async function refusalOf(env, options?) {
  const backend = launchBackend(env, options);
  expect(await backend.exited).toBe(1);
  expect(backend.output()).toMatch(/^Cannot start: [^\n]+\n$/);
  return backend.output();
}

describe('starting', () => {
  it('stops with one line on a bad setting or option', async () => {
    expect(await refusalOf({ PORT: 'eighty' })).toContain('PORT must be a whole number');
    expect(await refusalOf({}, { args: ['--prot'] })).toContain("'--prot'");
    expect(await refusalOf({ DATA_DIR: import.meta.filename })).toContain('DATA_DIR');
  });

  it('stops with one line, and no password, when the database does not answer', async () => {
    const DATABASE_URL = `postgres://sky:hunter2@127.0.0.1:${await freePort()}/sky`;
    const line = await refusalOf({ DATABASE_URL });
    expect(line).toContain('DATABASE_URL');
    expect(line).not.toContain('hunter2');
  });

  it('stops with one line when the port is in use', async () => {
    const PORT = new URL((await serverForTest()).url).port;
    const { env } = await databaseForTest();
    expect(await refusalOf({ ...env, PORT })).toContain(`Port ${PORT} is already in use`);
  });

  it.skipIf(onPostgres)('refuses a data folder that another server is using', async () => {
    const { env } = await databaseForTest(createEmbeddedDatabase);
    const first = await processForTest(env);
    const ana = await first.signIn();
    expect(await refusalOf(env)).toContain(`${env.DATA_DIR} is in use by another server`);
    expect((await ana.post('/locations', BERLIN)).status).toBe(201);
  });

  it.skipIf(onPostgres)("keeps the demo away from a real server's data and mail", async () => {
    const demoData = await databaseForTest(createEmbeddedDatabase);
    const DATA_DIR = await mkdtemp(join(tmpdir(), 'stargazing-real-'));
    onTestFinished(() => rm(DATA_DIR, { recursive: true }));
    const unused = `127.0.0.1:${await freePort()}`;
    const real = {
      DATA_DIR,
      DATABASE_URL: `postgres://${unused}/sky`,
      SMTP_URL: `smtp://${unused}`,
    };
    const demo = await processForTest(
      { ...real, DEMO_DATA_DIR: demoData.env.DATA_DIR },
      { args: ['--demo'] }
    );

    const ana = await demo.signIn();
    const site = await ana.addSite();
    expect(demo.output()).toContain(`${ana.email}: 000000`);
    expect((await ana.get(`/forecast?locationId=${site.id}`)).body.nights).toHaveLength(3);
    expect(await readdir(DATA_DIR)).toEqual([]);
  });
});

describe('stopping', () => {
  it('answers a request under way, closes sockets, and keeps what was written', async () => {
    const { env } = await databaseForTest();
    const backend = await processForTest(env);
    const ana = await backend.signIn();
    const socket = await ana.openSocket();
    const unusedConnection = connect(Number(new URL(backend.url).port), '127.0.0.1');
    unusedConnection.on('error', () => {});
    const slow = request(`${backend.url}/locations`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${ana.token}`,
        'content-type': 'application/json',
        expect: '100-continue',
      },
    });
    await once(slow, 'continue');

    const exited = backend.stop();
    expect(await socket.closed).toBe(1001);
    slow.end(JSON.stringify(BERLIN));
    const [response] = await once(slow, 'response');
    expect(response.resume().statusCode).toBe(201);
    expect(await exited).toBe(0);
    expect(backend.output()).not.toContain('did not finish');

    expect((await ana.via(await processForTest(env)).get('/locations')).body).toHaveLength(1);
  });

  it('loses nothing acknowledged when it is killed during writes', async () => {
    const { env } = await databaseForTest();
    let backend = await processForTest(env);
    for (const killAfter of [7, 40]) {
      const victim = backend;
      const users = await atOnce(6, () => victim.signIn());
      const acknowledged = [];
      await Promise.allSettled(
        users.map(async user => {
          for (;;) {
            if (acknowledged.push((await user.addSite()).id) === killAfter) {
              void victim.kill();
            }
          }
        })
      );
      await victim.exited;

      const restarted = (backend = await processForTest(env));
      const lists = await Promise.all(users.map(user => user.via(restarted).get('/locations')));
      const stored = lists.flatMap(({ body }) => body.map(site => site.id));
      expect(acknowledged.length).toBeGreaterThanOrEqual(killAfter);
      expect(stored).toEqual(expect.arrayContaining(acknowledged));
    }
  }, 180_000);
});
