import { ROOM_IDS } from '@stargazing/core/chat';
import { EMPTY_OUTBOX, useOutbox } from '@store/outbox';
import { queryClient } from '../queryClient';
import { onSignOut } from '../account/session';
import { socket } from '../socket';
import { onChatEvent, sendChatFrame } from './events';
import { markHidden, showMessage } from './history';
import { refreshChat, reviewQueueQuery } from './moderation';
import { countAsUnread, forgetReadMarks, roomsQuery } from './rooms';
import { startSending } from './sender';

onSignOut(() => {
  forgetReadMarks();
  useOutbox.setState(EMPTY_OUTBOX);
});

function recount() {
  for (const { queryKey } of [roomsQuery, reviewQueueQuery]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

/** Follows every room and sends the outbox, until the returned function is called. */
export function connectChat(profileId: string): () => void {
  const stops = [
    socket.onReady(() => ROOM_IDS.forEach(roomId => sendChatFrame({ type: 'join', roomId }))),
    // Joins are answered in order. Fetching only after the last leaves no gap before live events.
    onChatEvent('joined', ({ roomId }) => roomId === ROOM_IDS.at(-1) && refreshChat()),
    onChatEvent('accessChanged', refreshChat),
    onChatEvent('message', ({ type, ...message }) => {
      showMessage(message);
      if (message.senderId !== profileId) {
        countAsUnread(message);
      }
    }),
    onChatEvent('restored', ({ type, ...message }) => {
      showMessage(message);
      recount();
    }),
    onChatEvent('hidden', ({ roomId, messageId }) => {
      markHidden(roomId, messageId);
      recount();
    }),
    startSending(profileId),
  ];
  return () => stops.forEach(stop => stop());
}
