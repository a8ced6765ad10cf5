import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer } from '../support';
import { chatter, heard, joinRoom, sendFrame } from '../support/chat';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const pair = () => Promise.all([chatter(server, 'Ana Lima'), chatter(server, 'Ben Okri')]);

describe('sending', () => {
  it('reaches the room, and no other', async () => {
    const [ana, ben] = await pair();
    const elsewhere = await joinRoom(ben, 'equipment');
    const unjoined = await ben.openSocket();

    const message = await ana.say('  Saturn tonight?\n');

    expect(message).toMatchObject({
      roomId: 'general',
      senderId: ana.id,
      senderName: 'Ana Lima',
      text: 'Saturn tonight?',
      createdAt: new Date(server.clock.now()).toISOString(),
      state: 'visible',
      reportCount: 0,
    });
    expect(await heard(server, ben.socket, 'message')).toEqual([{ type: 'message', ...message }]);
    expect(await heard(server, ana.socket, 'message')).toHaveLength(1);
    expect(await heard(server, elsewhere, 'message')).toEqual([]);
    expect(await heard(server, unjoined, 'message')).toEqual([]);
    expect((await ben.history()).at(-1)).toEqual(message);
  });

  it('answers a sender who has not joined the room', async () => {
    const [ana, ben] = await pair();
    const message = await ana.say('Which eyepiece?', { roomId: 'equipment' });
    expect(await ben.history('equipment/messages')).toEqual([message]);
  });

  it('takes the sender from the session, whatever the frame says', async () => {
    const [ana, ben] = await pair();
    const message = await ana.say('It is me', { senderId: ben.id, senderName: 'Ben Okri' });
    expect(message).toMatchObject({ senderId: ana.id, senderName: 'Ana Lima' });
  });

  it.each([
    ['markup and SQL', `<b>M42</b> '); drop table messages; -- $1 \\`],
    ['1,000 emoji', '🔭'.repeat(1000)],
    ['several lines', 'Jupiter\n\nSaturn'],
  ])('keeps %s as typed', async (_name, text) => {
    const [ana, ben] = await pair();
    await ana.say(text);
    expect((await ben.history()).at(-1).text).toBe(text);
  });

  it.each([
    ['an empty text', sendFrame(''), /1–1,000 characters/],
    ['only white space', sendFrame(' \n\t\u00a0'), /1–1,000 characters/],
    ['1,001 characters', sendFrame('x'.repeat(1001)), /1–1,000 characters/],
    ['a text that is a number', sendFrame(42), /must be text/],
    ['a NUL', sendFrame('a\0b'), /cannot be stored/],
    ['half a surrogate pair', sendFrame('a\ud83d'), /cannot be stored/],
    ['an unknown room', sendFrame('Hello', { roomId: 'attic' }), /Room must be/],
    ['no clientId', sendFrame('Hello', { clientId: undefined }), /clientId/],
    ['a long clientId', sendFrame('Hello', { clientId: 'x'.repeat(101) }), /clientId/],
    ['joining an unknown room', { type: 'join', roomId: 'constructor' }, /Room must be/],
    ['a report with a bad id', { type: 'report', messageId: 7, reason: 'spam' }, /messageId/],
    ['a report with no reason', { type: 'report', messageId: crypto.randomUUID() }, /Reason/],
    ['broken JSON', '{"type":"send"', /JSON object/],
    ['an empty frame', '', /JSON object/],
  ])('refuses %s, and the room carries on', async (_name, frame, cause) => {
    const [ana, ben] = await pair();
    ana.socket.send(frame);
    expect((await ana.socket.next('error')).message).toMatch(cause);

    ana.socket.send(sendFrame('Still here'));
    await ana.socket.next('message');
    expect(await heard(server, ben.socket, 'message')).toMatchObject([{ text: 'Still here' }]);
  });

  it('takes nothing from a socket that has not signed in', async () => {
    const [, ben] = await pair();
    const stranger = await server.connectSocket();
    stranger.send(sendFrame('Let me in'));
    expect(await stranger.closed).toBe(4401);
    expect(await heard(server, ben.socket, 'message')).toEqual([]);
  });
});

describe('the rate limit', () => {
  it('allows one message in 3 seconds, over all rooms', async () => {
    const [ana, ben] = await pair();
    await ana.say('First');
    const second = sendFrame('Second', { roomId: 'beginners' });

    server.clock.advance(2999);
    ana.socket.send(second);
    expect(await ana.socket.next('error')).toMatchObject({
      code: 'rate_limited',
      message: 'You can send one message every 3 seconds',
      retryAfterSeconds: 1,
      clientId: second.clientId,
    });

    server.clock.advance(1);
    ana.socket.send(second);
    await ana.socket.next('message');
    expect(await ben.history('beginners/messages')).toMatchObject([{ text: 'Second' }]);
  });

  it('neither locks a sender out nor lapses when the clock is set back', async () => {
    const [ana] = await pair();
    await ana.say('Before');
    server.clock.advance(-3_600_000);
    await ana.say('After');
    ana.socket.send(sendFrame('Too soon'));
    expect(await ana.socket.next('error')).toMatchObject({ code: 'rate_limited' });
    server.clock.advance(3_600_000);
  });
});

describe('a repeated send', () => {
  it('is answered with the stored message, and the room hears it once', async () => {
    const [ana, ben] = await pair();
    const message = await ana.say('Once', { clientId: 'one' });
    ana.socket.send(sendFrame('Once', { clientId: 'one' }));

    expect(await ana.socket.next('message')).toEqual({ type: 'message', ...message });
    expect(await heard(server, ben.socket, 'message')).toHaveLength(1);
  });

  it("is not confused with another person's clientId", async () => {
    const [ana, ben] = await pair();
    await ana.say('Mine', { clientId: '1' });
    expect(await ben.say('Also mine', { clientId: '1' })).toMatchObject({ text: 'Also mine' });
  });

  it('appears once across a dropped connection and a restart', async () => {
    const [ana, ben] = await pair();
    const frame = sendFrame('Did that go?');
    ana.socket.raw.pause();
    ana.socket.send(frame);
    const first = await ben.socket.next('message');
    ana.socket.raw.terminate();

    await server.restart();
    server.clock.advance(60_000);
    const [again, watching] = await Promise.all([joinRoom(ana), joinRoom(ben)]);
    again.send(frame);

    expect(await again.next('message')).toEqual(first);
    expect(await heard(server, watching, 'message')).toEqual([]);
    expect((await ben.history()).filter(({ text }) => text === frame.text)).toHaveLength(1);
  });
});
