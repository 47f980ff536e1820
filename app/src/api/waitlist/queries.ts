import type {Page, WaitlistEntry} from '@physio/contract';
import {baseApi, cursorPaging} from '../baseApi';
import {call} from '../call';

const waitlistApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** An account has five entries at most, so for a patient the first page is all. */
    listWaitlist: build.infiniteQuery<Page<WaitlistEntry>, void, string>({
      infiniteQueryOptions: cursorPaging,
      queryFn: ({pageParam: cursor}) => call('listWaitlist', {query: {cursor}}),
      providesTags: ['Waitlist'],
    }),
  }),
});

export const {useListWaitlistInfiniteQuery} = waitlistApi;
