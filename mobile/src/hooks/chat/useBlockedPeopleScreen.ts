import { useQuery } from '@tanstack/react-query';
import { blockedPeopleQuery, unblock } from '@services/chat/blocks';
import { useChatChange } from './useChatChange';

export function useBlockedPeopleScreen() {
  const change = useChatChange();
  return {
    people: useQuery(blockedPeopleQuery),
    error: change.error,
    unblockButton: (id: string) => change.buttonFor({ key: id, request: () => unblock(id) }),
  };
}

export type BlockedPeopleScreenModel = ReturnType<typeof useBlockedPeopleScreen>;
