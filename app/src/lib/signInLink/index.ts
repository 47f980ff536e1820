import {PHONE_SIGN_IN_URL, tokenInLink} from '@physio/contract';
import {Linking} from 'react-native';
import type {SignInLinks} from './types';

export const {watchSignInLinks, passToPhoneApp}: SignInLinks = {
  watchSignInLinks(listener) {
    function read(url: string | null | undefined): void {
      const token = url?.startsWith(PHONE_SIGN_IN_URL) && tokenInLink(url);
      if (token) listener(token);
    }
    Linking.getInitialURL().then(read, () => undefined);
    Linking.addEventListener('url', ({url}) => read(url));
  },
  passToPhoneApp: null,
};
