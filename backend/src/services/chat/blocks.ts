import type { BlockedPerson } from '@stargazing/core/chat';
import type { Profile } from '@stargazing/core/schemas';
import { addBlock, listBlocked, removeBlock } from '../../db/chat/blocks';
import { findByDeletedSender } from '../../db/chat/messages';
import { ApiError, notFound } from '../../errors';
import type { People } from '../accounts/people';
import type { Foundation } from '../foundation';
import { announceAccess } from './announcements';

export function createBlocks({ db, bus, people }: Foundation & { people: People }) {
  return {
    list: (blocker: Profile): Promise<BlockedPerson[]> => listBlocked(db, blocker.blockedIds),

    async add(blockerId: string, id: string): Promise<void> {
      if (id === blockerId) {
        throw new ApiError(400, 'own_profile', 'You cannot block yourself');
      }
      if (!(await people.find(id)) && !(await findByDeletedSender(db, id))) {
        throw notFound('That person');
      }
      await addBlock(db, blockerId, id);
      await announceAccess(bus, blockerId);
    },

    async remove(blockerId: string, id: string): Promise<void> {
      await removeBlock(db, blockerId, id);
      await announceAccess(bus, blockerId);
    },
  };
}

export type Blocks = ReturnType<typeof createBlocks>;
