import BlobUtil from 'react-native-blob-util';
import {v4 as uuid} from 'uuid';

/** Among the documents, because the system empties caches when it likes. */
export function photoFolder(): string {
  return `${BlobUtil.fs.dirs.DocumentDir}/photos`;
}

export async function newPhotoPath(): Promise<string> {
  const folder = photoFolder();
  if (!(await BlobUtil.fs.exists(folder))) await BlobUtil.fs.mkdir(folder);
  return `${folder}/${uuid()}.jpg`;
}
