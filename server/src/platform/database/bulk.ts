import {sql, type Insertable} from 'kysely';
import type {Db, Tables} from './schema';

/** Inserts a JSON array of rows, whose keys are the columns' SQL names. */
export async function insertJson(
  db: Db,
  table: string,
  columns: string[],
  json: string,
): Promise<void> {
  const list = sql.join(columns.map(column => sql.id(column)));
  await sql`
    insert into ${sql.id(table)} (${list})
    select ${list} from json_populate_recordset(null::${sql.id(table)}, ${json})
  `.execute(db);
}

const snakeCase = (name: string): string =>
  name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);

/** For more rows than a statement has parameters. All have the same keys. */
export async function insertMany<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: Insertable<Tables[Table]>[],
): Promise<void> {
  if (rows.length === 0) return;
  const keys = Object.keys(rows[0]!) as (keyof (typeof rows)[number] &
    string)[];
  const columns = keys.map(snakeCase);
  const records = rows.map(row =>
    Object.fromEntries(keys.map((key, index) => [columns[index]!, row[key]])),
  );
  await insertJson(db, snakeCase(table), columns, JSON.stringify(records));
}
