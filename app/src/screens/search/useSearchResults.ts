import {matchesWords, type Page, type SearchResult} from '@physio/contract';
import {skipToken} from '@reduxjs/toolkit/query';
import {
  useSearchByTextInfiniteQuery,
  useSearchOwnSpecialistsInfiniteQuery,
  useSearchSpecialistsInfiniteQuery,
  type SearchFilter,
} from '@/api/search/queries';
import type {Rows} from '@/components/kit';
import {useAppSelector, usePagedRows, type QueryResult} from '@/hooks';
import {i18n} from '@/i18n';
import type {RootState} from '@/store/store';
import {joinSections, type ResultRow} from './sections';

interface Pages {
  pages: Page<SearchResult>[];
}

export interface SearchResults {
  rows: Rows<ResultRow>;
  /** Those that pass every filter. */
  matches: readonly SearchResult[];
  /** The read that says whether the list is loading or has failed. */
  query: QueryResult<Pages>;
  /** The list holds no answer, and more is not on its way. */
  findsNobody: boolean;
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

function isNamedBy(
  {displayName, specialty, city}: SearchResult,
  text: string,
): boolean {
  return matchesWords(
    [displayName, i18n.t(`specialty.${specialty}`), city].join(' '),
    text,
  );
}

const isAwaited = ({currentData, error}: QueryResult<Pages>): boolean =>
  !currentData && !error;

/**
 * With no text, the patient's own specialists come first, wherever they work.
 * With one, those whom only the filters hide come last, so a name is always found.
 * `filter` is undefined until it is known.
 */
export function useSearchResults(
  filter: SearchFilter | undefined,
  q: string,
): SearchResults {
  const browses = filter !== undefined && q === '';
  const browsed = useSearchSpecialistsInfiniteQuery(
    browses ? filter : skipToken,
  );
  const own = useSearchOwnSpecialistsInfiniteQuery(
    browses
      ? {...filter, city: undefined, radiusKm: undefined, returning: true}
      : skipToken,
  );
  const typed = useSearchByTextInfiniteQuery(
    filter && q ? {...filter, q} : skipToken,
  );
  const query = q ? typed : browsed;
  const {currentData, error} = query;
  // With no filter set this is the same read as `typed`, and costs nothing.
  const goesOn = q !== '' && currentData !== undefined && !typed.hasNextPage;
  const unfiltered = useSearchByTextInfiniteQuery(
    goesOn ? {q, sort: 'soonest'} : skipToken,
  );

  const standIn = useAppSelector(state =>
    !currentData && error?.code === 'unreachable'
      ? newestSearch(state)
      : undefined,
  );
  // The last answer stays while the next letters are looked up, so that the list does not blink.
  const lastTyped = q && !error ? typed.data : undefined;
  const main = usePagedRows({
    ...query,
    currentData: currentData ?? standIn ?? lastTyped,
  });
  const [ownRows, unfilteredRows] = [
    usePagedRows(own),
    usePagedRows(unfiltered),
  ];
  const matches = standIn
    ? main.data.filter(result => isNamedBy(result, q))
    : main.data;

  // Cards that arrived above the others would move the one under the patient's thumb.
  const awaitsOwn = browses && isAwaited(own);
  const data = joinSections([
    {heading: 'own', results: ownRows.data},
    {
      heading: ownRows.data.length > 0 ? 'others' : undefined,
      results: awaitsOwn ? [] : matches,
    },
    {heading: 'unfiltered', results: unfilteredRows.data},
  ]);
  const isAnswered =
    currentData !== undefined &&
    !awaitsOwn &&
    !(goesOn && isAwaited(unfiltered));
  return {
    rows: {...(goesOn ? unfilteredRows : main), data},
    matches,
    query: {...query, currentData: isAnswered ? currentData : undefined},
    findsNobody:
      isAnswered && matches.length + unfilteredRows.data.length === 0,
    isStandIn: standIn !== undefined,
  };
}
