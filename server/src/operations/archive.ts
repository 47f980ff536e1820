import {sql} from 'kysely';
import {z} from 'zod';
import type {Db} from '../platform/database/schema';

// A backup is a .tar.gz of manifest.json, tables/<name>.ndjson and media/<id>.

export const manifest = z.object({
  format: z.literal(1),
  createdAt: z.string(),
  /** The last one applied, which fixes the tables' shape. */
  migration: z.string(),
  rows: z.record(z.string(), z.number()),
});
export type Manifest = z.output<typeof manifest>;

export const MANIFEST_FILE = 'manifest.json';
export const ROWS_PER_BATCH = 2000;

export function tableEntry(table: string): string {
  return `tables/${table}.ndjson`;
}

export interface StoredTable {
  name: string;
  /** Those that can be written, so no generated ones. */
  columns: string[];
  serialColumns: string[];
  parents: string[];
}

/**
 * Read from the catalogue, so that no table can be forgotten. Each comes after
 * those it refers to. Counters and Search's index are left out.
 */
export async function storedTables(db: Db): Promise<StoredTable[]> {
  const columns = sql`
    select attname::text from pg_attribute
    where attrelid = relation.oid and attnum > 0 and not attisdropped`;
  const {rows} = await sql<StoredTable>`
    select relname::text as name,
      array(${columns} and attgenerated = '' order by attnum) as columns,
      array(${columns} and pg_get_serial_sequence(relation.oid::regclass::text, attname) is not null) as serial_columns,
      array(select confrelid::regclass::text from pg_constraint
        where conrelid = relation.oid and contype = 'f' and confrelid <> conrelid) as parents
    from pg_class relation
    where relnamespace = current_schema()::regnamespace
      and relkind = 'r' and relpersistence = 'p'
      and relname not in ('openings', 'near_openings', 'search_terms') and relname not like 'kysely%'
    order by relname
  `.execute(db);
  const ordered = new Set<StoredTable>();
  const place = (table: StoredTable): void => {
    rows.filter(({name}) => table.parents.includes(name)).forEach(place);
    ordered.add(table);
  };
  rows.forEach(place);
  return [...ordered];
}

/** Null for a database that was never migrated. */
export async function lastMigration(db: Db): Promise<string | null> {
  const {rows: tables} = await sql`
    select from pg_class where oid = to_regclass('kysely_migration')
  `.execute(db);
  if (tables.length === 0) return null;
  const {rows} = await sql<{name: string | null}>`
    select max(name) as name from kysely_migration
  `.execute(db);
  return rows[0]!.name;
}
