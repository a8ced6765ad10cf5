import { z } from 'zod';
import { socket, useSocketStatus } from '@services/socket';
import { TEST_TOKEN } from '@testing/fakeServer';
import { connectTo } from '@testing/renderApp';

const pass = ms => jest.advanceTimersByTimeAsync(ms);
let server;
let attempts;

beforeEach(async () => {
  server = await connectTo();
  attempts = jest.fn(server.transport);
  socket.transport = attempts;
  jest.useFakeTimers();
  socket.start(TEST_TOKEN);
});

test('signs in first, and sends nothing until it is ready', async () => {
  socket.stop();
  server.frames.length = 0;
  socket.start(TEST_TOKEN);
  expect(socket.send({ type: 'join' })).toBe(false);
  await pass(0);
  expect(socket.send({ type: 'join' })).toBe(true);
  expect(server.frames).toEqual([{ type: 'auth', token: TEST_TOKEN }, { type: 'join' }]);
});

test('a listener hears only well-formed frames of its type', async () => {
  const hear = jest.fn();
  const stop = socket.subscribe('hidden', z.object({ messageId: z.string() }), hear);
  await pass(0);
  attempts.mock.calls[0][0].onText('{"type":');
  server.emit({ type: 'hidden', messageId: 7 });
  server.emit({ type: 'message', messageId: 'a' });
  server.emit({ type: 'hidden', messageId: 'b' });
  stop();
  server.emit({ type: 'hidden', messageId: 'c' });
  expect(hear.mock.calls).toEqual([[{ messageId: 'b' }]]);
});

test('backs off while the server is away, and says when it is back', async () => {
  const onReady = jest.fn();
  const stop = socket.onReady(onReady);
  await pass(0);
  server.reachable = false;
  server.dropSockets();
  await pass(120_000);
  expect(attempts.mock.calls.length).toBeGreaterThan(5);
  expect(attempts.mock.calls.length).toBeLessThan(16);

  server.reachable = true;
  await pass(30_000);
  stop();
  expect(useSocketStatus.getState()).toBe('ready');
  expect(onReady).toHaveBeenCalledTimes(2);
});

test('keeps a quiet connection that answers, and replaces one that does not', async () => {
  await pass(100_000);
  expect(attempts).toHaveBeenCalledTimes(1);
  server.onFrame('ping', () => {});
  await pass(38_000);
  expect(attempts).toHaveBeenCalledTimes(2);
});

test('finds a dead connection within 8 seconds while it is watched closely', async () => {
  await pass(0);
  const stop = socket.watchClosely();
  await pass(20_000);
  expect(attempts).toHaveBeenCalledTimes(1);
  server.onFrame('ping', () => {});
  await pass(8000);
  stop();
  expect(attempts).toHaveBeenCalledTimes(2);
});

test('stays closed once it is stopped', async () => {
  await pass(0);
  socket.stop();
  socket.check();
  await pass(60_000);
  expect(attempts).toHaveBeenCalledTimes(1);
  expect(useSocketStatus.getState()).toBe('closed');
});
