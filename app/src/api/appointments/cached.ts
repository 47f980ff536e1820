import type {Appointment, AppointmentPage, Course} from '@physio/contract';
import type {baseApi} from '../baseApi';
import {uniqueItems} from '../uniqueItems';

type Queries = ReturnType<typeof baseApi.reducer>['queries'];

function visitsIn({
  endpointName,
  data,
}: NonNullable<Queries[string]>): Appointment[] {
  switch (endpointName) {
    case 'getAppointment':
      return [data as Appointment];
    case 'listAppointments':
      return data as Appointment[];
    case 'getCourse':
      return (data as Course).appointments;
    case 'listDiaryVisits':
    case 'listWaitingVisits':
      return uniqueItems((data as {pages: AppointmentPage[]}).pages);
    default:
      return [];
  }
}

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
    const copy = visitsIn(entry).find(visit => visit.id === id);
    if (copy) [newest, newestAt] = [copy, at];
  }
  return newest;
}
