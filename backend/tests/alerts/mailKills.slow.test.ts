import { describe, expect, it, onTestFinished } from 'vitest';
import { MINUTE_MS } from '@stargazing/core/time';
import { bodyOf, onPostgres, startSecondServer } from '../support';
import { alertWorldForFile, clearFrom, putRule, register } from '../support/alerts';
import { TOMORROW_NIGHT, TONIGHT } from '../support/alerts';
import { commandAt, spawnBackend } from '../support/process';

describe.runIf(onPostgres)('alert mail goes once', () => {
  const world = alertWorldForFile({ recorded: false, mailed: true });

  /** People whose mail about two nights is due, and not yet sent. */
  async function mailDueFor(count) {
    world.providers.setWeather(clearFrom(TONIGHT, TOMORROW_NIGHT));
    const people = [];
    while (people.length < count) {
      const { user, site } = await world.observer();
      await Promise.all([register(user), bodyOf(user.patch('/profile', { alertEmails: true }))]);
      await putRule(user, site);
      people.push(user);
    }
    await world.server.backend.alerts.settle();
    world.clock.advance(10 * MINUTE_MS);
    return people;
  }

  it.each(['stalls-before', 'stalls-after'] as const)(
    'when a backend is killed while the mail server %s taking it',
    async fault => {
      const { server, providers, mailbox, clock } = world;
      const [user] = await mailDueFor(1);
      Object.assign(mailbox, { fault, stalls: 0 });
      const env = { ...server.database.env, ...providers.env, ...mailbox.env };
      const victim = await spawnBackend(
        { ...env, DISABLED_JOBS: 'sweep-alerts' },
        { command: commandAt(clock.now()) }
      );
      onTestFinished(() => void victim.kill());
      await expect.poll(() => mailbox.stalls, { timeout: 120_000 }).toBe(1);
      await victim.kill();
      mailbox.fault = null;
      await world.after(5 * MINUTE_MS);
      await world.after(5 * MINUTE_MS);
      expect(mailbox.to(user)).toHaveLength(1);
    },
    200_000
  );

  it('when two backends reach for it together', async () => {
    const people = await mailDueFor(12);
    const second = await startSecondServer(world.server, { env: world.mailbox.env });
    onTestFinished(() => second.stop());
    await Promise.all([world.server, second].map(server => server.runJob('mail-alerts')));
    await world.after(5 * MINUTE_MS);
    expect(people.map(user => world.mailbox.to(user).map(mail => mail.subject))).toEqual(
      Array(12).fill(['Good skies ahead: Ridge on 2 nights'])
    );
  });
});
