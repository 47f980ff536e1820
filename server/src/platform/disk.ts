import fs from 'node:fs/promises';
import {OperatorError} from './errors';

const MB = 1024 * 1024;

/** The embedded database's write-ahead log grows by 16 MB at a time. */
export const DATABASE_ROOM_MB = 20;

export class DiskFull extends OperatorError {
  constructor(place: string, cause?: unknown) {
    super(`The disk that holds ${place} is full. Free some space`, {cause});
  }
}

/** A quota or a limit on file size refuses a write just as a full disk does. */
export function isOutOfSpace(error: unknown): boolean {
  const code = (error as NodeJS.ErrnoException | null)?.code;
  return code === 'ENOSPC' || code === 'EDQUOT' || code === 'EFBIG';
}

/** The system's own error for a failed write does not say where it went. */
export async function writingTo<Result>(
  place: string,
  work: () => Promise<Result>,
): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    throw isOutOfSpace(error) ? new DiskFull(place, error) : error;
  }
}

/** Throws unless the database could still grow after `bytes` more were written. */
export async function requireRoom(folder: string, bytes = 0): Promise<void> {
  const {bavail, bsize, blocks} = await fs.statfs(folder);
  // Some network disks report no size at all.
  if (blocks > 0 && bavail * bsize < bytes + DATABASE_ROOM_MB * MB) {
    throw new DiskFull(folder);
  }
}

/** Makes a file's content, or a folder's list of names, survive a power cut. */
export async function syncPath(target: string): Promise<void> {
  const handle = await fs.open(target, 'r');
  await handle.sync().finally(() => handle.close());
}
