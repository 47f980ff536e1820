import {PHONE_APP_URL, PHONE_SIGN_IN_URL} from '@physio/contract';
import {watchLinks} from '@/lib/links';
import type {LinkSource} from './types';

/** A link's path waits here through sign-in, and is then opened once. */
let waiting = '';
let onWaiting: ((path: string) => void) | undefined;
let open: ((url: string) => void) | undefined;

function takeWaiting(): string | undefined {
  const path = waiting;
  waiting = '';
  return path ? PHONE_APP_URL + path : undefined;
}

export const {
  followScreenLinks,
  waitingPath,
  setWaitingPath,
  watchWaitingPath,
  openInPhoneApp,
  basePath,
  linkOptions,
}: LinkSource = {
  followScreenLinks: () =>
    watchLinks(url => {
      if (url.startsWith(PHONE_SIGN_IN_URL)) return;
      if (open) return open(url);
      waiting = url.slice(PHONE_APP_URL.length);
      onWaiting?.(waiting);
    }),
  waitingPath: () => waiting,
  setWaitingPath(path) {
    waiting = path;
  },
  watchWaitingPath(listener) {
    onWaiting = listener;
    // A link may have come since the screen was drawn.
    listener(waiting);
    return () => {
      onWaiting = undefined;
    };
  },
  basePath: '',
  linkOptions: {
    prefixes: [PHONE_APP_URL],
    getInitialURL: takeWaiting,
    subscribe(listener) {
      open = listener;
      // It came after the navigator had asked for its first address.
      const late = takeWaiting();
      if (late) listener(late);
      return () => {
        open = undefined;
      };
    },
  },
};
