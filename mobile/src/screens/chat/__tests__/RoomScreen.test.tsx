import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { beginSession, endSession } from '@services/account/session';
import { EMPTY_OUTBOX, useOutbox } from '@store/outbox';
import { BEN, FakeChat } from '@testing/fakeChat';
import { aProfile, TEST_TOKEN } from '@testing/fakeServer';
import { closeApp, renderApp, setOnline } from '@testing/renderApp';

let server;
beforeEach(() => {
  server = new FakeChat();
  useOutbox.setState(EMPTY_OUTBOX);
});

const openRoom = () => renderApp({ server, path: 'chat/general' });
const press = async name => fireEvent.press(await screen.findByRole('button', { name }));
const gone = text => waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
const type = async text => fireEvent.changeText(await screen.findByLabelText('Message'), text);
const joined = () =>
  waitFor(() => expect(server.frames).toContainEqual({ type: 'join', roomId: 'general' }));

async function send(text) {
  await type(text);
  await press('Send');
}

async function relaunch(path = 'chat/general') {
  await closeApp();
  const saved = await AsyncStorage.getItem('outbox');
  useOutbox.setState(EMPTY_OUTBOX);
  await AsyncStorage.setItem('outbox', saved);
  await useOutbox.persist.rehydrate();
  await renderApp({ server, path });
}

