import { REPORT_REASONS, REPORTS_TO_HIDE, type Message } from '@stargazing/core/chat';
import { useCallback, useEffect, useState } from 'react';
import { block } from '@services/chat/blocks';
import { mute, report, review, unmute } from '@services/chat/moderation';
import { haptics } from '@services/haptics';
import { excerptOf, REASON_LABELS } from '@utils/chatWording';
import { useChatChange } from './useChatChange';
import { useProfile } from '@hooks/account/useProfile';

const NOTICE_MS = 6000;

const MUTE_LENGTHS = [
  { label: '1 hour', hours: 1 },
  { label: '1 day', hours: 24 },
  { label: '1 week', hours: 7 * 24 },
];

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

/** What can be done about a message, as the pages of one dialog. */
export function useMessageMenu() {
  const me = useProfile();
  const { error, reset, buttonFor } = useChatChange();
  const [shown, setShown] = useState<{ message: Message; step: Step } | null>(null);
  const [visible, setVisible] = useState(false);
  const [notice, setNotice] = useState<string | null>(null);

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

  const action = (label: string, request: () => Promise<unknown>, done: string): MenuAction => ({
    label,
    variant: 'secondary',
    ...buttonFor({
      key: label,
      request,
      onDone() {
        setVisible(false);
        setNotice(done);
      },
    }),
  });

  function pageFor(message: Message, step: Step): Page {
    const { id, senderId, senderName: name } = message;
    const isOwn = senderId === me.id;
    const isOthers = senderId !== null && !isOwn;
    const goTo = (label: string, next: Step): MenuAction => ({
      label,
      variant: 'secondary',
      onPress: () => open(message, next),
    });

    if (step === 'report') {
      return {
        title: 'Why are you reporting this?',
        message: `A moderator will review it. Reports from ${REPORTS_TO_HIDE} people hide it until then.`,
        actions: REPORT_REASONS.map(reason =>
          action(REASON_LABELS[reason], () => report(id, reason), 'Reported. Thank you.')
        ),
      };
    }
    if (step === 'block' && isOthers) {
      const blocking = action('Block', () => block(senderId), `${name} is blocked.`);
      return {
        title: `Block ${name}?`,
        message:
          "You won't see their messages, and they won't be told. You can undo this in Blocked people.",
        actions: [{ ...blocking, variant: 'danger' }],
      };
    }
    if (step === 'mute' && isOthers) {
      return {
        title: `Mute ${name}`,
        message: 'They can still read, but cannot send in any room.',
        actions: [
          ...MUTE_LENGTHS.map(({ label, hours }) =>
            action(`For ${label}`, () => mute(senderId, hours), `${name} is muted for ${label}.`)
          ),
          action('Unmute', () => unmute(senderId), `${name} can send again.`),
        ],
      };
    }
    const decision =
      message.state === 'hidden'
        ? action('Restore message', () => review(id, 'restore'), 'Message restored.')
        : action('Hide message', () => review(id, 'hide'), 'Message hidden.');
    return {
      title: name,
      message: excerptOf(message.text),
      actions: [
        !isOwn && message.state === 'visible' && goTo('Report message', 'report'),
        isOthers && goTo(`Block ${name}`, 'block'),
        me.isModerator && decision,
        me.isModerator && isOthers && goTo(`Mute ${name}`, 'mute'),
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
      error,
      onClose: () => setVisible(false),
    },
  };
}
