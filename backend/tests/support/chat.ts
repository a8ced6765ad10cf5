import { randomUUID } from 'node:crypto';
import { SEND_INTERVAL_MS, type RoomId } from '@stargazing/core/chat';
import { toIso } from '@stargazing/core/time';
import { sql } from 'kysely';
import { bodyOf, type TestUser } from './client';
import type { TestServer } from './server';
import type { Json, TestSocket } from './socket';

export const MODERATOR_EMAIL = 'warden@example.org';
export const WITH_MODERATOR = { env: { MODERATOR_EMAILS: MODERATOR_EMAIL } };

export const sendFrame = (text: unknown, more = {}) => ({
  type: 'send',
  roomId: 'general',
  text,
  clientId: randomUUID(),
  ...more,
});

export async function joinRoom(user: Pick<TestUser, 'openSocket'>, roomId = 'general') {
  const socket = await user.openSocket();
  socket.send({ type: 'join', roomId });
  await socket.next('joined');
  return socket;
}

/** A signed-in person with a socket in General. */
export async function chatter(server: TestServer, displayName: string, email?: string) {
  const user = await server.signIn({ displayName, email });
  const socket = await joinRoom(user);
  const history = (path = 'general/messages'): Promise<Json[]> =>
    bodyOf(user.get(`/rooms/${path}`));

  return {
    ...user,
    socket,
    history,
    sees: async (message: Json) => (await history()).some(({ id }) => id === message.id),
    unread: async (roomId = 'general') =>
      (await bodyOf(user.get('/rooms'))).find((room: Json) => room.id === roomId).unreadCount,
    /** Moves the clock past the rate limit, sends, and gives the stored message. */
    async say(text: string, more = {}) {
      server.clock.advance(SEND_INTERVAL_MS);
      const frame = sendFrame(text, more);
      socket.send(frame);
      const { type, ...message } = await socket.next(
        'message',
        ({ clientId, senderId }) => clientId === frame.clientId && senderId === user.id
      );
      return message;
    },
    async report(message: Json, reason = 'spam') {
      socket.send({ type: 'report', messageId: message.id, reason });
      return socket.next('reported');
    },
  };
}

/** The frames of a type that a socket has had, once the server has nothing more to pass on. */
export async function heard(server: TestServer, socket: TestSocket, type: string) {
  await socket.settle();
  await server.backend.chat.settled();
  await socket.settle();
  return socket.frames.filter(frame => frame.type === type);
}

/** Fills an empty room with "Message 1" to "Message <count>", dated now. */
export async function fillRoom(server: TestServer, id: RoomId, senderId: string, count: number) {
  await server.db.insertInto('rooms').values({ id, lastPosition: count }).execute();
  await sql`
    insert into messages (room_id, position, sender_id, client_id, text, created_at)
    select ${id}, n, ${senderId}, gen_random_uuid(), 'Message ' || n, ${toIso(server.clock.now())}
    from generate_series(1, ${count}::integer) as n`.execute(server.db);
}
