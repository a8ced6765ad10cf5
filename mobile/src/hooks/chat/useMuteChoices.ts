import { isMuted } from '@stargazing/core/chat';
import { HOUR_MS, toMs } from '@stargazing/core/time';
import { useQuery } from '@tanstack/react-query';
import { useNow } from '@hooks/common/useNow';
import { useFormatter } from '@hooks/settings/useFormatter';
import { mute, muteQuery, unmute } from '@services/chat/moderation';
import { describeError } from '@services/requestError';
import { chatTime } from '@utils/chatWording';

const LENGTHS = [
  { length: '1 hour', hours: 1 },
  { length: '1 day', hours: 24 },
  { length: '1 week', hours: 7 * 24 },
];

const EFFECT = 'can still read, but cannot send or report in any room.';

/** A person's present mute, and the changes to it. None is offered until the mute is known. */
export function useMuteChoices(profileId: string | null, name: string) {
  const format = useFormatter();
  const now = useNow();
  const { data, error } = useQuery(muteQuery(profileId));
  if (!profileId || !data) {
    return {
      status: `Someone who is muted ${EFFECT}`,
      choices: [],
      error: error && describeError(error),
    };
  }

  const until = isMuted(data.mutedUntil, now) ? data.mutedUntil : null;
  const verbFor = (hours: number) => {
    if (!until) {
      return 'For';
    }
    return now + hours * HOUR_MS < toMs(until) ? 'Shorten to' : 'Extend to';
  };
  const choices = LENGTHS.map(({ length, hours }) => ({
    label: `${verbFor(hours)} ${length}`,
    request: () => mute(profileId, hours).then(() => `${name} is muted for ${length}.`),
  }));
  const ending = {
    label: 'Unmute',
    request: () => unmute(profileId).then(() => `${name} can send again.`),
  };
  return {
    status: until
      ? `Muted until ${chatTime(format, until, now)}. They ${EFFECT}`
      : `Not muted now. Someone who is muted ${EFFECT}`,
    choices: until ? [...choices, ending] : choices,
    error: null,
  };
}
