import {JPEG_QUALITY, uploadSize} from './size';
import type {PhotoSources, PhotoUri} from './types';

function chooseFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.hidden = true;
    input.onchange = input.oncancel = () => {
      resolve(input.files?.[0]);
      input.remove();
    };
    // Safari forgets an input that is not in the document.
    document.body.append(input);
    input.click();
  });
}

async function shrink(file: File): Promise<PhotoUri> {
  const bitmap = await createImageBitmap(file);
  const {width, height} = uploadSize(bitmap);
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('This browser cannot draw on a canvas');
  // JPEG has no transparency, which would otherwise turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}

async function pick(): Promise<PhotoUri | null> {
  const file = await chooseFile();
  return file ? shrink(file) : null;
}

/** A phone's browser offers its camera in the file chooser. */
export function usePhotoSources(): PhotoSources {
  return {camera: null, gallery: {pick}};
}
