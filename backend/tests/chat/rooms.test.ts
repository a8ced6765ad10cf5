import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { bodyOf, startTestServer } from '../support';
import { chatter, fillRoom, heard, MODERATOR_EMAIL, WITH_MODERATOR } from '../support/chat';

let server;
beforeAll(async () => {
  server = await startTestServer(WITH_MODERATOR);
});
afterAll(() => server.stop());

function newcomers(...names) {
  server.clock.advance(1000);
  return Promise.all(names.map(name => chatter(server, name)));
}

describe('rooms', () => {
  it('lists the five in order', async () => {
    const [ana] = await newcomers('Ana');
    expect(await bodyOf(ana.get('/rooms'))).toMatchObject([
      { id: 'general', title: 'General', order: 1, unreadCount: 0 },
      { id: 'beginners', title: 'Beginners', order: 2, unreadCount: 0 },
      { id: 'astrophotography', title: 'Astrophotography', order: 3, unreadCount: 0 },
      { id: 'equipment', title: 'Equipment', order: 4, unreadCount: 0 },
      { id: 'tonights-sky', title: "Tonight's Sky", order: 5, unreadCount: 0 },
    ]);
  });

  it('pages back through history, each page oldest first', async () => {
    const [ana, ben] = await newcomers('Ana', 'Ben');
    await fillRoom(server, 'equipment', ben.id, 120);

    const newest = await ana.history('equipment/messages');
    await ben.say('A new one moves no page', { roomId: 'equipment' });
    const middle = await ana.history(`equipment/messages?before=${newest[0].position}`);
    const oldest = await ana.history(`equipment/messages?before=${middle[0].position}`);

    expect([oldest.length, middle.length, newest.length]).toEqual([20, 50, 50]);
    expect([...oldest, ...middle, ...newest].map(({ text }) => text)).toEqual(
      Array.from({ length: 120 }, (_, index) => `Message ${index + 1}`)
    );
    expect(await ana.unread('equipment')).toBe(100);
  });

  it.each([
    ['get', '/rooms/attic/messages', undefined, 404],
    ['get', '/rooms/general/messages?before=soon', undefined, 400],
    ['get', '/rooms/general/messages?before=99999999999', undefined, 400],
    ['put', '/rooms/attic/read', { position: 1 }, 404],
    ['put', '/rooms/general/read', { position: -1 }, 400],
    ['put', '/blocks/nobody', undefined, 404],
    ['put', `/blocks/${randomUUID()}`, undefined, 404],
  ])('refuses %s %s', async (method, path, body, status) => {
    const ana = await server.signIn();
    expect((await ana[method](path, body)).status).toBe(status);
  });

  it.each([
    ['get', '/rooms'],
    ['get', '/rooms/general/messages'],
    ['put', '/rooms/general/read'],
    ['get', '/blocks'],
    ['put', `/blocks/${randomUUID()}`],
    ['delete', `/blocks/${randomUUID()}`],
    ['get', '/moderation/reports'],
  ])('needs a session for %s %s', async (method, path) => {
    expect((await server[method](path)).status).toBe(401);
  });
});

describe('unread counts', () => {
  it('leave out own, hidden and blocked messages, and those from before joining', async () => {
    const [ben, cleo] = await newcomers('Ben', 'Cleo');
    await ben.say('Before Ana came');
    const [ana] = await newcomers('Ana');
    await ana.say('My own');
    await ben.say('Counted');
    await cleo.say('From someone blocked');
    const rude = await ben.say('Hidden');
    expect(await ana.unread()).toBe(3);

    const moderator = await server.signIn({ email: MODERATOR_EMAIL });
    await bodyOf(moderator.post(`/moderation/messages/${rude.id}/hide`));
    await bodyOf(ana.put(`/blocks/${cleo.id}`));
    expect(await ana.unread()).toBe(1);
  });

  it("are cleared on the reader's other devices, and on no one else's", async () => {
    const [ana, ben] = await newcomers('Ana', 'Ben');
    const tablet = await chatter(server, 'Ana', ana.email);
    const { position } = await ben.say('One');
    await bodyOf(ana.put('/rooms/general/read', { position }));
    expect(await tablet.socket.next('read')).toEqual({ type: 'read', roomId: 'general', position });
    expect(await heard(server, ben.socket, 'read')).toEqual([]);
  });

  it("follow one person's mark, which moves neither back nor past the end", async () => {
    const [ana, ben, cleo] = await newcomers('Ana', 'Ben', 'Cleo');
    const [first, second] = [await ben.say('One'), await ben.say('Two'), await ben.say('Three')];
    const readTo = position => bodyOf(ana.put('/rooms/general/read', { position }));

    await readTo(second.position);
    await readTo(first.position);
    expect([await ana.unread(), await cleo.unread()]).toEqual([1, 3]);

    await readTo(1_000_000);
    await ben.say('Four');
    expect(await ana.unread()).toBe(1);
  });
});

describe('blocking', () => {
  it('hides a person from the blocker alone, until they are unblocked', async () => {
    const [ana, ben, cleo] = await newcomers('Ana', 'Ben', 'Cleo');
    await bodyOf(ana.put(`/blocks/${ben.id}`));
    await bodyOf(ana.put(`/blocks/${ben.id.toUpperCase()}`));
    await ana.socket.next('accessChanged');
    await bodyOf(cleo.delete(`/blocks/${ben.id}`));
    const message = await ben.say('Can you hear me?');

    expect(await heard(server, ana.socket, 'message')).toEqual([]);
    expect(await heard(server, cleo.socket, 'message')).toHaveLength(1);
    expect([await ana.sees(message), await cleo.sees(message)]).toEqual([false, true]);
    expect((await ana.get('/profile')).body.blockedIds).toEqual([ben.id]);
    expect((await ana.get('/blocks')).body).toEqual([{ id: ben.id, displayName: 'Ben' }]);
    expect((await ben.get('/blocks')).body).toEqual([]);

    await bodyOf(ana.delete(`/blocks/${ben.id}`));
    await ben.say('And now?');
    expect(await ana.sees(message)).toBe(true);
    expect(await heard(server, ana.socket, 'message')).toMatchObject([{ text: 'And now?' }]);
  });

  it('refuses to block oneself', async () => {
    const ana = await server.signIn();
    const { status, body } = await ana.put(`/blocks/${ana.id.toUpperCase()}`);
    expect([status, body.message]).toEqual([400, 'You cannot block yourself']);
  });
});

describe("a sender's name", () => {
  it('follows a change of name', async () => {
    const [ana, ben] = await newcomers('Ana', 'Ben');
    await ben.say('Hello');
    await bodyOf(ben.patch('/profile', { displayName: 'Benjamin' }));
    expect((await ana.history()).at(-1).senderName).toBe('Benjamin');
  });

  it('becomes "Deleted user" when the account goes', async () => {
    const [ana, ben] = await newcomers('Ana', 'Ben');
    await ben.say('Farewell');
    await bodyOf(ben.delete('/profile'));
    await server.backend.chat.settled();

    expect((await ana.history()).at(-1)).toMatchObject({
      text: 'Farewell',
      senderId: null,
      senderName: 'Deleted user',
    });
    expect(await ana.unread()).toBe(1);
  });
});
