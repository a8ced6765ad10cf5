import { muteSchema, reviewItemSchema } from '@stargazing/core/chat';
import type { ReportReason } from '@stargazing/core/chat';
import { queryOptions, skipToken } from '@tanstack/react-query';
import { api } from '../http';
import { refreshProfile } from '../account/profile';
import { RequestError, unreachableError } from '../requestError';
import { ANSWER_TIMEOUT_MS, onChatEvent, sendChatFrame, type EventOf } from './events';
import { CHAT_KEY, fetchAgain } from './liveQueries';

const reviewQueueSchema = reviewItemSchema.array();

export const reviewQueueQuery = queryOptions({
  queryKey: [...CHAT_KEY, 'reports'],
  queryFn: () => api.get('/moderation/reports', reviewQueueSchema),
  staleTime: 0,
  meta: { savedAs: reviewQueueSchema },
});

/** Fetched for each dialog, and not kept: another moderator may have changed it. */
export const muteQuery = (profileId: string | null) =>
  queryOptions({
    queryKey: [...CHAT_KEY, 'mute', profileId],
    queryFn: profileId ? () => api.get(`/moderation/mutes/${profileId}`, muteSchema) : skipToken,
    gcTime: 0,
  });

/** Brings everything about chat that is on screen up to date. The rest is fetched when opened. */
export const refreshChat = (): Promise<unknown> =>
  Promise.all([refreshProfile(), fetchAgain(CHAT_KEY)]);

export const review = (messageId: string, decision: 'hide' | 'restore') =>
  api.post(`/moderation/messages/${messageId}/${decision}`);

export const mute = (profileId: string, hours: number) =>
  api.put(`/moderation/mutes/${profileId}`, { hours }, muteSchema);

export const unmute = (profileId: string) => api.delete(`/moderation/mutes/${profileId}`);

/** Resolves once the server has taken the report. */
export function report(messageId: string, reason: ReportReason): Promise<EventOf<'reported'>> {
  if (!sendChatFrame({ type: 'report', messageId, reason })) {
    return Promise.reject(unreachableError());
  }
  let stops: (() => void)[] = [];
  return new Promise<EventOf<'reported'>>((resolve, reject) => {
    const timer = setTimeout(() => reject(unreachableError()), ANSWER_TIMEOUT_MS);
    stops = [
      () => clearTimeout(timer),
      onChatEvent('reported', event => event.messageId === messageId && resolve(event)),
      onChatEvent(
        'error',
        error => error.about === 'report' && reject(new RequestError(400, error))
      ),
    ];
  }).finally(() => stops.forEach(stop => stop()));
}
