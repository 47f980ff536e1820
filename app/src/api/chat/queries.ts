import type {Result} from '@physio/client';
import {
  limits,
  type ChatThread,
  type Page,
  type UnreadChats,
} from '@physio/contract';
import {original} from '@reduxjs/toolkit';
import {baseApi, cursorPaging} from '../baseApi';
import {call} from '../call';
import {caughtUp, unbrokenThrough, type Conversation} from './conversation';

export const MESSAGES_PER_PAGE = 40;

type ApiState = {[baseApi.reducerPath]: ReturnType<typeof baseApi.reducer>};

/** The thread, with the messages that follow those already known. */
async function fetchNews(
  id: string,
  state: ApiState,
): Promise<Result<Conversation>> {
  const known = chatApi.endpoints.getConversation.select(id)(state).data;
  const query = known
    ? {after: unbrokenThrough(known.messages), limit: limits.maxPageSize}
    : {limit: MESSAGES_PER_PAGE};
  const [thread, page] = await Promise.all([
    call('getThread', {params: {id}}),
    call('listMessages', {params: {id}, query}),
  ]);
  if (thread.error) return thread;
  if (page.error) return page;
  return {data: {thread: thread.data, messages: page.data.items}};
}

export const chatApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listThreads: build.infiniteQuery<Page<ChatThread>, void, string>({
      infiniteQueryOptions: cursorPaging,
      queryFn: ({pageParam: cursor}) => call('listThreads', {query: {cursor}}),
      providesTags: ['Threads'],
    }),
    /** One thread with this user, or none. */
    findThread: build.query<Page<ChatThread>, string>({
      queryFn: otherUserId => call('listThreads', {query: {otherUserId}}),
      // A thread, once open, stays.
      providesTags: page => (page?.items.length ? [] : ['Threads']),
    }),
    getUnreadChats: build.query<UnreadChats, void>({
      queryFn: () => call('getUnreadChats', {}),
      providesTags: ['Threads'],
    }),
    getConversation: build.query<Conversation, string>({
      queryFn: (id, {getState}): Promise<Result<Conversation>> =>
        fetchNews(id, getState() as ApiState),
      merge: (known, news) => caughtUp(original(known) ?? known, news),
      providesTags: ['Messages'],
    }),
  }),
});

export const {
  useListThreadsInfiniteQuery,
  useFindThreadQuery,
  useGetUnreadChatsQuery,
  useGetConversationQuery,
} = chatApi;
