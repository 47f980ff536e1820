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
import {ownAppointments, presentAppointment} from './views';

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
  {view, from, to, ...page}: AppointmentQuery,
): Promise<AppointmentPage> {
  const now = clock.now();
  let query = ownAppointments(db, caller);
  if (from) query = query.where('startsAt', '>=', new Date(from));
  if (to) query = query.where('startsAt', '<', new Date(to));
  if (view) query = query.where(inView(view, caller, now));
  if (view === 'needs_action' && caller.role === 'specialist')
    return requestsFirst(query, caller, page, now);
  const direction = view === 'past' ? 'desc' : 'asc';
  return pageByTime(
    query,
    page,
    ['startsAt', 'id'],
    row => presentAppointment(row, caller, now),
    direction,
  );
}
