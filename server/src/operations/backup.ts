import {existsSync} from 'node:fs';
import fs, {type FileHandle} from 'node:fs/promises';
import path from 'node:path';
import {sql} from 'kysely';
import {holdingFiles} from '../media/fileHold';
import {mediaDir, mediaPath} from '../media/files';
import type {Context} from '../platform/context';
import type {Db} from '../platform/database/schema';
import {writingTo} from '../platform/disk';
import {OperatorError} from '../platform/errors';
import {
  lastMigration,
  MANIFEST_FILE,
  ROWS_PER_BATCH,
  storedTables,
  tableEntry,
  type Manifest,
  type StoredTable,
} from './archive';
import {
  bytesOf,
  openScratch,
  writeArchive,
  type ArchiveEntry,
} from './archiveFile';
import {removeStaging} from './staging';

export type Site = Pick<Context, 'config' | 'clock' | 'db'>;

export interface BackupReport {
  /** Files that the database names and the disk does not have. */
  missingFiles: string[];
}

interface Snapshot {
  manifest: Manifest;
  tables: ArchiveEntry[];
  uploadIds: string[];
}

/** Adds the table's rows to the end of `scratch`. */
async function dumpTable(
  trx: Db,
  {name, columns}: StoredTable,
  scratch: FileHandle,
): Promise<{count: number; bytes: number}> {
  await sql`
    declare dump no scroll cursor for
    select row_to_json(item)::text as line
    from (select ${sql.join(columns.map(column => sql.id(column)))} from ${sql.id(name)}) item
  `.execute(trx);
  const written = {count: 0, bytes: 0};
  for (;;) {
    const {rows} = await sql<{line: string}>`
      fetch ${sql.lit(ROWS_PER_BATCH)} from dump
    `.execute(trx);
    if (rows.length === 0) break;
    const lines = Buffer.from(rows.map(row => `${row.line}\n`).join(''));
    await scratch.appendFile(lines);
    written.count += rows.length;
    written.bytes += lines.length;
  }
  await sql`close dump`.execute(trx);
  return written;
}

async function takeSnapshot(
  trx: Db,
  now: Date,
  scratch: FileHandle,
): Promise<Snapshot> {
  // A slow disk makes a long pause between two queries.
  await sql`set local idle_in_transaction_session_timeout = 0`.execute(trx);
  const manifest: Manifest = {
    format: 1,
    createdAt: now.toISOString(),
    migration: (await lastMigration(trx))!,
    rows: {},
  };
  const tables: ArchiveEntry[] = [];
  let start = 0;
  for (const table of await storedTables(trx)) {
    const {count, bytes} = await dumpTable(trx, table, scratch);
    manifest.rows[table.name] = count;
    const content = bytesOf(scratch, start, bytes);
    tables.push({path: tableEntry(table.name), size: bytes, content});
    start += bytes;
  }
  const uploads = await trx
    .selectFrom('media')
    .select('id')
    .where(sql<boolean>`discard_at is null or discard_at > ${now}`)
    .execute();
  return {manifest, tables, uploadIds: uploads.map(upload => upload.id)};
}

async function* entriesOf(
  {config}: Site,
  {manifest, tables, uploadIds}: Snapshot,
  onMissing: (file: string) => void,
): AsyncIterable<ArchiveEntry> {
  const json = Buffer.from(JSON.stringify(manifest));
  yield {path: MANIFEST_FILE, size: json.length, content: [json]};
  yield {path: 'tables/', size: 0, content: []};
  yield* tables;
  yield {path: 'media/', size: 0, content: []};
  for (const id of uploadIds) {
    const file = mediaPath(config, id);
    const upload = await fs.open(file).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'ENOENT') throw error;
      onMissing(file);
    });
    if (!upload) continue;
    try {
      const {size} = await upload.stat();
      yield {path: `media/${id}`, size, content: bytesOf(upload, 0, size)};
    } finally {
      await upload.close();
    }
  }
}

/** A forgotten DATA_DIR must not pass for a backup that lacks a few files. */
function requireMediaDir({config}: Site, {uploadIds}: Snapshot): void {
  if (uploadIds.length === 0 || existsSync(mediaDir(config))) return;
  throw new OperatorError(
    `This database has uploads, but there is no folder ${mediaDir(config)}. Set DATA_DIR as the server has it. If the uploads are lost, create that folder to back up the rest.`,
  );
}

async function writeBackup(site: Site, file: string): Promise<BackupReport> {
  const scratch = await openScratch(file);
  try {
    const now = site.clock.now();
    const snapshot = await site.db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute(trx => takeSnapshot(trx, now, scratch));
    requireMediaDir(site, snapshot);
    const missingFiles: string[] = [];
    const entries = entriesOf(site, snapshot, lost => missingFiles.push(lost));
    await writeArchive(file, entries, now);
    return {missingFiles};
  } finally {
    await scratch.close();
  }
}

/** Everything as it stood at one instant. It needs no room in DATA_DIR. */
export async function backUp(site: Site, file: string): Promise<BackupReport> {
  const folder = path.dirname(file);
  if (!existsSync(folder))
    throw new OperatorError(`There is no folder ${folder}`);
  if (!(await lastMigration(site.db))) {
    throw new OperatorError('This database is empty. Check DATABASE_URL');
  }
  const write = (): Promise<BackupReport> => {
    if (existsSync(file)) throw new OperatorError(`${file} already exists`);
    return writingTo(folder, () => writeBackup(site, file));
  };
  if (!existsSync(site.config.dataDir)) return write();
  // Taken before the snapshot, so that every file it names is still there.
  return holdingFiles(site.config, async () => {
    // The server's own sweep reports what cannot be removed.
    await removeStaging(site.config).catch(() => {});
    return write();
  });
}
