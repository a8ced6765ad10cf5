import PQueue from 'p-queue';
import {
  blockIdOf,
  joinFrameSchema,
  reportFrameSchema,
  sendFrameSchema,
} from '@stargazing/core/chat';
import type { ChatEvent, Message, RoomId } from '@stargazing/core/chat';
import { blockersOf } from '../db/chat/blocks';
import { findMessage } from '../db/chat/messages';
import type { Foundation } from '../services/foundation';
import {
  accessChanged,
  messageChanged,
  reviewChanged,
  roomRead,
} from '../services/chat/announcements';
import type { Moderation } from '../services/chat/moderation';
import type { Rooms } from '../services/chat/rooms';
import type { Connection, Gateway } from './gateway';
import { encodeFrame } from './link';

/** A hidden message's text never goes out on a socket. */
const frameFor = (message: Message, type: 'message' | 'restored') =>
  (message.state === 'hidden'
    ? { type: 'hidden', roomId: message.roomId, messageId: message.id }
    : { type, ...message }) satisfies ChatEvent;

/** Answers chat frames, and passes each change in a room to this backend's sockets in it. */
export function serveChatFrames(
  { db, bus, log, sockets }: Foundation & { sockets: Gateway },
  rooms: Rooms,
  moderation: Moderation
) {
  const joinedRooms = new Map<Connection, Set<RoomId>>();
  const moderators = new Set<Connection>();
  // One at a time, so that a socket hears of changes in the order of their reading.
  const deliveries = new PQueue({ concurrency: 1 });

  /** Devices fetch what they missed when they connect again. */
  const makeAllCatchUp = () => joinedRooms.forEach((_rooms, member) => member.close('catchUp'));

  async function deliver(messageId: string, type: 'message' | 'restored'): Promise<void> {
    const message = joinedRooms.size > 0 && (await findMessage(db, messageId));
    if (!message) {
      return;
    }
    const blockId = blockIdOf(message);
    const blockers = blockId ? await blockersOf(db, blockId) : undefined;
    const frame = encodeFrame(frameFor(message, type));
    joinedRooms.forEach((joined, member) => {
      if (joined.has(message.roomId) && !blockers?.has(member.profileId)) {
        member.send(frame);
      }
    });
  }

  sockets.onFrame('join', joinFrameSchema, ({ roomId }, connection, { profile }) => {
    if (profile.isModerator) {
      moderators.add(connection);
    }
    joinedRooms.set(connection, (joinedRooms.get(connection) ?? new Set<RoomId>()).add(roomId));
    connection.send<ChatEvent>({ type: 'joined', roomId });
  });

  sockets.onFrame('send', sendFrameSchema, async (frame, connection, { profile }) => {
    const { message, isNew } = await rooms.post(profile, frame);
    const hearsItInTheRoom = isNew && joinedRooms.get(connection)?.has(message.roomId);
    if (!hearsItInTheRoom) {
      connection.send<ChatEvent>({ ...frameFor(message, 'message'), clientId: message.clientId });
    }
  });

  sockets.onFrame('report', reportFrameSchema, async (frame, connection, { profile }) => {
    const { awaitsReview } = await moderation.report(profile, frame);
    connection.send<ChatEvent>({ type: 'reported', messageId: frame.messageId, awaitsReview });
  });

  sockets.onClose(connection => {
    joinedRooms.delete(connection);
    moderators.delete(connection);
  });

  bus.subscribe(messageChanged, ({ messageId, change }) =>
    deliveries
      .add(() => deliver(messageId, change === 'posted' ? 'message' : 'restored'))
      .catch(err => {
        log.warn({ err }, 'A chat message could not be passed on');
        makeAllCatchUp();
      })
  );
  bus.subscribe(accessChanged, ({ profileId }) =>
    sockets.sendTo<ChatEvent>(profileId, { type: 'accessChanged' })
  );
  bus.subscribe(reviewChanged, ({ senderId }) => {
    const senders = senderId ? sockets.connectionsOf(senderId) : [];
    for (const member of new Set([...moderators, ...senders])) {
      member.send<ChatEvent>({ type: 'reviewChanged' });
    }
  });
  bus.subscribe(roomRead, ({ profileId, roomId, position }) =>
    sockets.sendTo<ChatEvent>(profileId, { type: 'read', roomId, position })
  );
  bus.onGap(makeAllCatchUp);

  return { delivered: () => deliveries.onIdle() };
}
