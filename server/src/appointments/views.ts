import {
  limits,
  MINUTE_MS,
  type Appointment,
  type AppointmentEvent,
  type AppointmentQuery,
  type Page,
  type Survey,
} from '@physio/contract';
import {sql, type RawBuilder, type SelectQueryBuilder} from 'kysely';
import {z} from 'zod';
import {mediaUrl} from '../media/files';
import {later} from '../platform/clock';
import type {Caller, Context} from '../platform/context';
import type {Db, Tables} from '../platform/database/schema';
import {found} from '../platform/errors';
import {
  pageByTime,
  pageSize,
  readCursor,
  toPage,
  type PageRequest,
} from '../platform/paging';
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
import {isPartyOf, readOwnVisit, SPECIALIST_ONLY} from './store';

interface Details {
  patientName: string;
  specialistName: string;
  specialistDeleted: boolean;
  timeZone: string;
  survey: Omit<Survey, 'photoUrls'> | null;
  photoIds: string[];
  refundPending: boolean;
  reviewed: boolean;
}

function ownAppointments(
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
function present(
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
  return rows.map(row => present(row, caller, now));
}

export async function viewAppointment(
  {db, clock}: Context,
  caller: Caller,
  id: string,
): Promise<Appointment> {
  const row = await ownAppointments(db, caller)
    .where('id', '=', id)
    .executeTakeFirst();
  return present(found(row, 'appointment'), caller, clock.now());
}

function inView(
  view: NonNullable<AppointmentQuery['view']>,
  {role}: Caller,
  now: Date,
): RawBuilder<boolean> {
  const stands = sql`(lapses_at is null or lapses_at > ${now})`;
  const isOpen = sql`status in ('requested', 'confirmed') and ${stands}`;
  if (view === 'past') {
    return sql`status <> 'cancelled' and ${stands} and starts_at <= ${now}`;
  }
  if (view === 'upcoming') {
    const earliest = later(now, -limits.maxDurationMin * MINUTE_MS);
    return sql`${isOpen} and starts_at > ${earliest} and ends_at > ${now}`;
  }
  if (role === 'specialist') {
    return sql`${isOpen} and hold_expires_at is null
      and (status = 'requested' or starts_at <= ${now})`;
  }
  return sql`starts_at > ${now} and (hold_expires_at > ${now} or (
    cancel_reason in ('by_specialist', 'declined', 'specialist_removed', 'account_deleted')
    and not exists (
      select from appointments replacement
      where replacement.patient_id = appointments.patient_id
        and replacement.specialist_id = appointments.specialist_id
        and replacement.status <> 'cancelled'
        and replacement.created_at >= appointments.cancelled_at)))`;
}

export async function listAppointments(
  {db, clock}: Context,
  caller: Caller,
  {view, from, to, ...page}: AppointmentQuery,
): Promise<Page<Appointment>> {
  const now = clock.now();
  let query = ownAppointments(db, caller);
  if (from) query = query.where('startsAt', '>=', new Date(from));
  if (to) query = query.where('startsAt', '<', new Date(to));
  if (view) query = query.where(inView(view, caller, now));
  const direction = view === 'past' ? 'desc' : 'asc';
  return toPage(
    await pageByTime(query, page, ['startsAt', 'id'], direction).execute(),
    page,
    row => [row.startsAt, row.id],
    row => present(row, caller, now),
  );
}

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
