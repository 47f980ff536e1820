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

/** On disk before its row commits. Files never change once written. */
export async function storeFile(
  place: Place,
  id: string,
  content: Buffer,
): Promise<void> {
  await fs.mkdir(mediaDir(place), {recursive: true, mode: 0o700});
  await fs.writeFile(mediaPath(place, id), content, {mode: 0o600, flush: true});
}

export function removeFile(place: Place, id: string): Promise<void> {
  return fs.rm(mediaPath(place, id), {force: true});
}
