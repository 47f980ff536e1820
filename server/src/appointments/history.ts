import type {AppointmentEvent, Page} from '@physio/contract';
import type {Caller, Context} from '../platform/context';
import {pageBySerial, type PageRequest} from '../platform/paging';
import {readOwnVisit, SPECIALIST_ONLY} from './store';

export async function listHistory(
  {db}: Context,
  caller: Caller,
  id: string,
  page: PageRequest,
): Promise<Page<AppointmentEvent>> {
  await readOwnVisit(db, caller, id);
  const query = db
    .selectFrom('appointmentEvents')
    .selectAll()
    .where('appointmentId', '=', id)
    .$if(caller.role !== 'specialist', events =>
      events.where('kind', '<>', SPECIALIST_ONLY),
    );
  return pageBySerial(query, page, 'id', row => ({
    kind: row.kind,
    at: row.at.toISOString(),
    by: row.actorRole,
    fromStart: row.fromStart?.toISOString() ?? null,
    toStart: row.toStart?.toISOString() ?? null,
  }));
}
