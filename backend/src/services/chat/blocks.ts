import type { BlockedPerson } from '@stargazing/core/chat';
import type { Profile } from '@stargazing/core/schemas';
import { addBlock, blockersOf, listBlocked, removeBlock } from '../../db/chat/blocks';
import { ApiError, notFound } from '../../errors';
import type { People } from '../accounts/people';
import type { Foundation } from '../foundation';
import { announceAccess } from './announcements';

export function createBlocks({ db, bus, people }: Foundation & { people: People }) {
  async function remove(blockerId: string, id: string): Promise<void> {
    await removeBlock(db, blockerId, id);
    await announceAccess(bus, blockerId);
  }

  return {
    list: (blocker: Profile): Promise<BlockedPerson[]> => listBlocked(db, blocker.blockedIds),

    async add(blockerId: string, id: string): Promise<void> {
      if (id === blockerId) {
        throw new ApiError(400, 'own_profile', 'You cannot block yourself');
      }
      if (!(await people.find(id))) {
        throw notFound('That person');
      }
      await addBlock(db, blockerId, id);
      await announceAccess(bus, blockerId);
    },

    remove,

    /** Takes a deleted account's id out of every block list. */
    async forget(id: string): Promise<void> {
      for (const blockerId of await blockersOf(db, id)) {
        await remove(blockerId, id);
      }
    },
  };
}

export type Blocks = ReturnType<typeof createBlocks>;
