import {bearer, Observable, type Result} from '@physio/client';
import type {Media} from '@physio/contract';
import {i18n} from '@/i18n';
import {locatePhoto} from '@/lib/photos/store';
import {hasFile, uploadFile} from '@/lib/upload';
import {readReply, unreachable} from '../http/replies';
import {urlOf} from '../http/transmit';
import type {QueuedFile} from '../outbox/types';
import {signedOut, tokenKeeper} from '../session/TokenKeeper';

/** From 0 to 1 for the file that is going up now, by its write's clientId. */
export const uploadProgress = new Observable<
  Record<string, number | undefined>
>({});

/** By each file's clientId, so that a write's next attempt skips what has arrived. */
const uploaded = new Map<string, Media>();

function report(writeId: string, progress: number | undefined): void {
  uploadProgress.set({...uploadProgress.get(), [writeId]: progress});
}

async function upload(
  {uri, clientId}: QueuedFile,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<Result<Media>> {
  const known = uploaded.get(clientId);
  if (known) return {data: known};
  const file = locatePhoto(uri);
  if (!(await hasFile(file)))
    return {error: {code: 'not_found', message: i18n.t('sync:fileGone')}};
  const url = urlOf('uploadMedia', {query: {clientId}});
  // A stop that the user asked for says nothing of the server.
  const stopped = (): Result<never> => ({
    error: {code: 'unreachable', message: i18n.t('sync:unreachable')},
  });
  onProgress(0);
  return tokenKeeper.authorised(token =>
    uploadFile({url, file, headers: bearer(token), signal, onProgress}).then(
      ({status, text}) => readReply<Media>(status, text, true),
      () => (signal.aborted ? stopped() : unreachable()),
    ),
  );
}

/** Uploads a write's files in turn, and gives the media id for each field. */
export async function uploadFiles(
  writeId: string,
  files: readonly QueuedFile[],
  signal: AbortSignal,
): Promise<Result<Record<string, string>>> {
  const sender = tokenKeeper.identity.get();
  const ids: Record<string, string> = {};
  try {
    for (const file of files) {
      const media = await upload(file, signal, fraction =>
        report(writeId, fraction),
      );
      if (media.error) return media;
      // One user's write must never go on as the next user.
      if (tokenKeeper.identity.get() !== sender) return signedOut();
      uploaded.set(file.clientId, media.data);
      ids[file.field] = media.data.id;
    }
    return {data: ids};
  } finally {
    if (files.length > 0) report(writeId, undefined);
  }
}
