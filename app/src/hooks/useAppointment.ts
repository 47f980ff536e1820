import type {Appointment} from '@physio/contract';
import {skipToken} from '@reduxjs/toolkit/query';
import {newestCopy} from '@/api/appointments/cached';
import {appointmentsApi} from '@/api/appointments/queries';
import {isGone, type QueryResult} from './queryResult';
import {useAppSelector} from './useAppSelector';
import {useCurrentVisit} from './useCurrentVisit';
import {useRefetchAtChange} from './useRefetchAtChange';

/** One visit, kept current. A visit seen in any list opens at once, offline too. */
export function useAppointment(
  id: string | undefined,
): QueryResult<Appointment> & {data?: Appointment} {
  const {error, isFetching, refetch} = appointmentsApi.useGetAppointmentQuery(
    id ?? skipToken,
  );
  const cached = useAppSelector(state =>
    id && !isGone(error) ? newestCopy(state.api.queries, id) : undefined,
  );
  useRefetchAtChange([cached]);
  const data = useCurrentVisit(cached);
  return {data, currentData: data, error, isFetching, refetch};
}
