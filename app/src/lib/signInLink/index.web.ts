import {PHONE_SIGN_IN_URL, signInLink, tokenInLink} from '@physio/contract';
import type {SignInLinks} from './types';

export const {watchSignInLinks, passToPhoneApp}: SignInLinks = {
  watchSignInLinks(listener) {
    function read(): void {
      const token = tokenInLink(window.location.hash);
      if (!token) return;
      // Keeps the token out of the address bar, and from Back and reload.
      window.history.replaceState(null, '', window.location.pathname);
      listener(token);
    }
    read();
    window.addEventListener('hashchange', read);
  },
  passToPhoneApp: token =>
    window.location.assign(signInLink(PHONE_SIGN_IN_URL, token)),
};
