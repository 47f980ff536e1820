import type {AppointmentEvent} from '@physio/contract';
import type {
  ExpressionBuilder,
  ExpressionWrapper,
  SqlBool,
  Updateable,
} from 'kysely';
import {spreadNews} from '../notifications/bookingNews';
import type {Change} from '../platform/change';
import type {Caller} from '../platform/context';
import type {Db, Tables} from '../platform/database/schema';
import {found} from '../platform/errors';
import {rooms} from '../platform/live';
import type {AppointmentRow} from './lifecycle';

export function isPartyOf(
  caller: Caller,
): (
  eb: ExpressionBuilder<Tables, 'appointments'>,
) => ExpressionWrapper<Tables, 'appointments', SqlBool> {
  const column = caller.role === 'patient' ? 'patientId' : 'specialistId';
  return eb => eb(`appointments.${column}`, '=', caller.id);
}

export function partiesOf(
  visit: Pick<AppointmentRow, 'patientId' | 'specialistId'>,
): string[] {
  return [visit.patientId, visit.specialistId];
}

export function readVisit(db: Db, id: string): Promise<AppointmentRow> {
  return db
    .selectFrom('appointments')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

export async function readOwnVisit(
  db: Db,
  caller: Caller,
  id: string,
): Promise<AppointmentRow> {
  const visit = await db
    .selectFrom('appointments')
    .selectAll()
    .where('id', '=', id)
    .where(isPartyOf(caller))
    .executeTakeFirst();
  return found(visit, 'appointment');
}

export interface Happening {
  kind: AppointmentEvent['kind'];
  /** Left out when the server acts by itself. */
  by?: Caller;
  at?: Date;
  fromStart?: Date;
  toStart?: Date;
}

/** The patient learns nothing of these, not even that they happened. */
export const SPECIALIST_ONLY: AppointmentEvent['kind'] = 'notes_edited';

/** Adds to the visit's history, and tells its parties after the commit. */
export async function record(
  change: Change,
  visit: AppointmentRow,
  {by, at = change.now, ...event}: Happening,
): Promise<void> {
  await change.trx
    .insertInto('appointmentEvents')
    .values({
      ...event,
      appointmentId: visit.id,
      at,
      actorId: by?.id ?? null,
      actorRole: by?.role ?? 'system',
    })
    .execute();
  await spreadNews(change, visit, {...event, by});
  const audience =
    event.kind === SPECIALIST_ONLY ? [visit.specialistId] : partiesOf(visit);
  for (const userId of audience) {
    change.afterCommit(`appointment:${visit.id}:${userId}`, () =>
      change.ctx.live
        .to(rooms.user(userId))
        .emit('appointment:changed', {appointmentId: visit.id}),
    );
  }
}

/** The only way that a stored appointment changes. */
export async function amend(
  change: Change,
  visit: AppointmentRow,
  values: Updateable<Tables['appointments']>,
  happening: Happening,
): Promise<AppointmentRow> {
  change.requireLocks(partiesOf(visit));
  const showsInCalendar = values.status ?? values.startsAt;
  const amended = await change.trx
    .updateTable('appointments')
    .set({...values, revision: visit.revision + (showsInCalendar ? 1 : 0)})
    .where('id', '=', visit.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await record(change, amended, happening);
  return amended;
}
