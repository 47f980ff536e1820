import {useEffect} from 'react';
import {call, useGetConversationQuery} from '@/api';
import {isBehind, withThread, type Conversation} from '@/api/chat/conversation';
import {useOffline, type QueryResult} from '@/hooks';
import {useListedThreads} from '@/hooks/chat/useListedThreads';
import {changeConversation} from '@/store/chat';
import {liveLink} from '@/store/sync';

async function join(threadId: string): Promise<void> {
  const {data} = await liveLink.ask('thread:join', {threadId}, () =>
    call('getThread', {params: {id: threadId}}),
  );
  if (data) changeConversation(threadId, known => withThread(known, data));
}

/** A thread's messages, fetched again whenever one is known to be missing. */
export function useConversation(threadId: string): QueryResult<Conversation> {
  const query = useGetConversationQuery(threadId);
  const {currentData, isSuccess, isFetching, refetch} = query;
  const isLoaded = currentData !== undefined;
  const isMissingSome =
    isLoaded && isSuccess && !isFetching && isBehind(currentData);

  // Events during the first load had nowhere to go. The ack tells of them.
  useEffect(() => {
    if (isLoaded) void join(threadId);
  }, [isLoaded, threadId]);

  useEffect(() => {
    if (isMissingSome) void refetch();
  }, [isMissingSome, currentData, refetch]);

  // Offline, a thread that was never fetched still has its latest message, and takes new ones.
  const listed = useListedThreads().find(thread => thread.id === threadId);
  const offline = useOffline();
  if (isLoaded || !listed || !(offline || query.error)) return query;
  const messages = listed.lastMessage ? [listed.lastMessage] : [];
  return {...query, currentData: {thread: listed, messages}};
}
