import {APP_BASE_PATH} from '@physio/contract';
import {Linking} from 'react-native';
import {serverAddress} from '../serverAddress';

/** A phone prints from its browser, so the screen at `path` must open with no account. */
export async function printScreen(path: string): Promise<void> {
  await Linking.openURL(serverAddress() + APP_BASE_PATH + path);
}
