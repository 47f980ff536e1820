import type {AppointmentEvent, Page} from '@physio/contract';
import {z} from 'zod';
import type {Caller, Context} from '../platform/context';
import {
  pageSize,
  readCursor,
  toPage,
  type PageRequest,
} from '../platform/paging';
import {readOwnVisit, SPECIALIST_ONLY} from './store';

export async function listHistory(
  {db}: Context,
  caller: Caller,
  id: string,
  page: PageRequest,
): Promise<Page<AppointmentEvent>> {
  await readOwnVisit(db, caller, id);
  const rows = await db
    .selectFrom('appointmentEvents')
    .selectAll()
    .where('appointmentId', '=', id)
    .where('id', '>', readCursor(page, z.int()) ?? 0)
    .$if(caller.role !== 'specialist', query =>
      query.where('kind', '<>', SPECIALIST_ONLY),
    )
    .orderBy('id')
    .limit(pageSize(page) + 1)
    .execute();
  return toPage(
    rows,
    page,
    row => row.id,
    row => ({
      kind: row.kind,
      at: row.at.toISOString(),
      by: row.actorRole,
      fromStart: row.fromStart?.toISOString() ?? null,
      toStart: row.toStart?.toISOString() ?? null,
    }),
  );
}
