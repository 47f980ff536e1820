import type {Page, SearchQuery, SearchResult} from '@physio/contract';
import {useSearchSpecialistsInfiniteQuery} from '@/api';
import type {Rows} from '@/components/kit';
import {useAppSelector, usePagedRows, type QueryResult} from '@/hooks';
import type {RootState} from '@/store/store';

interface Pages {
  pages: Page<SearchResult>[];
}

export interface SearchResults {
  rows: Rows<SearchResult>;
  query: QueryResult<Pages>;
  /** Offline with nothing saved for this search, so the last one's results stand in. */
  isStandIn: boolean;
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
  const {currentData, error} = query;
  const standIn = useAppSelector(state =>
    !currentData && error?.code === 'unreachable'
      ? newestSearch(state)
      : undefined,
  );
  const rows = usePagedRows({...query, currentData: currentData ?? standIn});
  return {rows, query, isStandIn: !currentData && rows.data.length > 0};
}
