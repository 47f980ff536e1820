import {MINUTE_MS, type Appointment, type SurveyInput} from '@physio/contract';
import {sql, type RawBuilder, type SelectQueryBuilder} from 'kysely';
import {mediaUrl} from '../media/files';
import type {Caller, Context} from '../platform/context';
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
import {isPartyOf} from './store';

interface Details {
  patientName: string;
  specialistName: string;
  specialistDeleted: boolean;
  timeZone: string;
  survey: SurveyInput | null;
  photoIds: string[];
  refundPending: boolean;
  reviewed: boolean;
}

export function ownAppointments(
  db: Db,
  caller: Caller,
): SelectQueryBuilder<Tables, 'appointments', AppointmentRow & Details> {
  const ofThis = sql`appointment_id = appointments.id`;
  const details: Record<keyof Details, RawBuilder<unknown>> = {
    patientName: sql`(select display_name from users where id = patient_id)`,
    specialistName: sql`(select display_name from users where id = specialist_id)`,
    specialistDeleted: sql`(select deleted_at is not null from users where id = specialist_id)`,
    timeZone: sql`(select time_zone from specialist_profiles where user_id = specialist_id)`,
    survey: sql`(
      select json_build_object('bodyArea', body_area, 'onsetDate', onset_date,
        'pain', pain, 'description', description)
      from injury_surveys where ${ofThis})`,
    photoIds: sql`array(
      select media_id::text from survey_photos where ${ofThis} order by added_at, media_id)`,
    refundPending: sql`coalesce((
      select status = 'open' from ledger_entries
      where ${ofThis} and kind = 'refund' and status <> 'failed'), false)`,
    reviewed: sql`(select id from reviews where ${ofThis}) is not null`,
  };
  return db
    .selectFrom('appointments')
    .selectAll()
    .select(Object.entries(details).map(([name, value]) => value.as(name)))
    .where(isPartyOf(caller))
    .$castTo<AppointmentRow & Details>();
}

/** The reply's schema drops the columns that it does not name. */
export function presentAppointment(
  stored: AppointmentRow & Details,
  {role}: Caller,
  now: Date,
): Appointment {
  const visit = asOf(stored, now);
  const {startsAt, endsAt} = visit;
  const actions = allowedActions(visit, role, now).filter(
    action =>
      !(action === 'review' && (visit.reviewed || visit.specialistDeleted)) &&
      !(action === 'book_again' && visit.specialistDeleted),
  );
  return {
    ...visit,
    start: startsAt.toISOString(),
    end: endsAt.toISOString(),
    durationMin: (endsAt.getTime() - startsAt.getTime()) / MINUTE_MS,
    practiceOffsetMin: zoneNamed(visit.timeZone).offsetMinAt(
      startsAt.getTime(),
    ),
    holdExpiresAt: visit.holdExpiresAt?.toISOString() ?? null,
    roomId: roomIdOf(visit),
    roomOpensAt: roomOpensAt(visit, now)?.toISOString() ?? null,
    notes: role === 'specialist' ? visit.notes : null,
    survey: visit.survey && {
      ...visit.survey,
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
    .where(sql<boolean>`id = any(${ids}::uuid[])`)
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
