import type { Message } from '@stargazing/core/chat';
import { useMemo } from 'react';
import { useProfile } from '@hooks/account/useProfile';
import { review } from '@services/chat/moderation';
import { useChatChange } from './useChatChange';
import { useMessageMenu } from './useMessageMenu';
import { useReviewQueue } from './useReviewQueue';
import { useSenderTags } from './useSenderTags';

export function useReportsScreen() {
  const { id, isModerator } = useProfile();
  const change = useChatChange();
  const queue = useReviewQueue();
  const tagOf = useSenderTags(
    useMemo(() => queue.data?.map(item => item.message) ?? [], [queue.data])
  );
  // An empty saved copy is no proof that nothing waits now.
  const isUnknown = queue.data?.length === 0 && (queue.isError || !queue.isFetchedAfterMount);
  return {
    isModerator,
    queue: { ...queue, data: isUnknown ? undefined : queue.data },
    tagOf,
    menu: useMessageMenu(tagOf),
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
