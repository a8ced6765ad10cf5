import type { Message, RoomId } from '@stargazing/core/chat';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { historyQuery, trimHistory } from '@services/chat/history';
import { useOutbox, type Unsent } from '@store/outbox';
import { useMessageMenu } from './useMessageMenu';
import { useProfile } from '@hooks/account/useProfile';
import { useReadMark } from './useReadMark';

export type RoomRow = Message | Unsent;

export function useRoomScreen(roomId: RoomId) {
  const { id, isModerator, blockedIds } = useProfile();
  const history = useInfiniteQuery(historyQuery(roomId));
  const unsent = useOutbox(outbox => outbox.unsent);

  // A saved copy may be from before a block, or before a message was hidden.
  const messages = useMemo(
    () =>
      (history.data?.pages ?? [])
        .flatMap(page => page.messages)
        .filter(({ state }) => isModerator || state === 'visible')
        .filter(({ senderId }) => senderId === null || !blockedIds.includes(senderId)),
    [history.data, isModerator, blockedIds]
  );

  const rows = useMemo((): RoomRow[] => {
    // History may show a message before its answer arrives.
    const hasArrived = ({ clientId }: Unsent) =>
      messages.some(message => message.senderId === id && message.clientId === clientId);
    const waiting = unsent.filter(
      entry => entry.roomId === roomId && entry.senderId === id && !hasArrived(entry)
    );
    return [...waiting.reverse(), ...messages];
  }, [unsent, messages, roomId, id]);

  useReadMark(roomId, messages[0]?.position);
  useEffect(() => () => trimHistory(roomId), [roomId]);

  return {
    history,
    /** Newest first. */
    rows,
    menu: useMessageMenu(),
    loadOlder() {
      if (history.hasNextPage && !history.isFetching) {
        void history.fetchNextPage();
      }
    },
  };
}

export type RoomScreenModel = ReturnType<typeof useRoomScreen>;
