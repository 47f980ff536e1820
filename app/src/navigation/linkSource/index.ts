import {PHONE_APP_URL, PHONE_SIGN_IN_URL} from '@physio/contract';
import {watchLinks} from '@/lib/links';
import type {LinkSource} from './types';

/** A link waits here through sign-in, and is then opened once. */
let waiting: string | undefined;
let open: ((url: string) => void) | undefined;

export const {
  followScreenLinks,
  forgetScreenLink,
  basePath,
  linkOptions,
}: LinkSource = {
  followScreenLinks: () =>
    watchLinks(url => {
      if (url.startsWith(PHONE_SIGN_IN_URL)) return;
      if (open) open(url);
      else waiting = url;
    }),
  forgetScreenLink() {
    waiting = undefined;
  },
  basePath: '',
  linkOptions: {
    prefixes: [PHONE_APP_URL],
    getInitialURL() {
      const url = waiting;
      waiting = undefined;
      return url;
    },
    subscribe(listener) {
      open = listener;
      // It came after the navigator had asked for its first address.
      if (waiting) listener(waiting);
      waiting = undefined;
      return () => {
        open = undefined;
      };
    },
  },
};
