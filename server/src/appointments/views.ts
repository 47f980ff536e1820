import {
  limits,
  MINUTE_MS,
  type Appointment,
  type AppointmentAction,
  type PatientKind,
  type Role,
  type SurveyInput,
} from '@physio/contract';
import {sql, type RawBuilder, type SelectQueryBuilder} from 'kysely';
import {mediaUrl} from '../media/files';
import {wasNeverPaid} from '../notifications/visitNotices';
import type {Caller, Context} from '../platform/context';
import {isAnyOf} from '../platform/database/anyOf';
import type {Db, Tables} from '../platform/database/schema';
import {found} from '../platform/errors';
import {zoneNamed} from '../scheduling/zones';
import {
  allowedActions,
  asOf,
  freeCancelUntil,
  nextChangeAt,
  refundsOnCancel,
  roomIdOf,
  roomOpensAt,
  type AppointmentRow,
} from './lifecycle';
import {IS_MADE_UP_FOR} from './notices';
import {isPartyOf} from './store';

interface Details {
  patient: {
    name: string;
    kind: PatientKind;
    birthYear: number | null;
    phone: string | null;
    erased: boolean;
  };
  account: {name: string; phone: string | null} | null;
  recordPhone: string | null;
  specialist: {
    name: string;
    phone: string | null;
    timeZone: string;
    deleted: boolean;
    bookable: boolean;
    shutOut: boolean;
  };
  survey: SurveyInput | null;
  photoIds: string[];
  refundPending: boolean;
  chargeState: Appointment['chargeState'];
  course: Appointment['course'];
  refill: Appointment['refill'];
  isMadeUpFor: boolean;
}

const OF_BOOKING = sql`appointment_id = appointments.booking_id`;

const DETAILS: Record<keyof Details, RawBuilder<unknown>> = {
  patient: sql`(
    select json_build_object('name', display_name, 'kind', kind, 'birthYear', birth_year,
      'phone', phone, 'erased', erased_at is not null)
    from patients where id = patient_id)`,
  account: sql`(
    select json_build_object('name', display_name, 'phone', phone) from users where id = account_id)`,
  recordPhone: sql`(
    select record_phone from caseloads
    where caseloads.specialist_id = appointments.specialist_id and caseloads.patient_id = appointments.patient_id)`,
  specialist: sql`(
    select json_build_object('name', display_name, 'phone', profile.phone,
      'timeZone', profile.time_zone, 'deleted', deleted_at is not null,
      'bookable', bookable, 'shutOut', shut_out)
    from users join specialist_profiles profile on user_id = id where id = specialist_id)`,
  survey: sql`(
    select json_build_object('bodyArea', body_area, 'onsetDate', onset_date,
      'pain', pain, 'description', description)
    from injury_surveys where ${OF_BOOKING})`,
  photoIds: sql`array(
    select media_id::text from survey_photos where ${OF_BOOKING} order by added_at, media_id)`,
  refundPending: sql`coalesce((
    select status = 'open' from ledger_entries
    where appointment_id = appointments.id and kind = 'refund' and status <> 'failed'), false)`,
  chargeState: sql`case
    when payment_status <> 'pending' then null
    when exists (select from ledger_entries
      where ${OF_BOOKING} and kind = 'charge' and status <> 'failed') then 'unsettled'
    when exists (select from appointment_events
      where appointment_id = appointments.id and kind = 'payment_declined') then 'declined' end`,
  course: sql`case when course_id is not null then (
    select json_build_object('id', appointments.course_id, 'size', count(*),
      'number', case when appointments.status <> 'cancelled'
        then count(*) filter (where other.starts_at <= appointments.starts_at) end)
    from appointments other
    where other.course_id = appointments.course_id and other.status <> 'cancelled') end`,
  isMadeUpFor: sql`(status = 'cancelled' and ${IS_MADE_UP_FOR})`,
  refill: sql`case when status = 'cancelled' then (
    select case when bool_or(hold_reason = 'offer') then 'offered' when count(*) > 0 then 'refilled' end
    from appointments other
    where other.specialist_id = appointments.specialist_id and other.status <> 'cancelled'
      and other.starts_at > appointments.starts_at - interval '${sql.lit(limits.maxDurationMin)} minutes'
      and other.starts_at < appointments.ends_at and other.ends_at > appointments.starts_at) end`,
};

