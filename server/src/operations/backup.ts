import {createWriteStream, existsSync} from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import {sql} from 'kysely';
import {create} from 'tar';
import {mediaDir, mediaPath} from '../media/files';
import {holdFiles} from '../media/uploads';
import type {Context} from '../platform/context';
import type {Db} from '../platform/database/schema';
import {OperatorError} from '../platform/errors';
import {
  lastMigration,
  MANIFEST_FILE,
  ROWS_PER_BATCH,
  storedTables,
  tableFile,
  withStaging,
  type Manifest,
  type StoredTable,
} from './archive';

export type Site = Pick<Context, 'config' | 'clock' | 'db'>;

/** Returns how many rows it wrote. */
async function dumpTable(
  trx: Db,
  {name, columns}: StoredTable,
  file: string,
): Promise<number> {
  await sql`
    declare dump no scroll cursor for
    select row_to_json(item)::text as line
    from (select ${sql.join(columns.map(column => sql.id(column)))} from ${sql.id(name)}) item
  `.execute(trx);
  let count = 0;
  await pipeline(async function* () {
    for (;;) {
      const {rows} = await sql<{line: string}>`
        fetch ${sql.lit(ROWS_PER_BATCH)} from dump
      `.execute(trx);
      if (rows.length === 0) return;
      count += rows.length;
      yield rows.map(row => `${row.line}\n`).join('');
    }
  }, createWriteStream(file));
  await sql`close dump`.execute(trx);
  return count;
}

async function linkMedia(
  {config, clock, db}: Site,
  staging: string,
): Promise<void> {
  const copy = {dataDir: staging};
  await fs.mkdir(mediaDir(copy));
  const files = await db
    .selectFrom('media')
    .select('id')
    .where(sql<boolean>`discard_at is null or discard_at > ${clock.now()}`)
    .execute();
  for (const {id} of files) {
    await fs.link(mediaPath(config, id), mediaPath(copy, id));
  }
}

async function stageSnapshot(site: Site, staging: string): Promise<void> {
  // Taken before the snapshot, so that every file it names is still there.
  await holdFiles(site.db);
  // Linking many files is a long pause between two queries.
  await sql`set local idle_in_transaction_session_timeout = 0`.execute(site.db);
  await fs.mkdir(path.join(staging, 'tables'));
  const manifest: Manifest = {
    format: 1,
    createdAt: site.clock.now().toISOString(),
    migration: (await lastMigration(site.db))!,
    rows: {},
  };
  for (const table of await storedTables(site.db)) {
    const file = tableFile(staging, table.name);
    manifest.rows[table.name] = await dumpTable(site.db, table, file);
  }
  await linkMedia(site, staging);
  await fs.writeFile(
    path.join(staging, MANIFEST_FILE),
    JSON.stringify(manifest),
  );
}

/** Everything as it stood at one instant. The file appears only when whole. */
export async function backUp(site: Site, file: string): Promise<void> {
  if (existsSync(file)) throw new OperatorError(`${file} already exists`);
  if (!existsSync(path.dirname(file))) {
    throw new OperatorError(`There is no folder ${path.dirname(file)}`);
  }
  if (!(await lastMigration(site.db))) {
    throw new OperatorError('This database is empty. Check DATABASE_URL');
  }
  await withStaging(site.config, async staging => {
    await site.db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute(trx => stageSnapshot({...site, db: trx}, staging));
    const partial = `${file}.partial`;
    await pipeline(
      create({cwd: staging, gzip: true, portable: true}, [
        MANIFEST_FILE,
        'tables',
        'media',
      ]),
      createWriteStream(partial, {mode: 0o600, flush: true}),
    );
    await fs.rename(partial, file);
  });
}
