import BlobUtil from 'react-native-blob-util';
import {photoFolder} from './folder';
import type {PhotoStore, PhotoUri} from './types';

// iOS moves the app's folder on every update, so only the file's name lasts.
function pathOf(uri: PhotoUri): string {
  return photoFolder() + uri.slice(uri.lastIndexOf('/'));
}

async function remove(path: string): Promise<void> {
  if (await BlobUtil.fs.exists(path)) await BlobUtil.fs.unlink(path);
}

export const {locatePhoto, discardPhoto, discardAllPhotos}: PhotoStore = {
  locatePhoto: uri => `file://${pathOf(uri)}`,
  discardPhoto: uri => remove(pathOf(uri)),
  discardAllPhotos: () => remove(photoFolder()),
};
