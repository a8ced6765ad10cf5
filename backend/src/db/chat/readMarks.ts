import { sql } from 'kysely';
import { MAX_UNREAD_COUNT, type Room, type RoomId } from '@stargazing/core/chat';
import type { Profile } from '@stargazing/core/schemas';
import type { Db } from '../database';
import { notBlockedBy } from './messages';

// With no lower bound to go by, the planner sorts a whole backlog to find the newest hundred.
const NEWEST_CONSIDERED = 1000;

/** Until someone has read a room, what was said before they joined counts as read. */
export async function countUnread(db: Db, reader: Profile) {
  const { rows } = await sql<Pick<Room, 'id' | 'lastPosition' | 'unreadCount'>>`
    select id, last_position, (
      select count(*) from (
        select from messages
        where room_id = rooms.id
          and position between last_position - ${NEWEST_CONSIDERED} + 1 and last_position
          and position > coalesce(
            (select position from read_marks where profile_id = ${reader.id} and room_id = rooms.id),
            (select position from messages
              where room_id = rooms.id and created_at < ${reader.createdAt}
              order by created_at desc, position desc limit 1),
            0
          )
          and not hidden and sender_id is distinct from ${reader.id} and ${notBlockedBy(reader)}
        limit ${MAX_UNREAD_COUNT}
      ) as unread
    ) as unread_count
    from rooms`.execute(db);
  return rows;
}

/** A mark never moves back, nor past the room's last message. */
export const markRead = (db: Db, profileId: string, roomId: RoomId, position: number) =>
  sql`
    insert into read_marks (profile_id, room_id, position)
    select ${profileId}, id, least(last_position, ${position}) from rooms where id = ${roomId}
    on conflict (profile_id, room_id)
    do update set position = greatest(read_marks.position, excluded.position)`.execute(db);
