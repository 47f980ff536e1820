import {APP_BASE_PATH, PHONE_APP_URL} from '@physio/contract';
import type {LinkSource} from './types';

/** The address bar keeps a link through sign-in, and the navigator reads it from there. */
export const {
  followScreenLinks,
  waitingPath,
  setWaitingPath,
  watchWaitingPath,
  openInPhoneApp,
  basePath,
  linkOptions,
}: LinkSource = {
  followScreenLinks: () => undefined,
  waitingPath: () =>
    window.location.pathname.slice(APP_BASE_PATH.length) +
    window.location.search,
  setWaitingPath: path =>
    window.history.replaceState(null, '', APP_BASE_PATH + path),
  // Another link loads the page anew.
  watchWaitingPath: () => () => undefined,
  openInPhoneApp: path => window.location.assign(PHONE_APP_URL + path),
  basePath: APP_BASE_PATH,
  linkOptions: {prefixes: []},
};
