import fs from 'node:fs/promises';
import path from 'node:path';
import {sql} from 'kysely';
import {extract} from 'tar';
import {mediaDir} from '../media/files';
import {systemClock} from '../platform/clock';
import type {Config} from '../platform/config';
import {insertJson} from '../platform/database/bulk';
import {migrate, MIGRATIONS} from '../platform/database/migrate';
import {openDatabase} from '../platform/database/open';
import type {Db} from '../platform/database/schema';
import {OperatorError} from '../platform/errors';
import {rebuildOpenings} from '../scheduling/openings';
import {
  lastMigration,
  manifest,
  MANIFEST_FILE,
  ROWS_PER_BATCH,
  storedTables,
  tableFile,
  withStaging,
  type Manifest,
  type StoredTable,
} from './archive';

async function unpack(file: string, staging: string): Promise<Manifest> {
  try {
    // The async form goes on writing files after it has failed.
    extract({
      file,
      cwd: staging,
      sync: true,
      strict: true,
      preserveOwner: false,
    });
    const text = await fs.readFile(path.join(staging, MANIFEST_FILE), 'utf8');
    return manifest.parse(JSON.parse(text));
  } catch (error) {
    throw new OperatorError(
      `${file} is not a whole backup: ${(error as Error).message}`,
    );
  }
}

async function requireEmpty(db: Db, {migration}: Manifest): Promise<void> {
  const applied = await lastMigration(db);
  if (applied === null) return;
  const user = await db
    .selectFrom('users')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  if (user || applied > migration) {
    throw new OperatorError(
      'This database is in use. Restore into a new DATA_DIR or DATABASE_URL.',
    );
  }
}

/** Returns how many rows it read. */
async function loadTable(
  trx: Db,
  {name, columns, serialColumns}: StoredTable,
  file: string,
): Promise<number> {
  // Migrations and a first start leave rows of their own.
  await sql`delete from ${sql.id(name)}`.execute(trx);
  const batch: string[] = [];
  const flush = (): Promise<void> =>
    insertJson(trx, name, columns, `[${batch.splice(0).join()}]`);
  let count = 0;
  for await (const line of (await fs.open(file)).readLines()) {
    count++;
    if (batch.push(line) === ROWS_PER_BATCH) await flush();
  }
  await flush();
  for (const column of serialColumns) {
    await sql`
      select setval(pg_get_serial_sequence(${name}, ${column}), max(${sql.id(column)}))
      from ${sql.id(name)}
    `.execute(trx);
  }
  return count;
}

/** All rows or none, and never over existing data. */
export async function restore(config: Config, file: string): Promise<void> {
  const {db, close} = await openDatabase(config);
  await withStaging(config, async staging => {
    const backup = await unpack(file, staging);
    if (!MIGRATIONS.includes(backup.migration)) {
      throw new OperatorError(
        'This backup is from a later release. Upgrade first.',
      );
    }
    await requireEmpty(db, backup);
    await migrate(db, backup.migration);
    await fs.cp(mediaDir({dataDir: staging}), mediaDir(config), {
      recursive: true,
    });
    await db.transaction().execute(async trx => {
      for (const table of await storedTables(trx)) {
        const count = await loadTable(
          trx,
          table,
          tableFile(staging, table.name),
        );
        if (count !== backup.rows[table.name]) {
          throw new OperatorError(`${file} lacks rows of ${table.name}`);
        }
      }
    });
    await migrate(db);
    await sql`analyze`.execute(db);
    await rebuildOpenings(db, systemClock.now());
  }).finally(close);
}
