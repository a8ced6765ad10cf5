import { blockIdOf, REPORT_REASONS, REPORTS_TO_HIDE, type Message } from '@stargazing/core/chat';
import { useCallback, useEffect, useState } from 'react';
import { useProfile } from '@hooks/account/useProfile';
import { block } from '@services/chat/blocks';
import { report, review } from '@services/chat/moderation';
import { haptics } from '@services/haptics';
import { excerptOf, REASON_LABELS, taggedName } from '@utils/chatWording';
import { useChatChange } from './useChatChange';
import { useMuteChoices } from './useMuteChoices';
import type { TagOf } from './useSenderTags';

const NOTICE_MS = 6000;

type Step = 'choose' | 'report' | 'block' | 'mute';

interface MenuAction {
  label: string;
  variant: 'secondary' | 'danger';
  onPress: () => void;
  busy?: boolean;
  disabled?: boolean;
}

interface Page {
  title: string;
  message: string;
  actions: MenuAction[];
}

const reportOutcome = ({ awaitsReview }: { awaitsReview: boolean }) =>
  awaitsReview ? 'Reported. Thank you.' : 'A moderator has already reviewed this message.';

/** What can be done about a message, as the pages of one dialog. */
export function useMessageMenu(tagOf: TagOf) {
  const me = useProfile();
  const { error, reset, buttonFor } = useChatChange<string>();
  const [shown, setShown] = useState<{ message: Message; step: Step } | null>(null);
  const [visible, setVisible] = useState(false);
  const [notice, setNotice] = useState<string | null>(null);
  const name = shown ? taggedName(shown.message.senderName, tagOf(shown.message)) : '';
  const muting = useMuteChoices(
    visible && shown?.step === 'mute' ? shown.message.senderId : null,
    name
  );

  useEffect(() => {
    const timer = notice ? setTimeout(() => setNotice(null), NOTICE_MS) : undefined;
    return () => clearTimeout(timer);
  }, [notice]);

  const open = useCallback(
    (message: Message, step: Step = 'choose') => {
      haptics.select();
      reset();
      setShown({ message, step });
      setVisible(true);
    },
    [reset]
  );

  /** The request gives the notice that says what it did. */
  const action = (label: string, request: () => Promise<string>): MenuAction => ({
    label,
    variant: 'secondary',
    ...buttonFor({
      key: label,
      request,
      onDone(outcome) {
        setVisible(false);
        setNotice(outcome);
      },
    }),
  });

  function pageFor(message: Message, step: Step): Page {
    const { id, senderId } = message;
    const isOwn = senderId === me.id;
    const blockId = isOwn ? null : blockIdOf(message);
    const goTo = (label: string, next: Step): MenuAction => ({
      label,
      variant: 'secondary',
      onPress: () => open(message, next),
    });

    if (step === 'report') {
      return {
        title: 'Why are you reporting this?',
        message: `Each person's report counts once. Reports from ${REPORTS_TO_HIDE} people hide a message until a moderator reviews it.`,
        actions: REPORT_REASONS.map(reason =>
          action(REASON_LABELS[reason], () => report(id, reason).then(reportOutcome))
        ),
      };
    }
    if (step === 'block' && blockId) {
      const blocking = action('Block', () => block(blockId).then(() => `${name} is blocked.`));
      return {
        title: `Block ${name}?`,
        message:
          "You won't see their messages, and they won't be told. You can undo this in Blocked people.",
        actions: [{ ...blocking, variant: 'danger' }],
      };
    }
    if (step === 'mute') {
      return {
        title: `Mute ${name}`,
        message: muting.status,
        actions: muting.choices.map(({ label, request }) => action(label, request)),
      };
    }
    const decision =
      message.state === 'hidden'
        ? action('Restore message', () => review(id, 'restore').then(() => 'Message restored.'))
        : action('Hide message', () => review(id, 'hide').then(() => 'Message hidden.'));
    return {
      title: name,
      message: excerptOf(message.text),
      actions: [
        !isOwn && message.state === 'visible' && goTo('Report message', 'report'),
        blockId !== null && goTo(`Block ${name}`, 'block'),
        me.isModerator && decision,
        me.isModerator && senderId !== null && !isOwn && goTo(`Mute ${name}`, 'mute'),
      ].filter(choice => choice !== false),
    };
  }

  return {
    open,
    /** What the last action did, for a few seconds. */
    notice,
    dialog: shown && {
      ...pageFor(shown.message, shown.step),
      visible,
      error: error ?? muting.error,
      onClose: () => setVisible(false),
    },
  };
}
