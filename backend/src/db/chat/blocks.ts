import { sql } from 'kysely';
import type { Db } from '../database';

const hasBlocked = (id: string) => sql<boolean>`blocked_ids @> array[${id}::uuid]`;
const blockedIdsWithout = (id: string) => sql<string[]>`array_remove(blocked_ids, ${id}::uuid)`;

export const listBlocked = (db: Db, ids: string[]) =>
  db
    .selectFrom('profiles')
    .select(['id', 'displayName'])
    .where(sql<boolean>`id = any(${ids}::uuid[])`)
    .orderBy(sql`lower(display_name)`)
    .orderBy('id')
    .execute();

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
