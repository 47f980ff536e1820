import type {Observable} from '@physio/client';
import {useSyncExternalStore} from 'react';

export function useObservable<Value>(source: Observable<Value>): Value {
  return useSyncExternalStore(source.subscribe, source.get);
}
