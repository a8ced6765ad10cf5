import { sql } from 'kysely';
import type { Db } from '../database';
import { noticeRows, type NoticeRef } from './alertEvents';

/** Each notice is queued once, however often it is sent. */
export const queueMails = (
  db: Db,
  profileId: string,
  notices: readonly NoticeRef[],
  dueAt: string
) =>
  sql`
    insert into alert_mails (event_id, kind, profile_id, due_at)
    select event_id, kind, ${profileId}, ${dueAt} from ${noticeRows(notices)}
    on conflict do nothing
  `.execute(db);

export async function wantsAlertMail(db: Db, profileId: string): Promise<boolean> {
  const profile = db.selectFrom('profiles').select('alertEmails').where('id', '=', profileId);
  return (await profile.executeTakeFirst())?.alertEmails ?? false;
}

/** No wait is ever set so far ahead, so a later `dueAt` means that the clock was put back. */
const isDue = (now: string) =>
  sql<boolean>`due_at is not null
    and (due_at <= ${now} or due_at > ${now}::timestamptz + interval '1 hour')`;

export async function listPeopleWithMailDue(db: Db, now: string): Promise<string[]> {
  const due = db.selectFrom('alertMails').select('profileId').distinct().where(isDue(now));
  return (await due.execute()).map(({ profileId }) => profileId);
}

/** Takes all of a person's due notices at once, so that two backends cannot split one mail. */
export const leaseMails = (db: Db, profileId: string, now: string, leaseEnd: string) =>
  db
    .updateTable('alertMails')
    .set({ dueAt: leaseEnd })
    .where('profileId', '=', profileId)
    .where(isDue(now))
    .returning(['eventId as id', 'kind'])
    .execute();

const updateMails = (db: Db, notices: readonly NoticeRef[]) =>
  db
    .updateTable('alertMails')
    .where(sql<boolean>`(event_id, kind) in (select * from ${noticeRows(notices)})`);

/** Moves notices that are still under a lease. A null `dueAt` gives them up. */
export const releaseMails = (
  db: Db,
  notices: readonly NoticeRef[],
  leaseEnd: string,
  dueAt: string | null
) => updateMails(db, notices).set({ dueAt }).where('dueAt', '=', leaseEnd).execute();

/** Throws, and marks none, if another backend has taken any of them over or its site has gone. */
export const markMailed = (
  db: Db,
  notices: readonly NoticeRef[],
  leaseEnd: string,
  mailedAt: string
) =>
  db.transaction().execute(async tx => {
    const { numUpdatedRows } = await updateMails(tx, notices)
      .set({ dueAt: null, mailedAt })
      .where('dueAt', '=', leaseEnd)
      .executeTakeFirstOrThrow();
    if (Number(numUpdatedRows) !== notices.length) {
      throw new Error('The mail was overtaken while it was being sent');
    }
  });

export const unmarkMailed = (db: Db, notices: readonly NoticeRef[], dueAt: string) =>
  updateMails(db, notices).set({ dueAt, mailedAt: null }).execute();

export async function unsubscribeTokenOf(db: Db, profileId: string): Promise<string> {
  const { token } = await db
    .insertInto('unsubscribeTokens')
    .values({ profileId })
    .onConflict(conflict => conflict.column('profileId').doUpdateSet({ profileId }))
    .returning('token')
    .executeTakeFirstOrThrow();
  return token;
}

export const findSubscriber = (db: Db, token: string) =>
  db
    .selectFrom('unsubscribeTokens')
    .select('profileId')
    .where('token', '=', token)
    .executeTakeFirst();
