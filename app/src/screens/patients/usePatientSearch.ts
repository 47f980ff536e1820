import {limits, matchesWords, type LinkedPatient} from '@physio/contract';
import {skipToken} from '@reduxjs/toolkit/query';
import {
  useListPatientsInfiniteQuery,
  useSearchPatientsInfiniteQuery,
} from '@/api/workouts/queries';
import type {Rows} from '@/components/kit';
import {useOffline, usePagedRows, type QueryResult} from '@/hooks';

interface PatientSearch {
  list: QueryResult<unknown>;
  hasPatients: boolean;
  /** The read that the rows come from. */
  source: QueryResult<unknown>;
  rows: Rows<LinkedPatient>;
}

/** Searches the device's list if that is whole or all there is, and otherwise the server's. */
export function usePatientSearch(words: string): PatientSearch {
  const list = useListPatientsInfiniteQuery();
  const offline = useOffline();
  const search = words.trim().slice(0, limits.nameChars);
  const asksServer = search !== '' && list.hasNextPage && !offline;
  const found = useSearchPatientsInfiniteQuery(asksServer ? search : skipToken);
  const [listed, foundRows] = [usePagedRows(list), usePagedRows(found)];
  const hasPatients = listed.data.length > 0;
  if (asksServer) return {list, hasPatients, source: found, rows: foundRows};
  const data = listed.data.filter(it => matchesWords(it.displayName, search));
  return {list, hasPatients, source: list, rows: {...listed, data}};
}
