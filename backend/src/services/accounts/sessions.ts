import { hash, randomBytes } from 'node:crypto';
import { DAY_MS, toIso, toMs } from '@stargazing/core/time';
import type { Db } from '../../db/database';
import {
  deleteSession,
  findSession,
  insertSession,
  touchSession,
} from '../../db/accounts/sessions';
import { accountDeleted, sessionEnded } from '../../events/topics';
import type { Foundation } from '../foundation';
import { createMemoryCache } from '../memoryCache';

export const SESSION_IDLE_MS = 180 * DAY_MS;

/** One signed-in device. Its account's id is also the profile's, once that is made. */
export interface Session {
  id: string;
  accountId: string;
  tokenHash: string;
}

export const digest = (text: string): string => hash('sha256', text, 'base64url');

export function createSessions(foundation: Foundation) {
  const { db, bus, clock } = foundation;

  const sessions = createMemoryCache<Session>(foundation, async tokenHash => {
    const now = clock.now();
    const session = await findSession(db, tokenHash, toIso(now - SESSION_IDLE_MS));
    if (session && now - toMs(session.lastUsedAt) > DAY_MS) {
      await touchSession(db, session.id, toIso(now));
    }
    return session;
  });
  bus.subscribe(sessionEnded, ({ tokenHash }) => sessions.forget(tokenHash));
  bus.subscribe(accountDeleted, sessions.forgetAll);

  return {
    /** Gives the token, of which only the hash is kept. */
    async open(tx: Db, accountId: string): Promise<string> {
      const token = randomBytes(32).toString('base64url');
      const now = toIso(clock.now());
      const tokenHash = digest(token);
      await insertSession(tx, { accountId, tokenHash, createdAt: now, lastUsedAt: now });
      return token;
    },
    byToken: (token: string) => sessions.get(digest(token)),
    isOpen: async ({ tokenHash }: Session) => (await sessions.get(tokenHash)) !== undefined,
    async end({ id, tokenHash }: Session): Promise<void> {
      await deleteSession(db, id);
      await bus.publish(sessionEnded, { sessionId: id, tokenHash });
    },
  };
}

export type Sessions = ReturnType<typeof createSessions>;
