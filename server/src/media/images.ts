import {limits} from '@physio/contract';
import AsyncLock from 'async-lock';
import sharp, {type Sharp} from 'sharp';
import {Refusal} from '../platform/errors';

// No other decoder ever sees an upload.
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp'].map(type => `VipsForeignLoad${type}`),
});
sharp.cache(false);

/** Shrinking keeps hundreds of rows, so a strip a million wide takes 1.8 GB. */
const MAX_SIDE_PX = 20_000;

/** A progressive or interlaced image is decoded whole, in up to 450 MB. */
const turns = new AsyncLock({maxPending: Infinity});

function unreadable(): never {
  throw new Refusal(
    'unsupported_media',
    'This file is not a whole JPEG, PNG or WebP image',
  );
}

function shrink(image: Sharp): Promise<Buffer> {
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

/** Upright, small and with no metadata, so with no location either. */
export async function cleanImage(path: string): Promise<Buffer> {
  const image = sharp(path, {limitInputPixels: false, autoOrient: true});
  const {width, height} = await image.metadata().catch(unreadable);
  const longerSide = Math.max(width, height);
  if (width * height > limits.imagePixels || longerSide > MAX_SIDE_PX) {
    throw new Refusal(
      'too_large',
      `An image may have at most ${limits.imagePixels / 1e6} megapixels, and ${MAX_SIDE_PX} pixels on a side`,
    );
  }
  // The app shrinks its photos first, and they must not wait behind large ones.
  const queue = longerSide > limits.imageEdgePx ? 'large' : 'small';
  return turns.acquire(queue, () => shrink(image));
}
