import type { Message } from '@stargazing/core/chat';
import { useQuery } from '@tanstack/react-query';
import { review, reviewQueueQuery } from '@services/chat/moderation';
import { useChatChange } from './useChatChange';
import { useMessageMenu } from './useMessageMenu';
import { useProfile } from '@hooks/account/useProfile';

export function useReportsScreen() {
  const { id, isModerator } = useProfile();
  const change = useChatChange();
  return {
    isModerator,
    queue: useQuery({ ...reviewQueueQuery, enabled: isModerator }),
    menu: useMessageMenu(),
    canMute: ({ senderId }: Message) => senderId !== null && senderId !== id,
    errorFor: (message: Message) => (change.failedKey?.endsWith(message.id) ? change.error : null),
    decisionButton: (message: Message, decision: 'hide' | 'restore') =>
      change.buttonFor({
        key: `${decision} ${message.id}`,
        request: () => review(message.id, decision),
      }),
  };
}

export type ReportsScreenModel = ReturnType<typeof useReportsScreen>;
