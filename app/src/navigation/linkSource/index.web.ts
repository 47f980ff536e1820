import {APP_BASE_PATH} from '@physio/contract';
import type {LinkSource} from './types';

/** The address bar keeps a link through sign-in, and the navigator reads it from there. */
export const {
  followScreenLinks,
  forgetScreenLink,
  basePath,
  linkOptions,
}: LinkSource = {
  followScreenLinks: () => undefined,
  forgetScreenLink: () => window.history.replaceState(null, '', APP_BASE_PATH),
  basePath: APP_BASE_PATH,
  linkOptions: {prefixes: []},
};
