import { sql, type Insertable } from 'kysely';
import { MESSAGE_PAGE_SIZE, type Message, type RoomId } from '@stargazing/core/chat';
import { DELETED_USER_NAME, type Profile } from '@stargazing/core/schemas';
import type { Db } from '../database';
import type { Tables } from '../tables';

export const openReportCount = sql<number>`(
  select count(*) from reports where message_id = messages.id and not resolved
)`;

export const notBlockedBy = ({ blockedIds }: Profile) =>
  sql<boolean>`(coalesce(sender_id, deleted_sender_id) = any(${blockedIds}::uuid[])) is not true`;

/** Rows in the shape of `Message`. */
export const selectMessages = (db: Db) =>
  db
    .selectFrom('messages')
    .select(['id', 'roomId', 'position', 'senderId', 'clientId', 'text', 'createdAt'])
    .select([
      'deletedSenderId',
      sql<string>`coalesce(
        (select display_name from profiles where id = sender_id), ${DELETED_USER_NAME}
      )`.as('senderName'),
      sql<Message['state']>`case when hidden then 'hidden' else 'visible' end`.as('state'),
      openReportCount.as('reportCount'),
    ]);

export const findMessage = (db: Db, id: string) =>
  selectMessages(db).where('id', '=', id).executeTakeFirst();

export const findSentMessage = (db: Db, senderId: string, clientId: string) =>
  selectMessages(db)
    .where('senderId', '=', senderId)
    .where('clientId', '=', clientId)
    .executeTakeFirst();

/** The newest messages that the reader may see, oldest first. */
export async function pageOfMessages(db: Db, reader: Profile, roomId: RoomId, before?: number) {
  const newestFirst = await selectMessages(db)
    .where('roomId', '=', roomId)
    .where(notBlockedBy(reader))
    .$if(!reader.isModerator, query => query.where(sql<boolean>`not hidden`))
    .$call(query => (before === undefined ? query : query.where('position', '<', before)))
    .orderBy('position', 'desc')
    .limit(MESSAGE_PAGE_SIZE)
    .execute();
  return newestFirst.reverse();
}

/** The sender's latest hidden messages, without their text. */
export const listHiddenFrom = (db: Db, senderId: string) =>
  db
    .selectFrom('messages')
    .select(['id as messageId', 'roomId', 'position', 'createdAt', 'awaitsReview'])
    .where('senderId', '=', senderId)
    .where(sql<boolean>`hidden`)
    .orderBy('createdAt', 'desc')
    .limit(MESSAGE_PAGE_SIZE)
    .execute();

/** Gives whether the sender had any messages. */
export async function setDeletedSender(tx: Db, senderId: string, deletedSenderId: string) {
  const { numUpdatedRows } = await tx
    .updateTable('messages')
    .set({ senderId: null, deletedSenderId })
    .where('senderId', '=', senderId)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export const findByDeletedSender = (db: Db, id: string) =>
  db
    .selectFrom('messages')
    .select('id')
    .where('deletedSenderId', '=', id)
    .limit(1)
    .executeTakeFirst();

export async function lastSentAt(db: Db, senderId: string, notAfter: string) {
  const last = await db
    .selectFrom('messages')
    .select('createdAt')
    .where('senderId', '=', senderId)
    .where('createdAt', '<=', notAfter)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last?.createdAt;
}

/** The room's row stays locked until the commit, so messages appear in the order of position. */
export async function appendMessage(
  tx: Db,
  message: Omit<Insertable<Tables['messages']>, 'position'>
) {
  const room = await tx
    .insertInto('rooms')
    .values({ id: message.roomId, lastPosition: 1 })
    .onConflict(conflict =>
      conflict.column('id').doUpdateSet({ lastPosition: sql`rooms.last_position + 1` })
    )
    .returning('lastPosition')
    .executeTakeFirstOrThrow();
  return tx
    .insertInto('messages')
    .values({ ...message, position: room.lastPosition })
    .returning(['id', 'position'])
    .executeTakeFirstOrThrow();
}
