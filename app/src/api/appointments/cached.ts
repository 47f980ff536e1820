import type {Appointment} from '@physio/contract';
import type {baseApi} from '../baseApi';

type Queries = ReturnType<typeof baseApi.reducer>['queries'];

/** The most recently fetched copy of a visit, from its own entry or any list. */
export function newestCopy(
  queries: Queries,
  id: string,
): Appointment | undefined {
  let newest: Appointment | undefined;
  let newestAt = -1;
  for (const entry of Object.values(queries)) {
    const at = entry?.fulfilledTimeStamp ?? 0;
    if (!entry?.data || at < newestAt) continue;
    const visits =
      entry.endpointName === 'listAppointments'
        ? (entry.data as Appointment[])
        : entry.endpointName === 'getAppointment'
          ? [entry.data as Appointment]
          : [];
    const copy = visits.find(visit => visit.id === id);
    if (copy) [newest, newestAt] = [copy, at];
  }
  return newest;
}
