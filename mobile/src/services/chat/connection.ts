import { ROOM_IDS } from '@stargazing/core/chat';
import { EMPTY_OUTBOX, removeUnsent, useOutbox } from '@store/outbox';
import { useSession } from '@store/session';
import { onSignOut } from '../account/session';
import { socket } from '../socket';
import { onChatEvent, sendChatFrame } from './events';
import { markHidden, showMessage } from './history';
import { fetchAgain } from './liveQueries';
import { refreshChat, reviewQueueQuery } from './moderation';
import { startSavingReadMarks } from './readMarks';
import { countAsUnread, noteRead, roomsQuery } from './rooms';
import { startSending } from './sender';

// A session that ends by itself keeps its unsent messages, for when their sender is back.
onSignOut(reason => {
  const unsent = reason === 'expired' ? useOutbox.getState().unsent : [];
  useOutbox.setState({ ...EMPTY_OUTBOX, unsent });
  if (unsent.length > 0) {
    const waiting = unsent.length === 1 ? 'message is' : `${unsent.length} messages are`;
    useSession.setState(({ notice }) => ({
      notice: `${notice} Your unsent ${waiting} kept until then.`,
    }));
  }
});

function dropOthersMessages(profileId: string) {
  for (const { senderId, clientId } of useOutbox.getState().unsent) {
    if (senderId !== profileId) {
      removeUnsent(clientId);
    }
  }
}

const recount = () => fetchAgain(roomsQuery.queryKey);

/** Follows every room and sends the outbox, until the returned function is called. */
export function connectChat(profileId: string): () => void {
  dropOthersMessages(profileId);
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
      void recount();
    }),
    onChatEvent('hidden', ({ roomId, messageId }) => {
      markHidden(roomId, messageId);
      void recount();
    }),
    onChatEvent('reviewChanged', () =>
      Promise.all([recount(), fetchAgain(reviewQueueQuery.queryKey)])
    ),
    onChatEvent('read', noteRead),
    startSavingReadMarks(),
    startSending(profileId),
  ];
  return () => stops.forEach(stop => stop());
}
