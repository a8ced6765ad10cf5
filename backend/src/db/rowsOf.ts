import { CompiledQuery } from 'kysely';
import type { Db } from './database';

/** For the queries behind every forecast, where building the statement costs as much as running it. */
export const rowsOf = async <Row>(db: Db, statement: string, values: unknown[]): Promise<Row[]> =>
  (await db.executeQuery<Row>(CompiledQuery.raw(statement, values))).rows;
