import { useIsFocused } from '@react-navigation/native';
import type { RoomId } from '@stargazing/core/chat';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { clearUnread, keepInView } from '@services/chat/rooms';
import { queueReadMark } from '@store/outbox';

const watchForeground = (onChange: () => void) => focusManager.subscribe(onChange);

interface Reading {
  newestPosition: number | undefined;
  /** False while the person has scrolled up to earlier messages. */
  showsNewest: boolean;
  hasUnread: boolean;
}

/** Keeps a room read up to its newest message for as long as that is in front of the person. */
export function useReadMark(roomId: RoomId, { newestPosition, showsNewest, hasUnread }: Reading) {
  const inForeground = useSyncExternalStore(watchForeground, () => focusManager.isFocused());
  const inView = useIsFocused() && inForeground && showsNewest;

  useEffect(() => (inView ? keepInView(roomId) : undefined), [inView, roomId]);

  useEffect(() => {
    if (inView && newestPosition) {
      queueReadMark(roomId, newestPosition);
    }
  }, [inView, roomId, newestPosition]);

  useEffect(() => {
    if (inView && newestPosition && hasUnread) {
      clearUnread(roomId);
    }
  }, [inView, roomId, newestPosition, hasUnread]);
}
