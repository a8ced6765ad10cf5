import { useIsFocused } from '@react-navigation/native';
import type { RoomId } from '@stargazing/core/chat';
import { focusManager, useQuery } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { clearUnread, keepInView, roomsQuery, saveReadMark } from '@services/chat/rooms';

const watchForeground = (onChange: () => void) => focusManager.subscribe(onChange);

/** Keeps a room read up to its newest message for as long as it is in front of the person. */
export function useReadMark(roomId: RoomId, newestPosition: number | undefined): void {
  const inForeground = useSyncExternalStore(watchForeground, () => focusManager.isFocused());
  const inView = useIsFocused() && inForeground;
  const { data: hasUnread } = useQuery({
    ...roomsQuery,
    select: rooms => rooms.some(room => room.id === roomId && room.unreadCount > 0),
  });

  useEffect(() => (inView ? keepInView(roomId) : undefined), [inView, roomId]);

  useEffect(() => {
    if (inView && newestPosition) {
      void saveReadMark(roomId, newestPosition);
    }
  }, [inView, roomId, newestPosition]);

  useEffect(() => {
    if (inView && newestPosition && hasUnread) {
      clearUnread(roomId);
    }
  }, [inView, roomId, newestPosition, hasUnread]);
}
