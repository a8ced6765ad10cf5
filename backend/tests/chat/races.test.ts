import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { SEND_INTERVAL_MS } from '@stargazing/core/chat';
import { bodyOf, createTestDatabase, onPostgres, spawnBackend } from '../support';
import { startSecondServer, startTestServer } from '../support';
import { chatter, joinRoom, MODERATOR_EMAIL, sendFrame, WITH_MODERATOR } from '../support/chat';

it('posts a retried message once, though the server was killed before its answer was read', async () => {
  const database = await createTestDatabase();
  let backend = await spawnBackend(database.env);
  try {
    const [ana, ben] = [await backend.signIn(), await backend.signIn()];
    const [sending, watching] = await Promise.all([joinRoom(ana), joinRoom(ben)]);
    const frame = sendFrame('Did that go?');
    sending.raw.pause();
    sending.send(frame);
    const { id } = await watching.next('message');
    await backend.kill();
    sending.raw.terminate();

    backend = await spawnBackend(database.env);
    const again = await joinRoom(ana.via(backend));
    again.send(frame);

    expect(await again.next('message')).toMatchObject({ id });
    expect(await bodyOf(ben.via(backend).get('/rooms/general/messages'))).toMatchObject([{ id }]);
  } finally {
    await backend.stop();
    await database.drop();
  }
}, 180_000);

describe.runIf(onPostgres)('two backends on one PostgreSQL', () => {
  let first, second;
  beforeAll(async () => {
    first = await startTestServer(WITH_MODERATOR);
    second = await startSecondServer(first, WITH_MODERATOR);
  });
  afterAll(async () => {
    await second.stop();
    await first.stop();
  });

  const spread = (user, index) => (index % 2 ? user.via(second) : user);
  const devicesOf = (user, length) =>
    Promise.all(Array.from({ length }, (_, index) => spread(user, index).openSocket()));
  const sentBy = async user =>
    (await user.history()).filter(({ senderId }) => senderId === user.id);

  async function sendAtOnce(sockets, frameFor) {
    sockets.forEach(socket => socket.send(frameFor()));
    await Promise.all(sockets.map(socket => socket.settle()));
  }

  it('let one of 20 simultaneous messages from one person through', async () => {
    const ana = await chatter(first, 'Ana');
    for (const round of [1, 2, 3]) {
      const sockets = await devicesOf(ana, 20);
      first.clock.advance(SEND_INTERVAL_MS);
      await sendAtOnce(sockets, () => sendFrame('Me first'));

      const frames = sockets.flatMap(socket => socket.frames);
      expect(frames.filter(({ code }) => code === 'rate_limited')).toHaveLength(19);
      expect(await sentBy(ana)).toHaveLength(round);
      await Promise.all(sockets.map(socket => socket.close()));
    }
  });

  it('store one of 20 simultaneous repeats, and answer them all', async () => {
    const ana = await chatter(first, 'Ana');
    const sockets = await devicesOf(ana, 20);
    await sendAtOnce(sockets, () => sendFrame('Once', { clientId: 'same' }));

    const answers = await Promise.all(sockets.map(socket => socket.next('message')));
    const stored = await sentBy(ana);
    expect(stored).toHaveLength(1);
    expect(answers.map(({ id }) => id)).toEqual(Array(20).fill(stored[0].id));
  });

  it('bring simultaneous messages to everyone, and hide once on simultaneous reports', async () => {
    const people = await Promise.all(Array.from({ length: 6 }, () => first.signIn()));
    const sockets = await Promise.all(
      people.map((user, index) => joinRoom(spread(user, index), 'beginners'))
    );
    await sendAtOnce(sockets, () => sendFrame('Hello', { roomId: 'beginners' }));

    for (const socket of sockets) {
      const heard = await Promise.all(
        people.map((_user, index) =>
          socket.next('message', ({ position }) => position === index + 1)
        )
      );
      expect(new Set(heard.map(({ senderId }) => senderId)).size).toBe(6);
    }

    const { id } = sockets[0].frames.find(({ senderId }) => senderId === people[0].id);
    await sendAtOnce(sockets.slice(1, 4), () => ({
      type: 'report',
      messageId: id,
      reason: 'spam',
    }));
    for (const socket of sockets) {
      expect(await socket.next('hidden')).toMatchObject({ messageId: id });
    }
  });

  it('honour a block and a mute made on the other backend', async () => {
    const [ana, ben, cleo] = await Promise.all(
      ['Ana', 'Ben', 'Cleo'].map(name => chatter(first, name))
    );
    const moderator = await first.signIn({ email: MODERATOR_EMAIL });
    const [anaAway, benAway] = await Promise.all(
      [ana, ben].map(user => joinRoom(user.via(second)))
    );

    await bodyOf(ana.put(`/blocks/${ben.id}`));
    await ben.say('Unheard');
    await cleo.say('Heard');
    expect(await anaAway.next('message')).toMatchObject({ text: 'Heard' });

    await bodyOf(moderator.put(`/moderation/mutes/${ben.id}`, { hours: 1 }));
    await benAway.next('accessChanged');
    benAway.send(sendFrame('Over here'));
    expect(await benAway.next('error')).toMatchObject({ code: 'muted' });
  });

  it('tell devices to catch up after the link between them breaks', async () => {
    const socket = await joinRoom((await first.signIn()).via(second));
    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query like 'listen %'`.execute(first.db);
    expect(await socket.closed).toBe(1012);
  });
});
