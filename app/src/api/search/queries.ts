import type {City, Page, SearchQuery, SearchResult} from '@physio/contract';
import {baseApi, cursorPaging} from '../baseApi';
import {call} from '../call';

export type SearchFilter = Omit<SearchQuery, 'cursor'>;

const searchApi = baseApi.injectEndpoints({
  endpoints(build) {
    // Each read has several names, so that typing never pushes out of the cache what is kept for use offline.
    const search = () =>
      build.infiniteQuery<Page<SearchResult>, SearchFilter, string>({
        infiniteQueryOptions: cursorPaging,
        queryFn: ({queryArg, pageParam: cursor}) =>
          call('searchSpecialists', {query: {...queryArg, cursor}}),
        providesTags: ['Search'],
      });
    const cities = () =>
      build.query<{items: City[]}, string>({
        queryFn: q => call('suggestCities', {query: {q}}),
        providesTags: ['Server'],
      });
    return {
      searchSpecialists: search(),
      searchOwnSpecialists: search(),
      searchByText: search(),
      findOwnCity: cities(),
      suggestCities: cities(),
    };
  },
});

export const {
  useFindOwnCityQuery,
  useSearchByTextInfiniteQuery,
  useSearchOwnSpecialistsInfiniteQuery,
  useSearchSpecialistsInfiniteQuery,
  useSuggestCitiesQuery,
} = searchApi;
