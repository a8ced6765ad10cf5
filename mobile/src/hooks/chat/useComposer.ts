import { isMuted, MAX_MESSAGE_LENGTH, messageTextSchema, type RoomId } from '@stargazing/core/chat';
import { countCodePoints, tidyText } from '@stargazing/core/schemas';
import { queueMessage, setDraft, useOutbox } from '@store/outbox';
import { chatTime } from '@utils/chatWording';
import { useFormatter } from '@hooks/settings/useFormatter';
import { useNow } from '@hooks/common/useNow';
import { useProfile } from '@hooks/account/useProfile';

const COUNT_FROM = 0.9 * MAX_MESSAGE_LENGTH;
const MUTE_CHECK_MS = 10_000;

export function useComposer(roomId: RoomId) {
  const { id, mutedUntil } = useProfile();
  const format = useFormatter();
  const now = useNow(MUTE_CHECK_MS);
  const draft = useOutbox(outbox => outbox.drafts[roomId] ?? '');
  const isPaced = useOutbox(
    ({ pacing, unsent }) => pacing && unsent.some(entry => entry.refusal === null)
  );

  const text = messageTextSchema.safeParse(draft);
  const length = countCodePoints(tidyText(draft));
  const muteEnds = isMuted(mutedUntil, now) ? chatTime(format, mutedUntil, now) : null;
  const canSend = text.success && !muteEnds;

  return {
    draft,
    setDraft: (typed: string) => setDraft(roomId, typed),
    error: length > 0 ? text.error?.issues[0]?.message : undefined,
    counter:
      length >= COUNT_FROM
        ? [length, MAX_MESSAGE_LENGTH].map(count => count.toLocaleString('en')).join(' / ')
        : null,
    muteEnds,
    isPaced,
    canSend,
    /** Gives whether the draft went to the outbox. */
    send(): boolean {
      // A second tap may come before the emptied draft is drawn.
      const isFresh = canSend && useOutbox.getState().drafts[roomId] === draft;
      if (isFresh) {
        queueMessage(id, roomId, text.data);
      }
      return isFresh;
    },
  };
}
