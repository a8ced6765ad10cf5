import { endSession } from '@services/account/session';
import { socket } from '@services/socket';
import { EMPTY_OUTBOX, queueMessage, setRefusal, useOutbox } from '@store/outbox';
import { BEN, FakeChat } from '@testing/fakeChat';
import { TEST_TOKEN } from '@testing/fakeServer';
import { connectTo } from '@testing/renderApp';
import { connectChat } from '../connection';

let server, disconnect;
beforeEach(async () => {
  server = await connectTo(new FakeChat());
  useOutbox.setState(EMPTY_OUTBOX);
  jest.useFakeTimers();
  socket.start(TEST_TOKEN);
  disconnect = connectChat(server.profile.id);
  await pass(0);
});
afterEach(() => disconnect());

const pass = ms => jest.advanceTimersByTimeAsync(ms);
const queue = (...texts) => texts.forEach(text => queueMessage(server.profile.id, 'general', text));
const stored = () => server.messages.map(({ text }) => text);
const unsent = () => useOutbox.getState().unsent;
const refuseSends = error =>
  server.onFrame('send', ({ clientId }) =>
    server.emit({ type: 'error', message: 'Refused', clientId, ...error })
  );
const acceptSends = () => server.onFrame('send', frame => server.echo(frame));

it('drains in order, at one message per 3 seconds', async () => {
  queue('One', 'Two', 'Three');
  await pass(2999);
  expect(stored()).toEqual(['One']);
  await pass(1);
  expect(stored()).toEqual(['One', 'Two']);
  await pass(3000);
  expect(stored()).toEqual(['One', 'Two', 'Three']);
  expect([server.sends().length, unsent()]).toEqual([3, []]);
});

it('repeats a send under the same clientId when its answer is lost', async () => {
  server.onFrame('send', frame => {
    server.dropSockets();
    server.echo(frame);
    acceptSends();
  });
  queue('Once');
  await pass(1000);

  const [first, second] = server.sends();
  expect(second).toEqual(first);
  expect([stored(), unsent()]).toEqual([['Once'], []]);
});

it('replaces a connection that has gone silent', async () => {
  server.onFrame('send', acceptSends);
  queue('Hello?');
  await pass(7999);
  expect(stored()).toEqual([]);
  await pass(1001);
  expect(server.frames.filter(({ type }) => type === 'auth')).toHaveLength(2);
  expect(stored()).toEqual(['Hello?']);
});

it('backs off while the server is failing', async () => {
  refuseSends({ code: 'unavailable' });
  queue('Patience');
  for (const [index, wait] of [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000].entries()) {
    await pass(wait - 1);
    expect(server.sends()).toHaveLength(index + 1);
    await pass(1);
  }
  acceptSends();
  await pass(30_000);
  expect(stored()).toEqual(['Patience']);
});

it('waits as long as a rate limit says', async () => {
  refuseSends({ code: 'rate_limited', retryAfterSeconds: 2 });
  queue('Soon');
  await pass(1999);
  acceptSends();
  expect(server.sends()).toHaveLength(1);
  await pass(1);
  expect(stored()).toEqual(['Soon']);
});

it('sets a refused message aside until it is retried', async () => {
  refuseSends({ code: 'muted' });
  queue('Held');
  await pass(60_000);
  acceptSends();
  queue('Later');
  await pass(60_000);
  expect([stored(), unsent()]).toMatchObject([['Later'], [{ text: 'Held', refusal: 'Refused' }]]);

  setRefusal(unsent()[0].clientId, null);
  await pass(0);
  expect(stored()).toEqual(['Later', 'Held']);
});

it("neither sends nor keeps another person's messages", async () => {
  queueMessage(BEN.id, 'general', 'Not mine');
  await pass(60_000);
  expect(server.sends()).toEqual([]);
  await endSession('signedOut');
  expect(unsent()).toEqual([]);
});
