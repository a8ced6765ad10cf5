import type { Mute, ReportFrame, ReviewItem } from '@stargazing/core/chat';
import { HOUR_MS, toIso } from '@stargazing/core/time';
import type { Db } from '../../db/database';
import {
  insertReport,
  listAwaitingReview,
  listOpenReports,
  lockMessage,
  queueForReview,
  recordReview,
  setMutedUntil,
} from '../../db/chat/moderation';
import { ApiError, notFound } from '../../errors';
import type { Foundation } from '../foundation';
import { announceAccess, messageChanged } from './announcements';

type LockedMessage = NonNullable<Awaited<ReturnType<typeof lockMessage>>>;

export function createModeration({ db, bus, clock }: Foundation) {
  /** `decide` gives whether the message is now hidden. The room hears of it if that is news. */
  async function moderate(
    messageId: string,
    decide: (tx: Db, message: LockedMessage) => Promise<boolean>
  ): Promise<void> {
    const changed = await db.transaction().execute(async tx => {
      const message = await lockMessage(tx, messageId);
      if (!message) {
        throw notFound('That message');
      }
      return (await decide(tx, message)) !== message.hidden;
    });
    if (changed) {
      await bus.publish(messageChanged, { messageId, change: 'moderated' });
    }
  }

  async function setMute(profileId: string, mutedUntil: string | null): Promise<Mute> {
    const mute = await setMutedUntil(db, profileId, mutedUntil);
    if (!mute) {
      throw notFound('That person');
    }
    await announceAccess(bus, profileId);
    return mute;
  }

  return {
    /** A person counts once per message, so the same three cannot undo a moderator's restore. */
    report: (reporterId: string, { messageId, reason }: ReportFrame) =>
      moderate(messageId, async (tx, { senderId, hidden, awaitsReview }) => {
        if (senderId === reporterId) {
          throw new ApiError(400, 'own_message', 'You cannot report your own message');
        }
        const hiddenByModerator = hidden && !awaitsReview;
        const report = { messageId, reporterId, reason, createdAt: toIso(clock.now()) };
        if (hiddenByModerator || !(await insertReport(tx, report))) {
          return hidden;
        }
        return (await queueForReview(tx, messageId)).hidden;
      }),

    /** A moderator's decision, which closes the message's open reports. */
    review: (messageId: string, { hidden }: { hidden: boolean }) =>
      moderate(messageId, async tx => {
        await recordReview(tx, messageId, hidden);
        return hidden;
      }),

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
