import {PHONE_SIGN_IN_URL, tokenInLink} from '@physio/contract';
import {watchLinks} from '../links';
import type {SignInLinks} from './types';

export const {watchSignInLinks, passToPhoneApp}: SignInLinks = {
  watchSignInLinks(listener) {
    watchLinks(url => {
      const token = url.startsWith(PHONE_SIGN_IN_URL) && tokenInLink(url);
      if (token) listener(token);
    });
  },
  passToPhoneApp: null,
};
