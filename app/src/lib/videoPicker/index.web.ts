import {chooseFile} from '../chooseFile.web';
import {drawJpeg} from '../photos/drawJpeg.web';
import {formatOf} from './format';
import {THUMBNAIL_EDGE_PX, type VideoPicker} from './types';

const FRAME_WAIT_MS = 5000;

async function thumbnailOf(uri: string): Promise<string> {
  const video = document.createElement('video');
  await new Promise((resolve, reject) => {
    // Safari has no frame to draw until it has sought one.
    video.onloadedmetadata = () => (video.currentTime = 0.1);
    video.onseeked = resolve;
    video.onerror = reject;
    setTimeout(reject, FRAME_WAIT_MS);
    video.src = uri;
  });
  const {videoWidth, videoHeight} = video;
  const scale = THUMBNAIL_EDGE_PX / Math.max(videoWidth, videoHeight);
  if (!Number.isFinite(scale)) throw new Error('The video has no picture');
  return drawJpeg(video, {
    width: Math.round(videoWidth * scale),
    height: Math.round(videoHeight * scale),
  });
}

export const {pickVideo, discardVideo}: VideoPicker = {
  async pickVideo() {
    const file = await chooseFile('video/mp4,video/quicktime');
    if (!file) return null;
    // A video is too large for the page's storage, so it lasts only as long as the page.
    const uri = URL.createObjectURL(file);
    const thumbnailUri = await thumbnailOf(uri).catch(() => undefined);
    const format = await formatOf(async (position, length) => {
      const part = file.slice(position, position + length);
      return String.fromCharCode(...new Uint8Array(await part.arrayBuffer()));
    }, file.size);
    return {uri, bytes: file.size, format, thumbnailUri};
  },
  discardVideo: async ({uri}) => URL.revokeObjectURL(uri),
};
