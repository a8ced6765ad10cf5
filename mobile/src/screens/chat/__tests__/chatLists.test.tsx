import { act, fireEvent, screen } from '@testing-library/react-native';
import { BEN, FakeChat } from '@testing/fakeChat';
import { aProfile, refuse } from '@testing/fakeServer';
import { renderApp } from '@testing/renderApp';

let server;
beforeEach(() => {
  server = new FakeChat();
});

const button = name => screen.findByRole('button', { name });

describe('Chat Rooms', () => {
  it('counts unread messages per room and on the tab, until the room is opened', async () => {
    server.store('Earlier');
    await renderApp({ server, path: 'chat' });
    await button(/^General.* 1 unread$/);

    await act(async () => {
      const message = server.post('Which mount?', { roomId: 'equipment' });
      server.emit({ type: 'message', ...message });
      server.post('From my other phone', { senderId: server.profile.id });
    });
    await button(/^Equipment.* 1 unread$/);
    await screen.findByLabelText('2 Chat unread');

    fireEvent.press(await button(/^General.* 1 unread$/));
    expect(await screen.findByLabelText('1 Chat unread')).toBeOnTheScreen();
  });

  it('clears a count when the room is read on another device', async () => {
    const { position } = server.store('Earlier');
    await renderApp({ server, path: 'chat' });
    await button(/^General.* 1 unread$/);
    await act(async () => server.emit({ type: 'read', roomId: 'general', position }));
    expect(await button('General. Anything under the stars')).toBeOnTheScreen();
  });

  it('stops counting a message once it is hidden', async () => {
    const { id } = server.store('Cheap lasers');
    await renderApp({ server, path: 'chat' });
    await button(/^General.* 1 unread$/);
    await act(async () => server.setHidden(id, true));
    expect(await button('General. Anything under the stars')).toBeOnTheScreen();
  });
});

describe('Blocked people', () => {
  it('unblocks, and shows a failure first', async () => {
    server.profile = aProfile({ blockedIds: [BEN.id] });
    await renderApp({ server, path: 'settings/blocked' });
    const unblock = await button('Unblock Ben');
    server.reachable = false;
    fireEvent.press(unblock);
    await screen.findAllByText("Can't reach the server");

    server.reachable = true;
    fireEvent.press(await screen.findByRole('button', { name: 'Unblock Ben', disabled: false }));
    expect(await screen.findByText('No one is blocked')).toBeOnTheScreen();
  });
});

describe('Reports', () => {
  function queueOne() {
    server.profile = aProfile({ isModerator: true });
    const message = server.store('Cheap lasers', { state: 'hidden' });
    const reports = ['spam', 'abuse', 'spam'].map(reason => ({
      id: message.id,
      messageId: message.id,
      reporterId: BEN.id,
      reason,
      createdAt: message.createdAt,
      resolved: false,
    }));
    server.queue = [{ message, reports, senderMutedUntil: null }];
    return message;
  }

  it('shows why a message was reported, and restores it', async () => {
    const message = queueOne();
    await renderApp({ server, path: 'settings/reports' });
    await screen.findByText('Reports: 2 × Spam, 1 × Abuse');
    fireEvent.press(await button('Restore'));

    expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
    expect(message.state).toBe('visible');
  });

  it('keeps a message in the queue when a decision fails', async () => {
    queueOne();
    server.on('POST /moderation/messages/:id/:decision', () =>
      refuse(503, 'unavailable', 'The server is busy')
    );
    await renderApp({ server, path: 'settings/reports' });
    fireEvent.press(await button('Keep hidden'));
    expect(await screen.findByText('The server is busy')).toBeOnTheScreen();
    expect(screen.getByText('Cheap lasers')).toBeOnTheScreen();
  });

  it('is closed to everyone else', async () => {
    await renderApp({ server, path: 'settings/reports' });
    expect(await screen.findByText('For moderators only')).toBeOnTheScreen();
    expect(server.requestsTo('GET /moderation/reports')).toEqual([]);
  });
});
