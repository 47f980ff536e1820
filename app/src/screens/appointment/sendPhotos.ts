import type {PhotoTarget} from '@/api';
import {showToast} from '@/components';
import {queuePhoto} from '@/hooks';
import {i18n} from '@/i18n';
import type {PhotoUri} from '@/lib/photos/types';

/** Hands photos to the queue, in order. Nothing waits for their upload. */
export async function sendPhotos(
  uris: readonly PhotoUri[],
  target: PhotoTarget,
): Promise<void> {
  for (const uri of uris) {
    if (!(await queuePhoto(uri, target)))
      showToast(i18n.t('appointment:photos.notStored'), 'danger');
  }
}
