import type {WaitlistEntry} from '@physio/contract';
import {useListWaitlistInfiniteQuery} from '@/api';

/** A patient's entries. Undefined until they are known. */
export function useWaitlist(): WaitlistEntry[] | undefined {
  return useListWaitlistInfiniteQuery().currentData?.pages[0]?.items;
}
