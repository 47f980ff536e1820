import type {OnLoadData} from 'react-native-video';

export {default as Video} from 'react-native-video';

/** A browser that lacks a video's decoder plays its sound, and reports no error. */
export function hasPicture({naturalSize}: OnLoadData): boolean {
  return naturalSize.width > 0;
}

// The library drops the promise of play(), which rejects when a clip is left early.
window.addEventListener('unhandledrejection', event => {
  const reason: unknown = event.reason;
  if (
    reason instanceof DOMException &&
    reason.name === 'AbortError' &&
    reason.message.includes('play()')
  )
    event.preventDefault();
});
