import { tagNamesakes } from '@stargazing/core/chat';
import { useQuery } from '@tanstack/react-query';
import { blockedPeopleQuery, unblock } from '@services/chat/blocks';
import { taggedName } from '@utils/chatWording';
import { useChatChange } from './useChatChange';

export function useBlockedPeopleScreen() {
  const change = useChatChange();
  return {
    people: useQuery({
      ...blockedPeopleQuery,
      select(people) {
        const tags = tagNamesakes(people);
        return people.map(({ id, displayName }) => ({
          id,
          displayName: taggedName(displayName, tags.get(id)),
        }));
      },
    }),
    error: change.error,
    unblockButton: (id: string) => change.buttonFor({ key: id, request: () => unblock(id) }),
  };
}
