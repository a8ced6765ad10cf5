import {
  MAX_REPORTS_PER_HOUR,
  type Mute,
  type ReportFrame,
  type ReviewItem,
} from '@stargazing/core/chat';
import type { Profile } from '@stargazing/core/schemas';
import { HOUR_MS, toIso, toMs } from '@stargazing/core/time';
import { CLOCK_SKEW_MS } from '../../clock';
import { findProfile, lockProfile } from '../../db/accounts/accounts';
import type { Db } from '../../db/database';
import {
  findReport,
  insertReport,
  listAwaitingReview,
  listOpenReports,
  listReportsBetween,
  lockMessage,
  queueForReview,
  recordReview,
  setMutedUntil,
} from '../../db/chat/moderation';
import { ApiError, notFound, rateLimited } from '../../errors';
import type { Foundation } from '../foundation';
import { announceAccess, messageChanged, reviewChanged } from './announcements';
import { refuseMuted } from './refuseMuted';

async function lockExistingMessage(tx: Db, id: string) {
  const message = await lockMessage(tx, id);
  if (!message) {
    throw notFound('That message');
  }
  return message;
}

async function checkReportLimit(tx: Db, reporterId: string, now: number): Promise<void> {
  const recent = await listReportsBetween(
    tx,
    reporterId,
    toIso(now - HOUR_MS),
    toIso(now + CLOCK_SKEW_MS)
  );
  const oldestCounted = recent.at(-MAX_REPORTS_PER_HOUR);
  if (oldestCounted) {
    throw rateLimited(
      `You can report ${MAX_REPORTS_PER_HOUR} messages an hour. You can still block the sender`,
      toMs(oldestCounted.createdAt) + HOUR_MS - now
    );
  }
}

interface Change {
  senderId: string | null;
  wasHidden: boolean;
  hidden: boolean;
}

export function createModeration({ db, bus, clock }: Foundation) {
  async function announce(messageId: string, { senderId, wasHidden, hidden }: Change) {
    if (hidden !== wasHidden) {
      await bus.publish(messageChanged, { messageId, change: 'moderated' });
    }
    await bus.publish(reviewChanged, { senderId: hidden || wasHidden ? senderId : null });
  }

  async function setMute(profileId: string, mutedUntil: string | null): Promise<Mute> {
    const mute = await setMutedUntil(db, profileId, mutedUntil);
    if (!mute) {
      throw notFound('That person');
    }
    await announceAccess(bus, profileId);
    await bus.publish(reviewChanged, { senderId: null });
    return mute;
  }

  return {
    /** A person counts once per message, so the same three cannot undo a moderator's restore. */
    async report(reporter: Profile, { messageId, reason }: ReportFrame) {
      const now = clock.now();
      refuseMuted(reporter, now);
      const { awaitsReview, change } = await db.transaction().execute(async tx => {
        await lockProfile(tx, reporter.id);
        const message = await lockExistingMessage(tx, messageId);
        if (message.senderId === reporter.id) {
          throw new ApiError(400, 'own_message', 'You cannot report your own message');
        }
        const hiddenByModerator = message.hidden && !message.awaitsReview;
        const earlier = await findReport(tx, messageId, reporter.id);
        if (hiddenByModerator || earlier) {
          return { awaitsReview: message.awaitsReview };
        }
        await checkReportLimit(tx, reporter.id, now);
        await insertReport(tx, {
          messageId,
          reporterId: reporter.id,
          reason,
          createdAt: toIso(now),
        });
        const { hidden } = await queueForReview(tx, messageId);
        return {
          awaitsReview: true,
          change: { senderId: message.senderId, wasHidden: message.hidden, hidden },
        };
      });
      if (change) {
        await announce(messageId, change);
      }
      return { awaitsReview };
    },

    /** A moderator's decision, which closes the message's open reports. */
    async review(messageId: string, { hidden }: { hidden: boolean }): Promise<void> {
      const before = await db.transaction().execute(async tx => {
        const message = await lockExistingMessage(tx, messageId);
        await recordReview(tx, messageId, hidden);
        return message;
      });
      await announce(messageId, { senderId: before.senderId, wasHidden: before.hidden, hidden });
    },

    async queue(): Promise<ReviewItem[]> {
      const waiting = await listAwaitingReview(db);
      const reports = await listOpenReports(
        db,
        waiting.map(message => message.id)
      );
      return waiting.map(({ senderMutedUntil, ...message }) => ({
        message,
        reports: reports.filter(report => report.messageId === message.id),
        senderMutedUntil,
      }));
    },

    async muteOf(profileId: string): Promise<Mute> {
      const profile = await findProfile(db, profileId);
      if (!profile) {
        throw notFound('That person');
      }
      return { mutedUntil: profile.mutedUntil };
    },

    mute(moderatorId: string, profileId: string, hours: number): Promise<Mute> {
      if (profileId === moderatorId) {
        throw new ApiError(400, 'own_profile', 'You cannot mute yourself');
      }
      return setMute(profileId, toIso(clock.now() + hours * HOUR_MS));
    },

    unmute: (profileId: string) => setMute(profileId, null),
  };
}

export type Moderation = ReturnType<typeof createModeration>;
