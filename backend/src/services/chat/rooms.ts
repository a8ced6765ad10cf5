import {
  ROOM_IDS,
  ROOM_TITLES,
  SEND_INTERVAL_MS,
  SEND_INTERVAL_RULE,
  waitBeforeSending,
} from '@stargazing/core/chat';
import type { Message, Room, RoomId, SendFrame } from '@stargazing/core/chat';
import type { Profile } from '@stargazing/core/schemas';
import { toIso, toMs } from '@stargazing/core/time';
import { lockProfile } from '../../db/accounts/accounts';
import type { Db } from '../../db/database';
import {
  appendMessage,
  findSentMessage,
  lastSentAt,
  listHiddenFrom,
  pageOfMessages,
} from '../../db/chat/messages';
import { countUnread, markRead } from '../../db/chat/readMarks';
import { rateLimited } from '../../errors';
import type { Foundation } from '../foundation';
import { messageChanged, roomRead } from './announcements';
import { refuseMuted } from './refuseMuted';

async function checkMaySend(tx: Db, sender: Profile, now: number): Promise<void> {
  refuseMuted(sender, now);
  // Another backend's clock may be a little ahead of this one.
  const last = await lastSentAt(tx, sender.id, toIso(now + SEND_INTERVAL_MS));
  const waitMs = waitBeforeSending(last ? toMs(last) : null, now);
  if (waitMs > 0) {
    throw rateLimited(SEND_INTERVAL_RULE, waitMs);
  }
}

export function createRooms({ db, bus, clock }: Foundation) {
  return {
    async list(reader: Profile): Promise<Room[]> {
      const [counted, hidden] = await Promise.all([
        countUnread(db, reader),
        listHiddenFrom(db, reader.id),
      ]);
      return ROOM_IDS.map((id, index) => ({
        id,
        title: ROOM_TITLES[id],
        order: index + 1,
        unreadCount: 0,
        lastPosition: 0,
        ownHidden: hidden.filter(note => note.roomId === id),
        ...counted.find(room => room.id === id),
      }));
    },

    history: (reader: Profile, roomId: RoomId, before?: number): Promise<Message[]> =>
      pageOfMessages(db, reader, roomId, before),

    async markRead({ id: profileId }: Profile, roomId: RoomId, position: number): Promise<void> {
      await markRead(db, profileId, roomId, position);
      await bus.publish(roomRead, { profileId, roomId, position });
    },

    /** Posts once per `clientId`. A repeat gives the stored message, even to someone now muted. */
    async post(sender: Profile, { roomId, text, clientId }: SendFrame) {
      const outcome = await db.transaction().execute(async tx => {
        await lockProfile(tx, sender.id);
        const earlier = await findSentMessage(tx, sender.id, clientId);
        if (earlier) {
          return { message: earlier, isNew: false };
        }
        const now = clock.now();
        await checkMaySend(tx, sender, now);
        const draft = { roomId, text, clientId, senderId: sender.id, createdAt: toIso(now) };
        const stored = await appendMessage(tx, draft);
        const message: Message = {
          ...draft,
          ...stored,
          deletedSenderId: null,
          senderName: sender.displayName,
          state: 'visible',
          reportCount: 0,
        };
        return { message, isNew: true };
      });
      if (outcome.isNew) {
        await bus.publish(messageChanged, { messageId: outcome.message.id, change: 'posted' });
      }
      return outcome;
    },
  };
}

export type Rooms = ReturnType<typeof createRooms>;
