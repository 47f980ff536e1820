import fs from 'node:fs/promises';
import path from 'node:path';
import {setTimeout} from 'node:timers/promises';
import type {Config} from '../platform/config';
import {tryFileLock} from '../platform/fileLock';

// The hold is a lock on a file and not in the database, since a backup needs
// it long after its transaction, and it must end when a process is killed.

type Place = Pick<Config, 'dataDir'>;

const RETRY_MS = 100;

function lockFile({dataDir}: Place): string {
  return path.join(dataDir, 'files.lock');
}

/** No clean-up deletes a file in DATA_DIR during `work`. Uploads go on. */
export async function holdingFiles<Result>(
  place: Place,
  work: () => Promise<Result>,
): Promise<Result> {
  const lock = await fs.open(lockFile(place), 'a');
  try {
    while (!(await tryFileLock(lock, 'exclusive'))) await setTimeout(RETRY_MS);
    return await work();
  } finally {
    await lock.close();
  }
}

/** Skips the clean-up, and returns false, while a backup or restore runs. */
export async function unlessFilesAreHeld<Result>(
  place: Place,
  cleanUp: () => Promise<Result>,
): Promise<Result | false> {
  // Only for reading, as a backup that root ran may have made the file.
  const {O_CREAT, O_RDONLY} = fs.constants;
  const lock = await fs.open(lockFile(place), O_CREAT | O_RDONLY);
  try {
    return (await tryFileLock(lock, 'shared')) && (await cleanUp());
  } finally {
    await lock.close();
  }
}
