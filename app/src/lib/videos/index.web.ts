import axios from 'axios';
import {
  assertWholeVideo,
  OK,
  type PlayableVideo,
  type RemoteVideo,
  type Transfer,
  type VideoStore,
} from './types';

const CACHE = 'physio-booking.videos';
const PREFIX = '/saved-videos/';

async function fetchWhole(
  {url, headers}: RemoteVideo,
  onProgress?: (fraction: number) => void,
): Promise<Transfer<Blob>> {
  const reply = await axios.get<Blob>(url, {
    headers,
    responseType: 'blob',
    validateStatus: null,
    onDownloadProgress: ({progress = 0}) => onProgress?.(progress),
  });
  const {status, data} = reply;
  if (status !== OK) return {status, body: await data.text()};
  assertWholeVideo(name => reply.headers[name]?.toString(), data.size);
  return {status, body: data};
}

function playable(video: Blob): PlayableVideo {
  const uri = URL.createObjectURL(video);
  return {source: {uri}, close: () => URL.revokeObjectURL(uri)};
}

export const videoStore: VideoStore = {
  async listSavedVideos() {
    const requests = await (await caches.open(CACHE)).keys();
    return requests.map(({url}) => new URL(url).pathname.slice(PREFIX.length));
  },

  async saveVideo(name, video, onProgress) {
    const {status, body} = await fetchWhole(video, onProgress);
    if (typeof body === 'string') return {status, body};
    await (await caches.open(CACHE)).put(PREFIX + name, new Response(body));
    return {status, body: null};
  },

  async openSavedVideo(name) {
    const saved = await (await caches.open(CACHE)).match(PREFIX + name);
    if (!saved) throw new Error('The browser has dropped the video');
    return playable(await saved.blob());
  },

  // A browser's player cannot send a token, so the video is fetched for it.
  async openProtectedVideo(video) {
    const {status, body} = await fetchWhole(video);
    return {status, body: typeof body === 'string' ? body : playable(body)};
  },

  async discardVideo(name) {
    await (await caches.open(CACHE)).delete(PREFIX + name);
  },

  async keepOnlyVideos(keep) {
    for (const name of await videoStore.listSavedVideos())
      if (!keep(name)) await videoStore.discardVideo(name);
  },
};
