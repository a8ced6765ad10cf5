import PQueue from 'p-queue';
import { blockRoutes } from '../api/blocks';
import { moderationRoutes } from '../api/moderation';
import { roomRoutes } from '../api/rooms';
import { accountDeleted } from '../events/topics';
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

  const cleanUps = new PQueue({ concurrency: 1 });
  platform.bus.subscribe(
    accountDeleted,
    ({ profileId }, { local }) => local && cleanUps.add(() => blocks.forget(profileId))
  );

  async function settled() {
    await Promise.all([frames.delivered(), cleanUps.onIdle()]);
  }

  return {
    routes(api) {
      roomRoutes(api, rooms);
      blockRoutes(api, blocks);
      moderationRoutes(api, moderation);
    },
    settled,
    stop: settled,
  };
}
