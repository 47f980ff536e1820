import BlobUtil from 'react-native-blob-util';
import {
  UPLOAD_FIELD,
  UPLOAD_NAME,
  UPLOAD_TIMEOUT_MS,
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
  onProgress,
}: Upload): Promise<UploadReply> {
  const reply = await BlobUtil.config({timeout: UPLOAD_TIMEOUT_MS})
    .fetch('POST', url, {...headers, 'Content-Type': 'multipart/form-data'}, [
      {
        name: UPLOAD_FIELD,
        filename: UPLOAD_NAME,
        type: typeOf(file),
        data: BlobUtil.wrap(pathOf(file)),
      },
    ])
    .uploadProgress({interval: 250}, (sent, total) =>
      onProgress(total > 0 ? sent / total : 0),
    );
  return {status: reply.info().status, text: String(await reply.text())};
}
