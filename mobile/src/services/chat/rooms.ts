import { roomSchema, type Message, type Room, type RoomId } from '@stargazing/core/chat';
import { queryOptions } from '@tanstack/react-query';
import { api } from '../http';
import { queryClient } from '../queryClient';
import { CHAT_KEY, editQuery, fetchAgain } from './liveQueries';

const roomsSchema = roomSchema.array();

export const roomsQuery = queryOptions({
  queryKey: [...CHAT_KEY, 'rooms'],
  queryFn: ({ signal }) => api.get('/rooms', roomsSchema, { signal }),
  meta: { savedAs: roomsSchema },
});

let roomInView: RoomId | null = null;

const editRoom = (roomId: RoomId, edit: (room: Room) => Room) =>
  editQuery(roomsQuery.queryKey, rooms =>
    rooms.map(room => (room.id === roomId ? edit(room) : room))
  );

export function countAsUnread({ roomId, position }: Message): void {
  if (roomId !== roomInView) {
    editRoom(roomId, room =>
      position > room.lastPosition
        ? { ...room, lastPosition: position, unreadCount: room.unreadCount + 1 }
        : room
    );
  }
}

/** Until the returned function is called, the room's new messages are not counted as unread. */
export function keepInView(roomId: RoomId): () => void {
  roomInView = roomId;
  return () => void (roomInView = null);
}

export const clearUnread = (roomId: RoomId): void =>
  editRoom(roomId, room => ({ ...room, unreadCount: 0 }));

/** The person has read this far, perhaps on another device. */
export function noteRead({ roomId, position }: { roomId: RoomId; position: number }): void {
  const room = queryClient.getQueryData(roomsQuery.queryKey)?.find(({ id }) => id === roomId);
  if (room && position < room.lastPosition && room.unreadCount > 0) {
    void fetchAgain(roomsQuery.queryKey);
  } else {
    editRoom(roomId, known =>
      position < known.lastPosition ? known : { ...known, unreadCount: 0 }
    );
  }
}
