import { roomSchema, type Message, type Room, type RoomId } from '@stargazing/core/chat';
import { queryOptions } from '@tanstack/react-query';
import { api } from '../http';
import { CHAT_KEY, editQuery } from './liveQueries';

const MARK_INTERVAL_MS = 1000;

const roomsSchema = roomSchema.array();

export const roomsQuery = queryOptions({
  queryKey: [...CHAT_KEY, 'rooms'],
  queryFn: ({ signal }) => api.get('/rooms', roomsSchema, { signal }),
  meta: { savedAs: roomsSchema },
});

let roomInView: RoomId | null = null;
const unsavedMarks = new Map<RoomId, number>();
let savingMarks = false;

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

/** One request a second at most, however busy the room. A lost mark only leaves messages unread. */
export async function saveReadMark(roomId: RoomId, position: number): Promise<void> {
  unsavedMarks.set(roomId, position);
  if (savingMarks) {
    return;
  }
  savingMarks = true;
  for (const [id, mark] of unsavedMarks) {
    unsavedMarks.delete(id);
    await api.put(`/rooms/${id}/read`, { position: mark }).catch(() => {});
    await new Promise<void>(resolve => setTimeout(resolve, MARK_INTERVAL_MS));
  }
  savingMarks = false;
}

export const forgetReadMarks = (): void => unsavedMarks.clear();
