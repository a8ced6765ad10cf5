import { sql } from 'kysely';
import type { BlockedPerson } from '@stargazing/core/chat';
import { DELETED_USER_NAME } from '@stargazing/core/schemas';
import type { Db } from '../database';

const hasBlocked = (id: string) => sql<boolean>`blocked_ids @> array[${id}::uuid]`;
const blockedIdsWithout = (id: string) => sql<string[]>`array_remove(blocked_ids, ${id}::uuid)`;

export async function listBlocked(db: Db, ids: string[]) {
  const { rows } = await sql<BlockedPerson>`
    select id, coalesce(display_name, ${DELETED_USER_NAME}) as display_name
    from unnest(${ids}::uuid[]) as id left join profiles using (id)
    order by lower(profiles.display_name), id`.execute(db);
  return rows;
}

export async function blockersOf(db: Db, id: string): Promise<Set<string>> {
  const blockers = await db.selectFrom('profiles').select('id').where(hasBlocked(id)).execute();
  return new Set(blockers.map(blocker => blocker.id));
}

export const addBlock = (db: Db, profileId: string, id: string) =>
  db
    .updateTable('profiles')
    .set({ blockedIds: sql`array_append(${blockedIdsWithout(id)}, ${id}::uuid)` })
    .where('id', '=', profileId)
    .execute();

export const removeBlock = (db: Db, profileId: string, id: string) =>
  db
    .updateTable('profiles')
    .set({ blockedIds: blockedIdsWithout(id) })
    .where('id', '=', profileId)
    .execute();

/** In one order, so that two people who block each other can delete their accounts at once. */
export const lockWithBlockers = (tx: Db, id: string) =>
  tx
    .selectFrom('profiles')
    .select('id')
    .where(where => where.or([where('id', '=', id), hasBlocked(id)]))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

/** With null, the id is only removed. Gives the people whose lists held it. */
export async function replaceInBlockLists(tx: Db, id: string, newId: string | null) {
  const blockers = await tx
    .updateTable('profiles')
    .set({
      blockedIds: sql`array_remove(array_replace(blocked_ids, ${id}::uuid, ${newId}::uuid), null)`,
    })
    .where(hasBlocked(id))
    .returning('id')
    .execute();
  return blockers.map(blocker => blocker.id);
}
