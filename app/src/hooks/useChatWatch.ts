import {useEffect} from 'react';
import {useGetUnreadChatsQuery, useListThreadsInfiniteQuery} from '@/api';
import {isGone} from '@/api/http/replies';
import {uniqueItems} from '@/api/uniqueItems';
import {keepConversations} from '@/store/chat';
import {sendReceipts} from '@/store/receipts';
import {useOffline} from './useOffline';

/**
 * Keeps the threads and their messages on the device, so that they open offline
 * even if Chat was never shown. Returns the number of unread messages.
 */
export function useChatWatch(): number {
  const {pages} = useListThreadsInfiniteQuery(undefined, {
    selectFromResult: ({currentData}) => ({pages: currentData?.pages}),
  });
  const offline = useOffline();

  useEffect(() => {
    if (offline) return;
    sendReceipts();
    void keepConversations(uniqueItems(pages));
  }, [pages, offline]);

  const {currentData, error} = useGetUnreadChatsQuery();
  return isGone(error) ? 0 : (currentData?.count ?? 0);
}
