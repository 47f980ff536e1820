import {serverReachable} from '@/api/http/replies';
import {useObservable} from './useObservable';

/** True while the server is out of reach, whatever the cause. */
export function useOffline(): boolean {
  return !useObservable(serverReachable);
}
