import type {WaitlistEntry} from '@physio/contract';
import {skipToken} from '@reduxjs/toolkit/query';
import {useListWaitlistInfiniteQuery} from '@/api';
import {useMeIfSignedIn} from '@/hooks/useMe';

/** A patient's entries. Undefined until they are known. */
export function useWaitlist(): WaitlistEntry[] | undefined {
  const isVisitor = useMeIfSignedIn() === null;
  const {currentData} = useListWaitlistInfiniteQuery(
    isVisitor ? skipToken : undefined,
  );
  return isVisitor ? [] : currentData?.pages[0]?.items;
}
