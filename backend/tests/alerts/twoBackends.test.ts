import pg from 'pg';
import { describe, expect, it, onTestFinished } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '@stargazing/core/time';
import { onPostgres } from '../support';
import { alertWorldForFile, clearFrom, historyOf, putRule, TONIGHT } from '../support/alerts';
import { commandAt, spawnBackend } from '../support/process';

const PEOPLE = 8;
const SITES_EACH = 10;

describe.runIf(onPostgres)('two backends', () => {
  const world = alertWorldForFile({ recorded: false });

  it('record and show every alert once when one is killed in the middle of a sweep', async () => {
    const { server, providers, clock } = world;
    providers.setWeather(clearFrom());
    const people = [];
    for (let person = 0; person < PEOPLE; person++) {
      const user = await server.signIn();
      for (let site = 0; site < SITES_EACH; site++) {
        await putRule(user, await world.addSite(user));
      }
      people.push({ user, socket: await user.openSocket() });
    }
    providers.setWeather(clearFrom(TONIGHT));
    clock.advance(HOUR_MS);

    // Stops both at the worst point: alerts are recorded, and not yet with the sender.
    const gate = new pg.Client(server.database.env.DATABASE_URL);
    await gate.connect();
    onTestFinished(() => gate.end());
    await gate.query('begin; lock table push_deliveries in exclusive mode');
    const recorded = async () =>
      (await server.db.selectFrom('alertEvents').select('id').execute()).length;

    const victim = await spawnBackend(
      { ...server.database.env, ...providers.env, DISABLED_JOBS: 'check-alerts' },
      { command: commandAt(clock.now()) }
    );
    onTestFinished(() => void victim.kill());
    await expect.poll(recorded, { timeout: 120_000 }).toBeGreaterThan(0);
    expect(await recorded()).toBeLessThan(PEOPLE * SITES_EACH);
    const survivorsSweep = server.runJob('sweep-alerts');
    await expect.poll(recorded, { timeout: 120_000 }).toBe(PEOPLE * SITES_EACH);
    await victim.kill();
    await gate.query('rollback');
    await survivorsSweep;

    await world.after(10 * MINUTE_MS);
    await world.after(HOUR_MS);
    for (const { user, socket } of people) {
      const events = await historyOf(user);
      const shown = () => socket.frames.flatMap(frame => frame.alerts ?? []).map(({ id }) => id);
      expect(events.map(event => event.state)).toEqual(Array(SITES_EACH).fill('sent'));
      await expect.poll(() => shown().sort()).toEqual(events.map(event => event.id).sort());
    }
  }, 400_000);
});
