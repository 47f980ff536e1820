import type {LinkedPatient, PatientDetail} from '@physio/contract';
import {uniqueItems} from '@/api/uniqueItems';
import {useGetPatientQuery, workoutsApi} from '@/api/workouts/queries';
import {dayOf} from '@/components/kit';
import {useOffline, type QueryResult} from '@/hooks';
import {isGone} from '@/hooks/queryResult';
import {useUnsentRecords} from './useUnsentRecords';

interface Patient {
  query: QueryResult<PatientDetail>;
  /** From the list until the detail has loaded, which offline it may never do. */
  patient: (LinkedPatient & Partial<PatientDetail>) | undefined;
  /** The date on the patient's calendar, or this device's while that is unknown. */
  today: string;
}

export function usePatient(id: string): Patient {
  const query = useGetPatientQuery(id);
  const offline = useOffline();
  const list =
    workoutsApi.endpoints.listPatients.useInfiniteQueryState(undefined);
  const unsent = useUnsentRecords().find(it => it.id === id);
  const listed = uniqueItems(list.currentData?.pages).find(it => it.id === id);
  return {
    query,
    patient:
      unsent ??
      (isGone(query.error) ? undefined : (query.currentData ?? listed)),
    today: offline ? dayOf() : (query.currentData?.today ?? dayOf()),
  };
}
