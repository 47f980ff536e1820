import {Platform} from 'react-native';
import {serverUrl} from '../../../app.json';

/** The demo on the developer's machine, as an emulator or a simulator sees it. */
function demoAddress(): string {
  return `http://${Platform.OS === 'android' ? '10.0.2.2' : 'localhost'}:3000`;
}

/** `serverUrl` in app.json, without a final slash. A release build must set it. */
export function serverAddress(): string {
  const address = serverUrl.trim().replace(/\/+$/, '');
  if (__DEV__) return address || demoAddress();
  if (!address.startsWith('https://'))
    throw new Error('Set serverUrl in app.json to an https:// address');
  return address;
}
