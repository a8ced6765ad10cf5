import { useQuery } from '@tanstack/react-query';
import { roomsQuery } from '@services/chat/rooms';

export const useUnreadTotal = (): number =>
  useQuery({
    ...roomsQuery,
    select: rooms => rooms.reduce((total, room) => total + room.unreadCount, 0),
  }).data ?? 0;
