import {ERASED_NAME} from '@physio/contract';
import {sql, type RawBuilder} from 'kysely';
import {isAnyOf} from '../platform/database/anyOf';
import type {Tables} from '../platform/database/schema';

interface Erased {
  ids: string[];
  now: Date;
}

const ofTheirVisits =
  (table: keyof Tables) =>
  ({ids}: Erased): RawBuilder<unknown> =>
    sql`
    delete from ${sql.table(table)}
    where appointment_id in (select id from appointments where ${isAnyOf('patient_id', ids)})`;

/** What erasing patients does to each table that holds something of theirs, in this order. */
export const PATIENT_ERASURE = {
  // Other people lose the entries that would name the patient, or lead to their plans.
  // News of a cancellation loses only the name, since the erasure may be what cancelled.
  notifications: ({ids}) => sql`
    with unnamed as (
      update notifications set patient_id = null
      where ${isAnyOf('patient_id', ids)} and event = 'cancelled'
    )
    delete from notifications
    where (${isAnyOf('patient_id', ids)} and event <> 'cancelled') or (
      user_id in (select specialist_id from workout_plans where ${isAnyOf('patient_id', ids)})
      and ref_id in (select id from workout_plans where ${isAnyOf('patient_id', ids)}))`,
  workoutPlans: ({ids}) =>
    sql`delete from workout_plans where ${isAnyOf('patient_id', ids)}`,
  media: ({ids, now}) => sql`
    update media set discard_at = ${now} where id in (
      select media_id from survey_photos join appointments on appointments.id = appointment_id
      where ${isAnyOf('patient_id', ids)})`,
  surveyPhotos: ofTheirVisits('surveyPhotos'),
  injurySurveys: ofTheirVisits('injurySurveys'),
  // Notes are their author's own record, and only a practice record is erased by that author.
  appointments: ({ids}) => sql`
    update appointments
    set network_key = null, notice_until = null, notes = case when account_id is not null then notes end
    where ${isAnyOf('patient_id', ids)}`,
  invitations: ({ids}) => sql`
    delete from invitations where ${isAnyOf('record_id', ids)} or ${isAnyOf('claimant_id', ids)}`,
  caseloads: ({ids}) =>
    sql`delete from caseloads where ${isAnyOf('patient_id', ids)}`,
  // The rows stay, because the visits' times and payments do.
  patients: ({ids, now}) => sql`
    update patients set erased_at = ${now}, display_name = ${ERASED_NAME}, birth_year = null, phone = null
    where ${isAnyOf('id', ids)}`,
} satisfies Partial<
  Record<keyof Tables, (erased: Erased) => RawBuilder<unknown>>
>;
