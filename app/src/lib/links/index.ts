import {Linking} from 'react-native';

/** Gives the address that opened the phone app, and each one that is opened later. */
export function watchLinks(listener: (url: string) => void): void {
  Linking.getInitialURL().then(
    url => url && listener(url),
    () => undefined,
  );
  Linking.addEventListener('url', ({url}) => listener(url));
}
