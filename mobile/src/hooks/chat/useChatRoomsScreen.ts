import type { RoomId } from '@stargazing/core/chat';
import { useQuery } from '@tanstack/react-query';
import { useAppNavigation } from '@navigation/routes';
import { roomsQuery } from '@services/chat/rooms';

export function useChatRoomsScreen() {
  const navigation = useAppNavigation();
  return {
    rooms: useQuery(roomsQuery),
    openRoom: (roomId: RoomId) => navigation.navigate('Room', { roomId }),
    openBlockedPeople: () => navigation.navigate('BlockedPeople'),
  };
}