describe('reading', () => {
  it('shows an empty room, then a message as it arrives, as plain text', async () => {
    await openRoom();
    await screen.findByText('No messages yet');
    await act(async () => server.post('<b>Saturn</b> tonight?'));

    expect(await screen.findByText('<b>Saturn</b> tonight?')).toBeOnTheScreen();
    expect(screen.getByText('Ben')).toBeOnTheScreen();
    await waitFor(() =>
      expect(server.requestsTo('PUT /rooms/general/read').at(-1)?.body).toEqual({ position: 1 })
    );
  });

  it('keeps a message that arrives while history is being fetched', async () => {
    const first = server.store('First');
    await openRoom();
    await screen.findByText('First');
    await joined();

    let answer;
    server.on('GET /rooms/:id/messages', () => new Promise(resolve => (answer = resolve)));
    server.emit({ type: 'accessChanged' });
    await waitFor(() => expect(answer).toBeDefined());
    await act(async () => server.post('Second'));
    await act(async () => answer([{ ...first, senderName: 'Benjamin' }]));

    await screen.findByText('Benjamin');
    expect(await screen.findByText('Second')).toBeOnTheScreen();
  });

  it('asks for the page before its oldest message', async () => {
    Array.from({ length: 60 }, (_, index) => server.store(`Message ${index + 1}`));
    await openRoom();
    await screen.findByText('Message 60');
    await waitFor(() => {
      screen.queryAllByRole('button', { name: 'Show earlier messages' }).forEach(fireEvent.press);
      expect(screen.queryByText('Show earlier messages')).toBeNull();
    });
    expect(server.requestsTo('GET /rooms/general/messages').at(-1).query).toEqual({ before: 11 });
  });

  it('catches up on new, hidden and restored messages after a break', async () => {
    const [rude, wronged] = [server.store('Rude'), server.store('Wronged', { state: 'hidden' })];
    await openRoom();
    await screen.findByText('Rude');
    await joined();

    await act(async () => server.dropSockets());
    rude.state = 'hidden';
    wronged.state = 'visible';
    server.store('Missed');

    expect(await screen.findByText('Missed')).toBeOnTheScreen();
    expect(screen.getByText('Wronged')).toBeOnTheScreen();
    expect(screen.queryByText('Rude')).toBeNull();
  });

  it('offers Retry with nothing saved, and shows its saved copy under a banner', async () => {
    server.store('Clear in Kielder');
    server.reachable = false;
    await openRoom();
    await screen.findByText("Can't reach the server");
    server.reachable = true;
    await press('Retry');
    await screen.findByText('Clear in Kielder');

    server.reachable = false;
    await relaunch();
    expect(await screen.findByText('Not up to date')).toBeOnTheScreen();
    expect(screen.getByText('Clear in Kielder')).toBeOnTheScreen();
  });

  it('keeps a read mark made offline through a restart, and then saves it', async () => {
    server.store('First');
    server.on('PUT /rooms/:id/read', () => new Promise(() => {}));
    await openRoom();
    await waitFor(() => expect(server.requestsTo('PUT /rooms/general/read')).toHaveLength(1));

    server = new FakeChat();
    server.reachable = false;
    await relaunch('chat');
    await setOnline(server, true);
    await waitFor(() => expect(useOutbox.getState().readMarks).toEqual({}));
    expect(server.requestsTo('PUT /rooms/general/read').at(-1).body).toEqual({ position: 1 });
  });

  it('tells a sender that their message was hidden, and tells namesakes apart', async () => {
    const own = server.store('Rude', { senderId: server.profile.id, senderName: 'Ana' });
    server.store('The real one');
    server.store('The other one', { senderId: BEN.id.replace(/0001$/, 'beef'), senderName: 'ben' });
    await openRoom();
    await screen.findByText('Rude');
    await joined();
    await act(async () => server.setHidden(own.id, true));

    await screen.findByText(/^Your message of .* is hidden until a moderator reviews it/);
    expect(screen.queryByText('Rude')).toBeNull();
    expect(screen.getByText(/^#0001/)).toBeOnTheScreen();
    await press(/^Options for ben #BEEF/);
    expect(await screen.findByText('Block ben #BEEF')).toBeOnTheScreen();
  });

  it('explains a link to a room that does not exist', async () => {
    await renderApp({ server, path: 'chat/attic' });
    expect(await screen.findByText('There is no such room')).toBeOnTheScreen();
  });
});

describe('sending', () => {
  it('sends the trimmed text and empties the field', async () => {
    await openRoom();
    await send('  Saturn tonight? ');
    expect(await screen.findByText('Ana')).toBeOnTheScreen();
    await gone('pending');
    expect(server.sends()).toMatchObject([{ roomId: 'general', text: 'Saturn tonight?' }]);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it('counts near the limit, and holds back a blank or overlong text', async () => {
    await openRoom();
    await type('  ');
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    await type('🔭'.repeat(1000));
    expect(screen.getByText('1,000 / 1,000')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
    await type('x'.repeat(1001));
    expect(screen.getByText('A message must be 1–1,000 characters')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('keeps a pending message and a draft through a restart, then sends it once', async () => {
    server.reachable = false;
    await openRoom();
    await send('From the field');
    await type('Half a thought');
    await relaunch();
    expect(await screen.findByText('pending')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');

    await setOnline(server, true);
    await gone('pending');
    expect(await screen.findAllByText('From the field')).toHaveLength(1);
    expect(server.messages).toHaveLength(1);
  });

  it('gives a cancelled message back to the field, and never sends it', async () => {
    server.reachable = false;
    await openRoom();
    await send('On second thoughts');
    await press('Cancel sending');
    await setOnline(server, true);
    await joined();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('On second thoughts');
    expect(server.sends()).toEqual([]);
  });

  it.each([
    ['sends it when its sender is back', {}, ['From the field']],
    ['drops it for the next person', { id: BEN.id }, []],
  ])('says that an ended session kept a pending message, and %s', async (_, who, sent) => {
    server.reachable = false;
    await openRoom();
    await send('From the field');
    await act(() => endSession('expired'));
    await screen.findByText(/Your unsent message is kept until then/);

    server.reachable = true;
    server.profile = aProfile(who);
    await act(() => beginSession({ token: TEST_TOKEN, profile: server.profile }));
    await joined();
    await waitFor(() => expect(useOutbox.getState().unsent).toEqual([]));
    expect(server.messages.map(({ text }) => text)).toEqual(sent);
  });

  it('tells a rate-limited sender why, and keeps the text', async () => {
    server.onFrame('send', ({ clientId }) =>
      server.emit({
        type: 'error',
        code: 'rate_limited',
        message: '',
        retryAfterSeconds: 600,
        clientId,
      })
    );
    await openRoom();
    await send('Too quick');
    expect(await screen.findByText(/one message every 3 seconds/)).toBeOnTheScreen();
    expect(screen.getByText('Too quick')).toBeOnTheScreen();
    expect(screen.getByText('pending')).toBeOnTheScreen();
  });

  it('tells a muted sender why, and keeps the text', async () => {
    server.onFrame('send', ({ clientId }) => {
      server.profile = aProfile({ mutedUntil: '2999-01-01T12:00:00.000Z' });
      server.emit({ type: 'error', code: 'muted', message: 'A moderator has muted you', clientId });
      server.emit({ type: 'accessChanged' });
    });
    await openRoom();
    await send('Let me explain');
    await screen.findByText('Not sent. A moderator has muted you.');
    await screen.findByText(/^A moderator has muted you until /);

    await press('Edit');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Let me explain');
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

describe("a message's menu", () => {
  it('reports on a long press, and offers no moderator actions', async () => {
    const { id } = server.store('Cheap lasers');
    await openRoom();
    await joined();
    fireEvent(await screen.findByText('Cheap lasers'), 'longPress');
    await screen.findByText('Report message');
    expect(screen.queryByText(/Hide message|Mute Ben/)).toBeNull();
    await press('Report message');
    await press('Spam');

    expect(await screen.findByText('Reported. Thank you.')).toBeOnTheScreen();
    expect(server.frames).toContainEqual({ type: 'report', messageId: id, reason: 'spam' });
  });

  it('promises no review of a message that has had one', async () => {
    server.store('Cheap lasers');
    server.onFrame('report', ({ messageId }) =>
      server.emit({ type: 'reported', messageId, awaitsReview: false })
    );
    await openRoom();
    await joined();
    await press(/^Options for Ben/);
    await press('Report message');
    await press('Spam');
    expect(
      await screen.findByText('A moderator has already reviewed this message.')
    ).toBeOnTheScreen();
  });

  it('says so when a report cannot be sent', async () => {
    server.store('Cheap lasers');
    await openRoom();
    await press(/^Options for Ben/);
    await press('Report message');
    server.reachable = false;
    await act(async () => server.dropSockets());
    await press('Abuse');
    expect((await screen.findAllByText("Can't reach the server"))[0]).toBeOnTheScreen();
    expect(screen.queryByText('Reported. Thank you.')).toBeNull();
  });

  it('blocks the sender', async () => {
    server.store('Cheap lasers');
    await openRoom();
    await press(/^Options for Ben/);
    await press('Block Ben');
    await press('Block');
    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
    expect(server.profile.blockedIds).toEqual([BEN.id]);
  });

  it('lets a moderator hide, restore and mute', async () => {
    server.profile = aProfile({ isModerator: true });
    server.on('GET /moderation/mutes/:id', () => ({ mutedUntil: null }));
    server.on('PUT /moderation/mutes/:id', () => ({ mutedUntil: '2999-01-01T12:00:00.000Z' }));
    server.store('Cheap lasers');
    await openRoom();

    await press(/^Options for Ben/);
    await press('Hide message');
    await screen.findByText('Message hidden.');
    expect(screen.getByText('Hidden', { includeHiddenElements: true })).toBeTruthy();

    await press(/^Options for Ben/);
    await press('Restore message');
    await screen.findByText('Message restored.');
    await gone('Hidden');

    await press(/^Options for Ben/);
    await press('Mute Ben');
    await press('For 1 day');
    await screen.findByText('Ben is muted for 1 day.');
    expect(server.requestsTo(`PUT /moderation/mutes/${BEN.id}`)[0].body).toEqual({ hours: 24 });
  });
});
