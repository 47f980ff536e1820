export {default as Video} from 'react-native-video';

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
