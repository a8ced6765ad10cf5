// What chat keeps of a deleted account, so that deleting one escapes neither a block nor a mute.
import { createHmac, randomUUID } from 'node:crypto';
import { isMuted } from '@stargazing/core/chat';
import { findProfile } from '../../db/accounts/accounts';
import { lockWithBlockers, replaceInBlockLists } from '../../db/chat/blocks';
import { deleteKeptMute, insertKeptMute, listKeptMutes } from '../../db/chat/keptMutes';
import { setDeletedSender } from '../../db/chat/messages';
import { setMutedUntil } from '../../db/chat/moderation';
import type { Db } from '../../db/database';

const hashOf = (email: string, key: string) =>
  createHmac('sha256', key).update(email).digest('base64url');

/** Runs just before the account is deleted. Gives the people whose block lists it changed. */
export async function leaveChat(tx: Db, profileId: string, now: number): Promise<string[]> {
  await lockWithBlockers(tx, profileId);
  const profile = await findProfile(tx, profileId);
  if (profile && isMuted(profile.mutedUntil, now)) {
    const hashKey = randomUUID();
    const emailHash = hashOf(profile.email, hashKey);
    await insertKeptMute(tx, { hashKey, emailHash, mutedUntil: profile.mutedUntil });
  }
  const deletedSenderId = randomUUID();
  const hasMessages = await setDeletedSender(tx, profileId, deletedSenderId);
  return replaceInBlockLists(tx, profileId, hasMessages ? deletedSenderId : null);
}

/** Gives a new profile the mute of a deleted one that had the same email. */
export async function resumeMute(tx: Db, profileId: string): Promise<void> {
  const profile = await findProfile(tx, profileId);
  for (const { hashKey, emailHash, mutedUntil } of await listKeptMutes(tx)) {
    if (profile && hashOf(profile.email, hashKey) === emailHash) {
      await setMutedUntil(tx, profileId, mutedUntil);
      await deleteKeptMute(tx, hashKey);
    }
  }
}
