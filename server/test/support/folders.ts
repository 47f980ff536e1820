import {existsSync} from 'node:fs';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {openDatabase} from '../../src/platform/database/open';

export function temporaryDir() {
  return fs.mkdtemp(path.join(os.tmpdir(), 'physio-'));
}

/** Inside PGlite's package, so that it goes when the version changes. */
const BLANK = path.resolve('node_modules/@electric-sql/pglite/.blank-data');

async function createBlank() {
  const draft = await fs.mkdtemp(`${BLANK}-`);
  await (await openDatabase({dataDir: draft, databaseUrl: undefined})).close();
  // Another worker may have been quicker.
  await fs.rename(draft, BLANK).catch(() => fs.rm(draft, {recursive: true}));
}

/** A new DATA_DIR. An embedded database is copied in, as creating one takes seconds. */
export async function newDataDir({DATABASE_URL}: {DATABASE_URL?: string}) {
  const dir = await temporaryDir();
  if (DATABASE_URL) return dir;
  if (!existsSync(BLANK)) await createBlank();
  await fs.cp(BLANK, dir, {recursive: true});
  return dir;
}
