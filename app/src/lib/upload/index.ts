import BlobUtil from 'react-native-blob-util';
import {STALL_MS, watchTransfer} from '../transfers';
import {
  UPLOAD_FIELD,
  UPLOAD_NAME,
  type Upload,
  type UploadReply,
} from './types';

function pathOf(uri: string): string {
  return uri.replace(/^file:\/\//, '');
}

function typeOf(uri: string): string {
  if (/\.jpe?g$/i.test(uri)) return 'image/jpeg';
  return /\.mov$/i.test(uri) ? 'video/quicktime' : 'video/mp4';
}

export function hasFile(uri: string): Promise<boolean> {
  return BlobUtil.fs.exists(pathOf(uri));
}

/** Rejects only when no reply came. */
export async function uploadFile({
  url,
  headers,
  file,
  signal,
  onProgress,
}: Upload): Promise<UploadReply> {
  const reply = await watchTransfer(
    report =>
      BlobUtil.config({timeout: STALL_MS})
        .fetch(
          'POST',
          url,
          {...headers, 'Content-Type': 'multipart/form-data'},
          [
            {
              name: UPLOAD_FIELD,
              filename: UPLOAD_NAME,
              type: typeOf(file),
              data: BlobUtil.wrap(pathOf(file)),
            },
          ],
        )
        .uploadProgress({interval: 250}, report),
    onProgress,
    signal,
  );
  return {status: reply.info().status, text: String(await reply.text())};
}
