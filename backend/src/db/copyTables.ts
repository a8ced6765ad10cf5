import { sql } from 'kysely';
import type { Db } from './database';

const ROWS_PER_BATCH = 500;

interface Table {
  name: string;
  /** The tables that its foreign keys point to. */
  parents: string[];
  /** Without the columns that the database computes. */
  columns: { name: string; type: string; isSequence: boolean }[];
}

/** From the catalogue, so that a table added by any migration is among them. Parents come first. */
async function listTables(db: Db): Promise<Table[]> {
  const { rows } = await sql<Table>`
    select relname as name,
      array(
        select confrelid::regclass::text from pg_constraint
        where conrelid = class.oid and contype = 'f'
      ) as parents,
      (
        select json_agg(json_build_object(
          'name', attname,
          'type', format_type(atttypid, atttypmod),
          'isSequence', pg_get_serial_sequence(class.oid::regclass::text, attname) is not null
        ))
        from pg_attribute
        where attrelid = class.oid and attnum > 0 and not attisdropped and attgenerated = ''
      ) as columns
    from pg_class class
    where relkind = 'r' and relnamespace = current_schema()::regnamespace
      and relname not like 'kysely%'
  `.execute(db);

  const seen = new Set<Table>();
  function withParentsFirst(table: Table): Table[] {
    if (seen.has(table)) {
      return [];
    }
    seen.add(table);
    const parents = rows.filter(other => table.parents.includes(other.name));
    return [...parents.flatMap(withParentsFirst), table];
  }
  return rows.flatMap(withParentsFirst);
}

/** Each value travels in PostgreSQL's own text form, which loses nothing of any type. */
async function copyTable(source: Db, target: Db, { name, columns }: Table): Promise<number> {
  const table = sql.id(name);
  const names = columns.map(column => sql.id(column.name));
  const asText = sql.join(names.map(column => sql`${column}::text`));
  const asTyped = sql.join(
    columns.map(({ type }, index) => sql`(cells ->> ${sql.lit(index)})::${sql.raw(type)}`)
  );

  let count = 0;
  await sql`declare reading cursor for select array[${asText}] as cells from ${table}`.execute(
    source
  );
  for (;;) {
    const { rows } = await sql<{ cells: (string | null)[] }>`
      fetch ${sql.lit(ROWS_PER_BATCH)} from reading
    `.execute(source);
    if (rows.length === 0) {
      break;
    }
    await sql`
      insert into ${table} (${sql.join(names)}) overriding system value
      select ${asTyped} from jsonb_array_elements(${JSON.stringify(rows.map(row => row.cells))}) cells
    `.execute(target);
    count += rows.length;
  }
  await sql`close reading`.execute(source);

  for (const column of columns.filter(({ isSequence }) => isSequence)) {
    await sql`
      select setval(pg_get_serial_sequence(${name}, ${column.name}), max(${sql.id(column.name)}))
      from ${table}
    `.execute(target);
  }
  return count;
}

/** Replaces every table's rows with the source's. Both are transactions, on the same migrations. */
export async function copyTables(source: Db, target: Db) {
  const tables = await listTables(source);
  await sql`truncate ${sql.join(tables.map(({ name }) => sql.id(name)))}`.execute(target);
  let rows = 0;
  for (const table of tables) {
    rows += await copyTable(source, target, table);
  }
  return { tables: tables.length, rows };
}
