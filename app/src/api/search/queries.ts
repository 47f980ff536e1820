import type {Page, SearchQuery, SearchResult} from '@physio/contract';
import {baseApi, cursorPaging} from '../baseApi';
import {call} from '../call';

type SearchFilter = Omit<SearchQuery, 'cursor'>;

const searchApi = baseApi.injectEndpoints({
  endpoints: build => ({
    searchSpecialists: build.infiniteQuery<
      Page<SearchResult>,
      SearchFilter,
      string
    >({
      infiniteQueryOptions: cursorPaging,
      queryFn: ({queryArg, pageParam: cursor}) =>
        call('searchSpecialists', {query: {...queryArg, cursor}}),
      providesTags: ['Search'],
    }),
  }),
});

export const {useSearchSpecialistsInfiniteQuery} = searchApi;
