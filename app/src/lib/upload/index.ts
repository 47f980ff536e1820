import BlobUtil from 'react-native-blob-util';
import {
  UPLOAD_FIELD,
  UPLOAD_NAME,
  UPLOAD_TIMEOUT_MS,
  type Upload,
  type UploadReply,
} from './types';

// Only the name is stored, because iOS moves the app's folder on an update.
function pathOf(file: string): string {
  return `${BlobUtil.fs.dirs.DocumentDir}/${file}`;
}

/** Copies a photo out of the temporary folder, which the system may empty. */
export async function keepFile(uri: string, id: string): Promise<string> {
  const file = `upload-${id}.jpg`;
  await BlobUtil.fs.cp(decodeURI(uri.replace(/^file:\/\//, '')), pathOf(file));
  return file;
}

export function keptFileUri(file: string): string {
  return `file://${pathOf(file)}`;
}

export function hasFile(file: string): Promise<boolean> {
  return BlobUtil.fs.exists(pathOf(file));
}

export async function discardFile(file: string): Promise<void> {
  if (await hasFile(file)) await BlobUtil.fs.unlink(pathOf(file));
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
