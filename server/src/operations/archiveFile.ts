import fs, {type FileHandle} from 'node:fs/promises';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import {createGzip} from 'node:zlib';
import {Header, type HeaderData} from 'tar';
import {syncPath} from '../platform/disk';
import {OperatorError} from '../platform/errors';
import {tryFileLock} from '../platform/fileLock';

const BLOCK_BYTES = 512;
const CHUNK_BYTES = 256 * 1024;

/** Its own ending, so that no other program's files are ever swept. */
const PARTIAL = '.physio-booking.partial';

/** A path that ends in a slash is a folder. */
export interface ArchiveEntry {
  path: string;
  size: number;
  content: Iterable<Buffer> | AsyncIterable<Buffer>;
}

export async function* bytesOf(
  file: FileHandle,
  start: number,
  size: number,
): AsyncIterable<Buffer> {
  for (let done = 0; done < size;) {
    const buffer = Buffer.allocUnsafe(Math.min(CHUNK_BYTES, size - done));
    const {bytesRead} = await file.read({buffer, position: start + done});
    if (bytesRead === 0)
      throw new OperatorError('A file shrank during the backup. Run it again');
    done += bytesRead;
    yield buffer.subarray(0, bytesRead);
  }
}

/** The library's own packer takes only named files, and all from one folder. */
async function* tarBlocks(
  entries: AsyncIterable<ArchiveEntry>,
  mtime: Date,
): AsyncIterable<Buffer> {
  for await (const {path, size, content} of entries) {
    const kind: HeaderData = path.endsWith('/')
      ? {type: 'Directory', mode: 0o700}
      : {type: 'File', mode: 0o600};
    const header = Buffer.alloc(BLOCK_BYTES);
    new Header({...kind, path, size, mtime}).encode(header);
    yield header;
    yield* content;
    yield Buffer.alloc((BLOCK_BYTES - (size % BLOCK_BYTES)) % BLOCK_BYTES);
  }
  yield Buffer.alloc(2 * BLOCK_BYTES);
}

/** A backup that still runs has a lock on its file. */
async function sweepPartials(folder: string): Promise<void> {
  // A drop folder can be written but not listed.
  for (const name of await fs.readdir(folder).catch(() => [])) {
    if (!name.endsWith(PARTIAL)) continue;
    const partial = path.join(folder, name);
    // One that cannot be opened is another user's.
    const handle = await fs.open(partial).catch(() => undefined);
    try {
      if (handle && (await tryFileLock(handle, 'shared')))
        await fs.rm(partial, {force: true});
    } finally {
      await handle?.close();
    }
  }
}

/** Room beside `file` that has no name, so that not even a kill leaves it behind. */
export async function openScratch(file: string): Promise<FileHandle> {
  const name = `${file}.rows${PARTIAL}`;
  const scratch = await fs.open(name, 'wx+', 0o600);
  await fs.rm(name, {force: true});
  return scratch;
}

/** Writes a .tar.gz that appears only when it is whole and on disk. */
export async function writeArchive(
  file: string,
  entries: AsyncIterable<ArchiveEntry>,
  createdAt: Date,
): Promise<void> {
  const folder = path.dirname(file);
  await sweepPartials(folder);
  const partial = file + PARTIAL;
  const handle = await fs.open(partial, 'wx', 0o600);
  try {
    await tryFileLock(handle, 'exclusive');
    await pipeline(tarBlocks(entries, createdAt), createGzip(), packed =>
      fs.writeFile(handle, packed),
    );
    await handle.sync();
    await fs.rename(partial, file);
  } finally {
    await fs.rm(partial, {force: true});
    await handle.close();
  }
  // Some disks cannot sync a folder, and the file is whole all the same.
  await syncPath(folder).catch(() => {});
}
