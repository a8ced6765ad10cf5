import { blockIdOf, type HiddenNote, type Message, type RoomId } from '@stargazing/core/chat';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useProfile } from '@hooks/account/useProfile';
import { historyQuery, trimHistory } from '@services/chat/history';
import { roomsQuery } from '@services/chat/rooms';
import { useOutbox, type Unsent } from '@store/outbox';
import { useIsReconnecting } from './useIsReconnecting';
import { useMessageMenu } from './useMessageMenu';
import { useReadMark } from './useReadMark';
import { useSenderTags } from './useSenderTags';

export type RoomRow = Message | HiddenNote | Unsent;

export function useRoomScreen(roomId: RoomId) {
  const { id, isModerator, blockedIds } = useProfile();
  const history = useInfiniteQuery(historyQuery(roomId));
  const room = useQuery(roomsQuery).data?.find(candidate => candidate.id === roomId);
  const unsent = useOutbox(outbox => outbox.unsent);
  const [showsNewest, setShowsNewest] = useState(true);

  // A saved copy may be from before a block, or before a message was hidden.
  const messages = useMemo(
    () =>
      (history.data?.pages ?? [])
        .flatMap(page => page.messages)
        .filter(({ state }) => isModerator || state === 'visible')
        .filter(message => !blockedIds.includes(blockIdOf(message) ?? '')),
    [history.data, isModerator, blockedIds]
  );

  const ownHidden = room?.ownHidden;
  const loadedFrom = history.data ? (history.data.pages.at(-1)?.olderThan ?? 0) : Infinity;
  const rows = useMemo((): RoomRow[] => {
    // History may show a message before its answer arrives.
    const hasArrived = ({ clientId }: Unsent) =>
      messages.some(message => message.senderId === id && message.clientId === clientId);
    const waiting = unsent.filter(
      entry => entry.roomId === roomId && entry.senderId === id && !hasArrived(entry)
    );
    const notes = (ownHidden ?? []).filter(
      note => note.position >= loadedFrom && !messages.some(shown => shown.id === note.messageId)
    );
    return [
      ...waiting.reverse(),
      ...[...messages, ...notes].sort((a, b) => b.position - a.position),
    ];
  }, [unsent, messages, ownHidden, loadedFrom, roomId, id]);

  const unreadCount = room?.unreadCount ?? 0;
  const newestPosition = messages[0]?.position;
  useReadMark(roomId, { newestPosition, showsNewest, hasUnread: unreadCount > 0 });
  useEffect(() => () => trimHistory(roomId), [roomId]);
  const tagOf = useSenderTags(messages);

  return {
    history,
    /** Newest first. */
    rows,
    tagOf,
    menu: useMessageMenu(tagOf),
    isReconnecting: useIsReconnecting(),
    /** The messages that have arrived below, while the person reads further up. */
    unseenCount: showsNewest ? 0 : unreadCount,
    setShowsNewest,
    loadOlder() {
      if (history.hasNextPage && !history.isFetching) {
        void history.fetchNextPage();
      }
    },
  };
}
