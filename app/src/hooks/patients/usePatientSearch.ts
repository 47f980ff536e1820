import {limits, matchesPatient, type LinkedPatient} from '@physio/contract';
import {skipToken} from '@reduxjs/toolkit/query';
import {
  useListPatientsInfiniteQuery,
  useSearchPatientsInfiniteQuery,
} from '@/api/workouts/queries';
import type {Rows} from '@/components/kit';
import {useOffline, usePagedRows, type QueryResult} from '@/hooks';
import {useUnsentRecords} from './useUnsentRecords';

interface PatientSearch {
  list: QueryResult<unknown>;
  hasPatients: boolean;
  /** The read that the rows come from. */
  source: QueryResult<unknown>;
  rows: Rows<LinkedPatient>;
  /** The device is offline, and holds only a part of the list. */
  isPartial: boolean;
}

/** Searches the device's list if that is whole or all there is, and otherwise the server's. */
export function usePatientSearch(words: string): PatientSearch {
  const list = useListPatientsInfiniteQuery();
  const offline = useOffline();
  const search = words.trim().slice(0, limits.nameChars);
  const asksServer = search !== '' && list.hasNextPage && !offline;
  const found = useSearchPatientsInfiniteQuery(asksServer ? search : skipToken);
  const [listed, foundRows] = [usePagedRows(list), usePagedRows(found)];
  const unsent = useUnsentRecords().filter(
    record => !listed.data.some(({id}) => id === record.id),
  );
  const known = [...unsent, ...listed.data];
  const state = {
    list,
    hasPatients: known.length > 0,
    isPartial: offline && list.hasNextPage,
  };
  if (asksServer) return {...state, source: found, rows: foundRows};
  const data = known.filter(patient => matchesPatient(patient, search));
  return {...state, source: list, rows: {...listed, data}};
}
