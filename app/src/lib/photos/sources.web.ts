import {chooseFile} from '../chooseFile.web';
import {drawJpeg} from './drawJpeg.web';
import {uploadSize} from './size';
import type {PhotoSources, PhotoUri} from './types';

async function shrink(file: File): Promise<PhotoUri> {
  const bitmap = await createImageBitmap(file);
  const photo = drawJpeg(bitmap, uploadSize(bitmap));
  bitmap.close();
  return photo;
}

async function pick(): Promise<PhotoUri | null> {
  const file = await chooseFile('image/*');
  return file ? shrink(file) : null;
}

/** A phone's browser offers its camera in the file chooser. */
export function usePhotoSources(): PhotoSources {
  return {camera: null, gallery: {pick}};
}
