import { DAY_MS, HOUR_MS, toIso } from '@stargazing/core/time';
import { authRoutes } from '../api/auth';
import { profileRoutes } from '../api/profile';
import { deleteIdleSessions } from '../db/accounts/sessions';
import { deleteCodesBefore } from '../db/accounts/signInCodes';
import { deleteUsageBefore } from '../db/premium/premium';
import { createCodeSender } from '../email/codeSender';
import { SESSION_IDLE_MS } from '../services/accounts/sessions';
import { createSignIn } from '../services/accounts/signIn';
import type { Feature, Platform } from './feature';

export function createAccounts(platform: Platform): Feature {
  const { mailer, terminal, db, clock, sessions, people } = platform;
  const signIn = createSignIn(platform, createCodeSender(mailer, terminal));

  async function prune() {
    const ago = (ms: number) => toIso(clock.now() - ms);
    // A spent code counts toward its address's daily limit.
    await deleteCodesBefore(db, ago(DAY_MS));
    await deleteIdleSessions(db, ago(SESSION_IDLE_MS));
    await deleteUsageBefore(db, ago(14 * DAY_MS));
  }

  return {
    publicRoutes(api) {
      authRoutes(api, signIn, sessions);
      profileRoutes(api, people);
    },
    jobs: [{ name: 'prune-accounts', everyMs: HOUR_MS, run: prune }],
  };
}
