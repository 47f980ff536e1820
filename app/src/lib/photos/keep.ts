import {Images, type Image} from 'react-native-nitro-image';
import {keepFile, localPath, newPhotoPath} from './folder';
import {JPEG_QUALITY, uploadSize} from './size';
import type {PhotoUri} from './types';

export async function keepImage(image: Image): Promise<PhotoUri> {
  const {width, height} = uploadSize(image);
  const path = await newPhotoPath();
  const shrunk = await image.resizeAsync(width, height);
  await shrunk.saveToFileAsync(path, 'jpg', JPEG_QUALITY * 100);
  return `file://${path}`;
}

/** Takes over the copy that the gallery's picker has made and shrunk. */
export async function keepPickedFile(
  uri: string,
  mimeType = '',
): Promise<PhotoUri> {
  // Decoding a JPEG again would lose its rotation tag on Android.
  if (/^image\/jpe?g$/.test(mimeType)) return keepFile(uri);
  return keepImage(await Images.loadFromFileAsync(localPath(uri)));
}