const DETAIL_COLUMNS = Object.entries(DETAILS).map(([name, value]) =>
  value.as(name),
);

export type DetailedVisit = AppointmentRow & Details;

export function ownAppointments(
  db: Db,
  caller: Caller,
): SelectQueryBuilder<Tables, 'appointments', DetailedVisit> {
  return db
    .selectFrom('appointments')
    .selectAll()
    .select(DETAIL_COLUMNS)
    .where(isPartyOf(caller))
    .$castTo<DetailedVisit>();
}

/** The lifecycle's actions, less those that would lead nowhere. */
function usefulActions(
  visit: DetailedVisit,
  role: Role,
  now: Date,
): AppointmentAction[] {
  const {patient, specialist, survey} = visit;
  const canBookAgain = specialist.bookable && !patient.erased;
  const isUseful: Partial<Record<AppointmentAction, boolean>> = {
    review: !visit.reviewed && !specialist.deleted,
    join: !specialist.shutOut && !specialist.deleted,
    book_again: canBookAgain,
    book_next: canBookAgain && !wasNeverPaid(visit),
    fill_survey: survey === null,
    edit_photos: survey !== null,
  };
  return allowedActions(visit, role, now).filter(
    action => isUseful[action] ?? true,
  );
}

/** The reply's schema drops the columns that it does not name. */
export function presentAppointment(
  stored: DetailedVisit,
  {role}: Caller,
  now: Date,
): Appointment {
  const visit = asOf(stored, now);
  const {startsAt, endsAt, patient, account, specialist} = visit;
  const isSpecialist = role === 'specialist';
  const isClosed = isSpecialist && specialist.shutOut;
  // An unpaid hold links nobody, so it gives away no number.
  const showsPatientsPhone =
    !isClosed && !patient.erased && !wasNeverPaid(visit);
  const patientsPhone = showsPatientsPhone
    ? (patient.phone ?? account?.phone ?? visit.recordPhone)
    : null;
  const survey = isClosed ? null : visit.survey;
  const actions = usefulActions(visit, role, now);
  return {
    ...visit,
    patientName: patient.name,
    patientKind: patient.kind,
    patientBirthYear: isClosed ? null : patient.birthYear,
    patientErased: patient.erased,
    accountName: account?.name ?? null,
    specialistName: specialist.name,
    otherPhone: isSpecialist ? patientsPhone : specialist.phone,
    start: startsAt.toISOString(),
    end: endsAt.toISOString(),
    durationMin: (endsAt.getTime() - startsAt.getTime()) / MINUTE_MS,
    timeZone: specialist.timeZone,
    practiceOffsetMin: zoneNamed(specialist.timeZone).offsetMinAt(
      startsAt.getTime(),
    ),
    chargeState: visit.paymentStatus === 'pending' ? visit.chargeState : null,
    holdExpiresAt: visit.holdExpiresAt?.toISOString() ?? null,
    roomId: roomIdOf(visit),
    roomOpensAt: roomOpensAt(visit, now)?.toISOString() ?? null,
    refill: isSpecialist ? visit.refill : null,
    notes: isSpecialist ? visit.notes : null,
    survey: survey && {
      ...survey,
      id: visit.id,
      appointmentId: visit.id,
      photoUrls: visit.photoIds.map(mediaUrl),
    },
    actions,
    refundOnCancel:
      actions.includes('cancel') && refundsOnCancel(visit, role, now),
    freeCancelUntil: freeCancelUntil(visit).toISOString(),
    changesAt: nextChangeAt(visit, now)?.toISOString() ?? null,
    createdAt: visit.createdAt.toISOString(),
  };
}

export async function viewAppointments(
  db: Db,
  caller: Caller,
  ids: string[],
  now: Date,
): Promise<Appointment[]> {
  const rows = await ownAppointments(db, caller)
    .where(isAnyOf('id', ids))
    .orderBy('startsAt')
    .execute();
  return rows.map(row => presentAppointment(row, caller, now));
}

export async function viewAppointment(
  {db, clock}: Context,
  caller: Caller,
  id: string,
): Promise<Appointment> {
  const row = await ownAppointments(db, caller)
    .where('id', '=', id)
    .executeTakeFirst();
  return presentAppointment(found(row, 'appointment'), caller, clock.now());
}
