import { sql, type Insertable } from 'kysely';
import { REPORTS_TO_HIDE, REVIEW_PAGE_SIZE } from '@stargazing/core/chat';
import type { Db } from '../database';
import { openReportCount, selectMessages } from './messages';
import type { Tables } from '../tables';

/** Makes the reports and reviews of one message take turns. */
export const lockMessage = (tx: Db, id: string) =>
  tx
    .selectFrom('messages')
    .select(['senderId', 'hidden', 'awaitsReview'])
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();

export const findReport = (tx: Db, messageId: string, reporterId: string) =>
  tx
    .selectFrom('reports')
    .select('id')
    .where('messageId', '=', messageId)
    .where('reporterId', '=', reporterId)
    .executeTakeFirst();

/** Oldest first. */
export const listReportsBetween = (tx: Db, reporterId: string, after: string, until: string) =>
  tx
    .selectFrom('reports')
    .select('createdAt')
    .where('reporterId', '=', reporterId)
    .where('createdAt', '>', after)
    .where('createdAt', '<=', until)
    .orderBy('createdAt')
    .execute();

export const insertReport = (tx: Db, report: Insertable<Tables['reports']>) =>
  tx.insertInto('reports').values(report).execute();

export const queueForReview = (tx: Db, id: string) =>
  tx
    .updateTable('messages')
    .set({ awaitsReview: true, hidden: sql`hidden or ${openReportCount} >= ${REPORTS_TO_HIDE}` })
    .where('id', '=', id)
    .returning('hidden')
    .executeTakeFirstOrThrow();

export async function recordReview(tx: Db, id: string, hidden: boolean): Promise<void> {
  await tx.updateTable('reports').set({ resolved: true }).where('messageId', '=', id).execute();
  await tx
    .updateTable('messages')
    .set({ hidden, awaitsReview: false })
    .where('id', '=', id)
    .execute();
}

/** Hidden messages first, since their senders are waiting; then the oldest. */
export const listAwaitingReview = (db: Db) =>
  selectMessages(db)
    .select(
      sql<string | null>`(select muted_until from profiles where id = sender_id)`.as(
        'senderMutedUntil'
      )
    )
    .where(sql<boolean>`awaits_review and (hidden or ${openReportCount} > 0)`)
    .orderBy('hidden', 'desc')
    .orderBy('createdAt')
    .orderBy('position')
    .limit(REVIEW_PAGE_SIZE)
    .execute();

export const listOpenReports = (db: Db, messageIds: string[]) =>
  db
    .selectFrom('reports')
    .selectAll()
    .where(sql<boolean>`message_id = any(${messageIds}::uuid[]) and not resolved`)
    .orderBy('createdAt')
    .execute();

export const setMutedUntil = (db: Db, id: string, mutedUntil: string | null) =>
  db
    .updateTable('profiles')
    .set({ mutedUntil })
    .where('id', '=', id)
    .returning('mutedUntil')
    .executeTakeFirst();
