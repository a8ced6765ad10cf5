import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { connectSocket, newEmail, openSession } from './support';
import { atOnce, serverForFile, serverForTest } from './support/suite';

const server = await serverForFile({ socketLimits: { windowMs: 600_000 } });
const { sockets } = server.backend.platform;
const ana = await server.signIn();

sockets.onFrame('echo', z.object({ wait: z.int() }), async ({ wait }, connection) => {
  await sleep(wait);
  connection.send({ type: 'echo', wait });
});
sockets.onFrame('break', z.object({}), () => {
  throw new Error('A secret cause');
});

describe('the socket gateway', () => {
  it.each([{ type: 'auth', token: 'made-up' }, { type: 'auth' }, { type: 'ping' }, 'hello'])(
    'closes a socket that opens with %j',
    async frame => {
      const socket = await server.connectSocket();
      socket.send(frame);
      socket.send({ type: 'auth', token: ana.token });
      expect(await socket.closed).toBe(4401);
      expect(socket.frames).toMatchObject([{ type: 'error', code: 'unauthorized' }]);
    }
  );

  it('turns away an account with no profile, without signing it out', async () => {
    const { token } = await openSession(server, newEmail());
    const socket = await server.connectSocket();
    socket.send({ type: 'auth', token });
    expect(await socket.closed).toBe(4403);
  });

  it('handles frames in the order sent, even those sent before it is ready', async () => {
    const socket = await server.connectSocket();
    socket.send({ type: 'auth', token: ana.token });
    [30, 0].forEach(wait => socket.send({ type: 'echo', wait }));
    await socket.settle();
    expect(socket.frames.map(frame => frame.wait ?? frame.type)).toEqual(['ready', 30, 0, 'pong']);
  });

  it('answers each bad frame with an error, and goes on', async () => {
    const socket = await ana.openSocket();
    for (const frame of ['', '{', 'null', '[]', '{"type":7}', '{"type":"constructor"}']) {
      socket.send(frame);
      expect((await socket.next('error')).code).toBe('invalid_frame');
    }
    socket.raw.send(Buffer.from([0xff, 0x00]));
    expect((await socket.next('error')).code).toBe('invalid_frame');

    socket.send({ type: 'echo', wait: 'long', clientId: 'c1' });
    expect(await socket.next('error')).toMatchObject({
      code: 'invalid_input',
      about: 'echo',
      clientId: 'c1',
      details: [{ field: 'wait' }],
    });
    socket.send({ type: 'break' });
    expect((await socket.next('error')).code).toBe('internal');
    expect(JSON.stringify(socket.frames)).not.toContain('secret');
    await socket.settle();
  });

  it('refuses a frame over 16 KB, and harms no other socket', async () => {
    const [socket, other] = [await ana.openSocket(), await ana.openSocket()];
    socket.send({ type: 'ping', padding: 'x'.repeat(16 * 1024) });
    expect((await socket.next('error')).code).toBe('too_large');
    await socket.settle();
    socket.send('x'.repeat(300 * 1024));
    expect(await socket.closed).toBe(1009);
    await other.settle();
  });

  it('refuses frames past its rate, and closes a socket that goes on', async () => {
    const socket = await (await server.signIn()).openSocket();
    const ping = count => Array.from({ length: count }, () => socket.send({ type: 'ping' }));
    ping(100);
    expect(await socket.next('error')).toMatchObject({
      code: 'rate_limited',
      retryAfterSeconds: expect.any(Number),
    });
    expect(socket.frames.filter(frame => frame.type === 'pong')).toHaveLength(99);
    ping(100);
    expect(await socket.closed).toBe(1008);
  });

  it('limits the sockets of one person, and frees a place when one closes', async () => {
    const ben = await server.signIn();
    const [first] = await atOnce(20, () => ben.openSocket());
    const extra = await server.connectSocket();
    extra.send({ type: 'auth', token: ben.token });
    expect(await extra.closed).toBe(1013);
    expect(extra.frames).toMatchObject([{ type: 'error', code: 'rate_limited' }]);

    await first.close();
    await expect.poll(() => sockets.connectionsOf(ben.id)).toHaveLength(19);
    await ben.openSocket();
  });

  it("counts a person's frames over all their sockets, old and new", async () => {
    const ben = await server.signIn();
    const flooders = await atOnce(10, () => ben.openSocket());
    flooders.forEach(socket => Array.from({ length: 99 }, () => socket.send({ type: 'ping' })));
    await Promise.race(flooders.map(socket => socket.closed));
    await Promise.all(flooders.map(socket => socket.close()));
    const pongs = flooders.flatMap(socket => socket.frames).filter(frame => frame.type === 'pong');
    expect(pongs.length).toBeLessThanOrEqual(190);

    const again = await server.connectSocket();
    again.send({ type: 'auth', token: ben.token });
    expect(await again.closed).toBe(1008);
    await (await ana.openSocket()).settle();
  });

  it("sends to each of a person's sockets, and drops one that has stopped reading", async () => {
    const ben = await server.signIn();
    const [phone, tablet] = [await ben.openSocket(), await ben.openSocket()];
    expect(sockets.sendTo(ben.id, { type: 'news' })).toBe(2);
    await Promise.all([phone.next('news'), tablet.next('news')]);
    await tablet.close();

    phone.raw.pause();
    const news = { type: 'news', text: 'x'.repeat(256 * 1024) };
    const taken = Array.from({ length: 200 }, () => sockets.sendTo(ben.id, news));
    expect(taken.at(-1)).toBe(0);
    await expect.poll(() => sockets.connectionsOf(ben.id)).toEqual([]);
    phone.raw.terminate();
  });

  it('closes a socket that never authenticates', async () => {
    const strict = await serverForTest({ socketLimits: { authMs: 50 } });
    expect(await (await strict.connectSocket()).closed).toBe(4408);
  });

  it('drops a socket that has stopped answering pings', async () => {
    const strict = await serverForTest({
      socketLimits: { authMs: 600_000, pingMs: 20, idleMs: 100 },
    });
    const silent = await connectSocket(strict.url, { autoPong: false });
    expect(await silent.closed).toBe(1006);
  });
});
