import type {Page, VisitSurvey} from '@physio/contract';
import {sql} from 'kysely';
import {readOwnPatient} from '../access/patients';
import type {Caller, Context} from '../platform/context';
import {pageByTime, type PageRequest} from '../platform/paging';

export async function listPatientSurveys(
  {db}: Context,
  specialist: Caller,
  patientId: string,
  request: PageRequest,
): Promise<Page<VisitSurvey>> {
  await readOwnPatient(db, specialist, patientId);
  const query = db
    .selectFrom('appointments')
    .innerJoin('injurySurveys', 'appointmentId', 'appointments.id')
    .selectAll('injurySurveys')
    .select([
      'id',
      'startsAt',
      sql<number>`(
        select count(*) from survey_photos where appointment_id = appointments.id
      )`.as('photoCount'),
    ])
    .where('patientId', '=', patientId)
    .where('specialistId', '=', specialist.id)
    // A hold that was never paid is not a visit. A course may have been paid without its first.
    .where(
      sql<boolean>`(payment_method <> 'online' or payment_status in ('paid', 'refunded') or exists (
        select from appointments later
        where later.booking_id = appointments.id and later.booking_id <> later.id
          and later.payment_status in ('paid', 'refunded')))`,
    );
  return pageByTime(
    query,
    request,
    ['startsAt', 'id'],
    row => ({...row, start: row.startsAt.toISOString()}),
    'desc',
  );
}
