import {
  id,
  instant,
  limits,
  MINUTE_MS,
  type AppointmentPage,
  type AppointmentQuery,
} from '@physio/contract';
import {sql, type RawBuilder} from 'kysely';
import {z} from 'zod';
import {later} from '../platform/clock';
import type {Caller, Context} from '../platform/context';
import {
  pageByTime,
  pageSize,
  readCursor,
  toPage,
  type PageRequest,
} from '../platform/paging';
import {hasNotice} from './notices';
import {ownAppointments, presentAppointment} from './views';

function inView(
  view: NonNullable<AppointmentQuery['view']>,
  {role}: Caller,
  now: Date,
): RawBuilder<boolean> {
  const notLapsed = sql`(lapses_at is null or lapses_at > ${now})`;
  const isOpen = sql`status in ('requested', 'confirmed') and ${notLapsed}`;
  if (view === 'past') {
    return sql`status <> 'cancelled' and ${notLapsed} and starts_at <= ${now}`;
  }
  if (view === 'upcoming') {
    const earliest = later(now, -limits.maxDurationMin * MINUTE_MS);
    return sql`${isOpen} and starts_at > ${earliest} and ends_at > ${now}`;
  }
  if (view === 'owed') {
    return sql`payment_method = 'at_visit' and payment_status = 'none'
      and status in ('confirmed', 'completed') and starts_at <= ${now}`;
  }
  // The visits of one booking are answered or paid together, so its first stands for them.
  const leadsBooking = sql`(course_id is null or not exists (
    select from appointments earlier
    where earlier.course_id = appointments.course_id and earlier.booking_id = appointments.booking_id
      and earlier.lapses_at > ${now} and earlier.starts_at < appointments.starts_at))`;
  if (role === 'specialist') {
    return sql`${isOpen} and hold_expires_at is null
      and ((status = 'requested' and ${leadsBooking}) or starts_at <= ${now})`;
  }
  return sql`((hold_expires_at > ${now} and ${leadsBooking}) or ${hasNotice(now)})`;
}

const waitingKey = z.tuple([z.boolean(), instant.pipe(z.coerce.date()), id]);

/** Requests come before visits to mark, since they lapse. */
async function requestsFirst(
  query: ReturnType<typeof ownAppointments>,
  caller: Caller,
  page: PageRequest,
  now: Date,
): Promise<AppointmentPage> {
  const isToMark = sql<boolean>`(status <> 'requested')`;
  const after = readCursor(page, waitingKey);
  const rest = after
    ? query.where(
        sql<boolean>`(${isToMark}, starts_at, id) > (${sql.join(after)})`,
      )
    : query;
  const rows = await rest
    .orderBy(isToMark)
    .orderBy('startsAt')
    .orderBy('id')
    .limit(pageSize(page) + 1)
    .execute();
  const waiting = await query
    .clearSelect()
    .select([
      sql<number>`count(*) filter (where not ${isToMark})`.as('requests'),
      sql<number>`count(*) filter (where ${isToMark})`.as('toMark'),
    ])
    .executeTakeFirstOrThrow();
  return {
    ...toPage(
      rows,
      page,
      row => [row.status !== 'requested', row.startsAt, row.id],
      row => presentAppointment(row, caller, now),
    ),
    waiting,
  };
}

export async function listAppointments(
  {db, clock}: Context,
  caller: Caller,
  {view, from, to, patientId, ...page}: AppointmentQuery,
): Promise<AppointmentPage> {
  const now = clock.now();
  let query = ownAppointments(db, caller);
  if (from) query = query.where('startsAt', '>=', new Date(from));
  if (to) query = query.where('startsAt', '<', new Date(to));
  if (patientId) query = query.where('patientId', '=', patientId);
  if (view) query = query.where(inView(view, caller, now));
  if (view === 'needs_action' && caller.role === 'specialist')
    return requestsFirst(query, caller, page, now);
  const direction = view === 'past' ? 'desc' : 'asc';
  const visits = await pageByTime(
    query,
    page,
    ['startsAt', 'id'],
    row => presentAppointment(row, caller, now),
    direction,
  );
  if (view !== 'owed') return visits;
  const owed = await query
    .clearSelect()
    .select([
      'currency',
      sql<number>`sum(price_minor)::bigint`.as('priceMinor'),
    ])
    .where('priceUnclear', '=', false)
    .groupBy('currency')
    .orderBy('currency')
    .execute();
  return {...visits, owed};
}
