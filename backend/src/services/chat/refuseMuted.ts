import { isMuted } from '@stargazing/core/chat';
import type { Profile } from '@stargazing/core/schemas';
import { toMs } from '@stargazing/core/time';
import { ApiError } from '../../errors';

export function refuseMuted({ mutedUntil }: Profile, now: number): void {
  if (isMuted(mutedUntil, now)) {
    throw new ApiError(403, 'muted', 'A moderator has muted you', {
      retryAfterSeconds: Math.ceil((toMs(mutedUntil) - now) / 1000),
    });
  }
}
