import BlobUtil from 'react-native-blob-util';
import {v4 as uuid} from 'uuid';

/** Among the documents, because the system empties caches when it likes. */
export function photoFolder(): string {
  return `${BlobUtil.fs.dirs.DocumentDir}/photos`;
}

export async function newPhotoPath(extension = 'jpg'): Promise<string> {
  const folder = photoFolder();
  if (!(await BlobUtil.fs.exists(folder))) await BlobUtil.fs.mkdir(folder);
  return `${folder}/${uuid()}.${extension}`;
}

/** Moves a file that another library made into the folder. Returns its URI. */
export async function keepFile(
  uri: string,
  extension?: string,
): Promise<string> {
  const path = await newPhotoPath(extension);
  await BlobUtil.fs.mv(localPath(uri), path);
  return `file://${path}`;
}

export function localPath(uri: string): string {
  return decodeURI(uri.replace('file://', ''));
}
