import type {WriteName} from '@/api';
import {uploadProgress} from '@/api/media/uploadFiles';
import {outbox} from '@/store/sync';
import {useObservable} from './useObservable';

/** From 0 to 1 while the files of this item, or of a write of this name, go up. */
export function useUploadProgress(
  of: WriteName | {clientId: string},
): number | undefined {
  const progress = useObservable(uploadProgress);
  if (typeof of !== 'string') return progress[of.clientId];
  return outbox.items
    .get()
    .filter(item => item.name === of)
    .map(item => progress[item.clientId])
    .find(fraction => fraction !== undefined);
}
