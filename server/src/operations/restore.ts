import {existsSync} from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import {sql} from 'kysely';
import {extract} from 'tar';
import {adoptFile, mediaDir, mediaPath} from '../media/files';
import {systemClock} from '../platform/clock';
import type {Config} from '../platform/config';
import {insertJson} from '../platform/database/bulk';
import {migrate, MIGRATIONS} from '../platform/database/migrate';
import {openDatabase} from '../platform/database/open';
import type {Db} from '../platform/database/schema';
import {isOutOfSpace, syncPath, writingTo} from '../platform/disk';
import {OperatorError} from '../platform/errors';
import {rebuildOpenings} from '../scheduling/openings';
import {
  lastMigration,
  manifest,
  MANIFEST_FILE,
  ROWS_PER_BATCH,
  storedTables,
  tableEntry,
  type Manifest,
  type StoredTable,
} from './archive';
import {withStaging} from './staging';

/** A setting that names the backup whose rows are in while work remains. */
const UNFINISHED = 'unfinished_restore';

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
    if (isOutOfSpace(error)) throw error;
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

async function adoptUploads(config: Config, staging: string): Promise<void> {
  const unpacked = {dataDir: staging};
  const ids = await fs.readdir(mediaDir(unpacked));
  for (const id of ids) await syncPath(mediaPath(unpacked, id));
  for (const id of ids) await adoptFile(config, id, mediaPath(unpacked, id));
  // Later backups take a missing folder for a wrong DATA_DIR.
  await fs.mkdir(mediaDir(config), {recursive: true, mode: 0o700});
  await syncPath(mediaDir(config));
}

async function loadRows(
  trx: Db,
  backup: Manifest,
  staging: string,
): Promise<void> {
  for (const table of await storedTables(trx)) {
    const rows = path.join(staging, tableEntry(table.name));
    const isWhole =
      existsSync(rows) &&
      (await loadTable(trx, table, rows)) === backup.rows[table.name];
    if (!isWhole)
      throw new OperatorError(`This backup lacks rows of ${table.name}`);
  }
  // If the restore goes no further, a server's due work builds Search's index.
  await sql`update specialist_profiles set openings_due_at = 'epoch'`.execute(
    trx,
  );
  await trx.deleteFrom('settings').where('name', '=', UNFINISHED).execute();
  await trx
    .insertInto('settings')
    .values({name: UNFINISHED, value: backup.createdAt})
    .execute();
}

async function isUnfinished(db: Db, {createdAt}: Manifest): Promise<boolean> {
  if (!(await lastMigration(db))) return false;
  const mark = await db
    .selectFrom('settings')
    .select('value')
    .where('name', '=', UNFINISHED)
    .executeTakeFirst();
  return mark?.value === createdAt;
}

/** Once a server has opened the data it is in use, and no restore may claim it. */
export async function forgetUnfinishedRestore(db: Db): Promise<void> {
  await db.deleteFrom('settings').where('name', '=', UNFINISHED).execute();
}

async function fillDatabase(
  config: Config,
  db: Db,
  file: string,
  staging: string,
): Promise<void> {
  const backup = await unpack(file, staging);
  if (!MIGRATIONS.includes(backup.migration)) {
    throw new OperatorError(
      'This backup is from a later release. Upgrade first.',
    );
  }
  if (await isUnfinished(db, backup)) return adoptUploads(config, staging);
  await requireEmpty(db, backup);
  await migrate(db, backup.migration);
  await db.transaction().execute(async trx => {
    // Syncing many files is a long pause between two queries.
    await sql`set local idle_in_transaction_session_timeout = 0`.execute(trx);
    await loadRows(trx, backup, staging);
    // Last, so that a backup that is refused leaves no one's photos behind.
    await adoptUploads(config, staging);
  });
}

/** All rows or none, and never over existing data. If cut short, run it again. */
export async function restore(config: Config, file: string): Promise<void> {
  if (!existsSync(file)) throw new OperatorError(`There is no file ${file}`);
  const {db, close} = await openDatabase(config);
  try {
    await writingTo(config.dataDir, () =>
      withStaging(config, staging => fillDatabase(config, db, file, staging)),
    );
    await migrate(db);
    await sql`analyze`.execute(db);
    // In one piece, or profiles could cease to be due and still have no index.
    await db.transaction().execute(async trx => {
      await rebuildOpenings(trx, systemClock.now());
      await forgetUnfinishedRestore(trx);
    });
  } finally {
    await close();
  }
}
