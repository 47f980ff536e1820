import type {ChatThread} from '@physio/contract';
import {chatApi} from '@/api/chat/queries';
import {isGone} from '@/api/http/replies';
import {uniqueItems} from '@/api/uniqueItems';

/** The threads in the cached list. It asks the server nothing. */
export function useListedThreads(): ChatThread[] {
  const {currentData, error} =
    chatApi.endpoints.listThreads.useInfiniteQueryState(undefined);
  return isGone(error) ? [] : uniqueItems(currentData?.pages);
}
