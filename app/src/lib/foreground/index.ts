import {AppState} from 'react-native';

/** In a browser: whether the tab is the one on show. */
export function isInFront(): boolean {
  return AppState.currentState === 'active';
}
