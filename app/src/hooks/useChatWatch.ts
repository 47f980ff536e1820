import {useEffect} from 'react';
import {useGetUnreadChatsQuery, useListThreadsInfiniteQuery} from '@/api';
import {withThread} from '@/api/chat/conversation';
import {changeConversation} from '@/store/chat';

/**
 * Keeps the list of threads on the device, so that it opens offline even if its
 * tab was never shown. Returns the number of unread messages.
 */
export function useChatWatch(): number {
  const {pages} = useListThreadsInfiniteQuery(undefined, {
    selectFromResult: ({currentData}) => ({pages: currentData?.pages}),
  });
  useEffect(() => {
    const threads = pages?.flatMap(page => page.items) ?? [];
    for (const closed of threads.filter(it => it.otherName === null))
      changeConversation(closed.id, known => withThread(known, closed));
  }, [pages]);
  return useGetUnreadChatsQuery().currentData?.count ?? 0;
}
