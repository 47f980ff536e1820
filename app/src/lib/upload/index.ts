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

export function hasFile(uri: string): Promise<boolean> {
  return BlobUtil.fs.exists(pathOf(uri));
}

/** Rejects only when no reply came. */
export async function uploadFile({
  url,
  headers,
  file,
}: Upload): Promise<UploadReply> {
  const reply = await BlobUtil.config({timeout: UPLOAD_TIMEOUT_MS}).fetch(
    'POST',
    url,
    {...headers, 'Content-Type': 'multipart/form-data'},
    [
      {
        name: UPLOAD_FIELD,
        filename: UPLOAD_NAME,
        type: 'image/jpeg',
        data: BlobUtil.wrap(pathOf(file)),
      },
    ],
  );
  return {status: reply.info().status, text: String(await reply.text())};
}
