import type {Page, SearchQuery, SearchResult} from '@physio/contract';
import {useMemo} from 'react';
import {useSearchSpecialistsInfiniteQuery} from '@/api';
import {useAppSelector, type QueryResult} from '@/hooks';
import type {RootState} from '@/store/store';
import {uniqueItems} from './uniqueItems';

interface Pages {
  pages: Page<SearchResult>[];
}

export interface SearchResults {
  results: SearchResult[];
  query: QueryResult<Pages>;
  /** Offline with nothing saved for this search, so the last one's results stand in. */
  isStandIn: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

function newestSearch({api}: RootState): Pages | undefined {
  const [newest] = Object.values(api.queries)
    .filter(entry => entry?.endpointName === 'searchSpecialists' && entry.data)
    .sort(
      (a, b) => (b?.fulfilledTimeStamp ?? 0) - (a?.fulfilledTimeStamp ?? 0),
    );
  return newest?.data as Pages | undefined;
}

export function useSearchResults(search: SearchQuery): SearchResults {
  const query = useSearchSpecialistsInfiniteQuery(search);
  const {currentData, error, hasNextPage, isFetching, fetchNextPage} = query;
  const standIn = useAppSelector(state =>
    !currentData && error?.code === 'unreachable'
      ? newestSearch(state)
      : undefined,
  );
  const pages = (currentData ?? standIn)?.pages;
  const results = useMemo(() => uniqueItems(pages), [pages]);
  return {
    results,
    query,
    isStandIn: !currentData && results.length > 0,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: () => {
      if (currentData && hasNextPage && !isFetching) void fetchNextPage();
    },
  };
}
