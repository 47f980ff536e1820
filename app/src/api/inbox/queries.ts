import type {
  InboxEntry,
  Page,
  ShownNotificationSettings,
} from '@physio/contract';
import {baseApi, cursorPaging} from '../baseApi';
import {call} from '../call';

export const inboxApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listNotifications: build.infiniteQuery<Page<InboxEntry>, void, string>({
      infiniteQueryOptions: cursorPaging,
      queryFn: ({pageParam: cursor}) =>
        call('listNotifications', {query: {cursor}}),
      providesTags: ['Inbox'],
    }),
    countUnreadNotifications: build.query<{unread: number}, void>({
      queryFn: () => call('countUnreadNotifications', {}),
      providesTags: ['Inbox'],
    }),
    getNotificationSettings: build.query<ShownNotificationSettings, void>({
      queryFn: () => call('getNotificationSettings', {}),
      providesTags: ['Account'],
    }),
  }),
});

export const {
  useListNotificationsInfiniteQuery,
  useCountUnreadNotificationsQuery,
  useGetNotificationSettingsQuery,
} = inboxApi;
