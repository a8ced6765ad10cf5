import type { RoomId } from '@stargazing/core/chat';
import { defineTopic, type EventBus } from '../../events/bus';
import { profileChanged } from '../../events/topics';

/** Carries no text: each backend reads the message as it now is, so a late event reveals nothing. */
export const messageChanged = defineTopic<{ messageId: string; change: 'posted' | 'moderated' }>(
  'message-changed'
);

/** The review queue changed. A sender is named, to be told, only if the message is or was hidden. */
export const reviewChanged = defineTopic<{ senderId: string | null }>('review-changed');

export const roomRead = defineTopic<{ profileId: string; roomId: RoomId; position: number }>(
  'room-read'
);

export const accessChanged = defineTopic<{ profileId: string }>('chat-access-changed');

/** After a change to someone's mute or block list. */
export async function announceAccess(bus: EventBus, profileId: string): Promise<void> {
  await bus.publish(profileChanged, { profileId });
  await bus.publish(accessChanged, { profileId });
}
