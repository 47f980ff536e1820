import fs from 'node:fs/promises';
import path from 'node:path';
import type {Config} from '../platform/config';

type Place = Pick<Config, 'dataDir'>;

export function mediaUrl(id: string): string {
  return `/media/${id}`;
}

export function mediaDir({dataDir}: Place): string {
  return path.join(dataDir, 'media');
}

export function mediaPath(place: Place, id: string): string {
  return path.join(mediaDir(place), id);
}

async function makeMediaDir(place: Place): Promise<void> {
  await fs.mkdir(mediaDir(place), {recursive: true, mode: 0o700});
}

/** On disk before its row commits. Files never change once written. */
export async function storeFile(
  place: Place,
  id: string,
  content: Buffer,
): Promise<void> {
  await makeMediaDir(place);
  await fs
    .writeFile(mediaPath(place, id), content, {mode: 0o600, flush: true})
    .catch(async (error: unknown) => {
      // No row will name what was written, so nothing else would delete it.
      await removeFile(place, id);
      throw error;
    });
}

/** The same for a file that is already on this disk. */
export async function adoptFile(
  place: Place,
  id: string,
  source: string,
): Promise<void> {
  await makeMediaDir(place);
  await fs.rename(source, mediaPath(place, id));
}

export function removeFile(place: Place, id: string): Promise<void> {
  return fs.rm(mediaPath(place, id), {force: true});
}
