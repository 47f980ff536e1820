import {limits} from '@physio/contract';
import sharp from 'sharp';
import {Refusal} from '../platform/errors';

// No other decoder ever sees an upload.
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp'].map(
    type => `VipsForeignLoad${type}Buffer`,
  ),
});
sharp.cache(false);

function unreadable(): never {
  throw new Refusal(
    'unsupported_media',
    'This file is not a whole JPEG, PNG or WebP image',
  );
}

/** Upright, small and with no metadata, so with no location either. */
export async function cleanImage(upload: Buffer): Promise<Buffer> {
  if (upload.length === 0) unreadable();
  const image = sharp(upload, {limitInputPixels: false, autoOrient: true});
  const {width, height} = await image.metadata().catch(unreadable);
  if (width * height > limits.imagePixels) {
    throw new Refusal(
      'too_large',
      `An image may have at most ${limits.imagePixels / 1e6} megapixels`,
    );
  }
  return image
    .resize(limits.imageEdgePx, limits.imageEdgePx, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({background: 'white'})
    .jpeg({quality: 85})
    .toBuffer()
    .catch(unreadable);
}
