import {sql, type RawBuilder} from 'kysely';
import type {Change} from '../platform/change';
import type {Caller} from '../platform/context';
import type {Db, Row} from '../platform/database/schema';
import {found} from '../platform/errors';
import {rooms} from '../platform/live';

export type PatientRow = Row<'patients'>;

/** A condition on `patients`: an account's own people, or a specialist's caseload. */
export function isPatientOf(userId: string): RawBuilder<boolean> {
  return sql`(patients.erased_at is null and (patients.account_id = ${userId} or exists (
    select from caseloads
    where caseloads.specialist_id = ${userId} and caseloads.patient_id = patients.id)))`;
}

export async function readOwnPatient(
  db: Db,
  caller: Caller,
  id: string,
): Promise<PatientRow> {
  const patient = await db
    .selectFrom('patients')
    .selectAll()
    .where('id', '=', id)
    .where(isPatientOf(caller.id))
    .executeTakeFirst();
  return found(patient, 'patient');
}

export function emitPatientsChanged(
  change: Change,
  ...userIds: string[]
): void {
  for (const userId of userIds) {
    change.afterCommit(`patients:${userId}`, () =>
      change.ctx.live.to(rooms.user(userId)).emit('patients:changed'),
    );
  }
}

/** The zone of the patient's own days, which is that of their account's device. */
export function timeZoneOf(
  patientId: RawBuilder<unknown> | string,
): RawBuilder<string> {
  return sql`coalesce((
    select time_zone from patients join users on users.id = account_id
    where patients.id = ${patientId}), 'UTC')`;
}
