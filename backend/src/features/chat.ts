import { MINUTE_MS, toIso } from '@stargazing/core/time';
import { blockRoutes } from '../api/blocks';
import { moderationRoutes } from '../api/moderation';
import { roomRoutes } from '../api/rooms';
import { deleteMutesEndedBy } from '../db/chat/keptMutes';
import type { Feature, Platform } from './feature';
import { createBlocks } from '../services/chat/blocks';
import { createModeration } from '../services/chat/moderation';
import { createRooms } from '../services/chat/rooms';
import { serveChatFrames } from '../websocket/chatFrames';

export interface Chat extends Feature {
  /** Resolves once every change so far has been passed to this backend's sockets. */
  settled(): Promise<void>;
}

export async function createChat(platform: Platform): Promise<Chat> {
  const rooms = createRooms(platform);
  const blocks = createBlocks(platform);
  const moderation = createModeration(platform);
  const frames = serveChatFrames(platform, rooms, moderation);

  return {
    routes(api) {
      roomRoutes(api, rooms);
      blockRoutes(api, blocks);
      moderationRoutes(api, moderation);
    },
    jobs: [
      {
        name: 'forget-ended-mutes',
        everyMs: 10 * MINUTE_MS,
        run: () => deleteMutesEndedBy(platform.db, toIso(platform.clock.now())),
      },
    ],
    settled: frames.delivered,
    stop: frames.delivered,
  };
}
