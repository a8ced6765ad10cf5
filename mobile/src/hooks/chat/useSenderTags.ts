import { blockIdOf, tagNamesakes, type Message } from '@stargazing/core/chat';
import { useMemo } from 'react';
import { useProfile } from '@hooks/account/useProfile';

export type TagOf = (message: Message) => string | undefined;

/** Tells apart the senders of these messages who share a name, with each other or the reader. */
export function useSenderTags(messages: Message[]): TagOf {
  const { id, displayName } = useProfile();
  return useMemo(() => {
    const senders = messages.map(message => ({
      id: blockIdOf(message) ?? '',
      displayName: message.senderName,
    }));
    const tags = tagNamesakes([...senders, { id, displayName }]);
    return message => tags.get(blockIdOf(message) ?? '');
  }, [messages, id, displayName]);
}
