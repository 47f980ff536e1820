import {limits, type City} from '@physio/contract';
import {skipToken} from '@reduxjs/toolkit/query';
import {useSuggestCitiesQuery} from '@/api/search/queries';

/** The cities with specialists that a text may mean. The last ones stay while the next are read. */
export function useCities(typed: string | undefined): City[] {
  const {data, error} = useSuggestCitiesQuery(
    typed?.slice(0, limits.nameChars) ?? skipToken,
  );
  return typed === undefined || error ? [] : (data?.items ?? []);
}
