import {limits} from '@physio/contract';

export const JPEG_QUALITY = 0.8;

interface Size {
  width: number;
  height: number;
}

/** The same shape within the upload limit. A small picture is not enlarged. */
export function uploadSize({width, height}: Size): Size {
  const scale = Math.min(1, limits.imageEdgePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
