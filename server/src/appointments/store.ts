import {limits, MINUTE_MS, type AppointmentEvent} from '@physio/contract';
import {
  sql,
  type InsertObject,
  type RawBuilder,
  type UpdateObject,
} from 'kysely';
import {notifyParties, type VisitEvent} from '../notifications/visitNotices';
import type {Change} from '../platform/change';
import {later} from '../platform/clock';
import type {Caller} from '../platform/context';
import {isAnyOf} from '../platform/database/anyOf';
import type {Db, Tables} from '../platform/database/schema';
import {found} from '../platform/errors';
import {groupBy} from '../platform/groupBy';
import {rooms} from '../platform/live';
import {diaryChanged} from '../scheduling/diaryChanges';
import {byStart, spanOf} from '../scheduling/spans';
import type {AppointmentRow} from './lifecycle';
/** A condition on `appointments`. The hold of a waitlist offer is nobody's appointment. */
export function isPartyOf({id, role}: Caller): RawBuilder<boolean> {
  const column = role === 'patient' ? 'account_id' : 'specialist_id';
  return sql`(${sql.ref(`appointments.${column}`)} = ${id}
    and appointments.hold_reason is distinct from 'offer')`;
}

/** The users whose locks guard a visit. A practice record has no account. */
export function partiesOf({
  accountId,
  specialistId,
}: Pick<AppointmentRow, 'accountId' | 'specialistId'>): string[] {
  return accountId ? [accountId, specialistId] : [specialistId];
}

export const idsOf = (rows: {id: string}[]): string[] =>
  rows.map(row => row.id);

export function readVisits(db: Db, ids: string[]): Promise<AppointmentRow[]> {
  return db
    .selectFrom('appointments')
    .selectAll()
    .where(isAnyOf('id', ids))
    .orderBy('startsAt')
    .execute();
}

export async function readVisit(db: Db, id: string): Promise<AppointmentRow> {
  const [visit] = await readVisits(db, [id]);
  return found(visit, 'appointment');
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

/** The visits that were booked in one step with this one, and still wait as it does. */
export async function requestedWith(
  db: Db,
  visit: AppointmentRow,
): Promise<AppointmentRow[]> {
  if (!visit.courseId) return [visit];
  return db
    .selectFrom('appointments')
    .selectAll()
    .where('courseId', '=', visit.courseId)
    .where('bookingId', '=', visit.bookingId)
    .where('status', '=', 'requested')
    .orderBy('startsAt')
    .execute();
}

/** The patient learns nothing of these, not even that they happened. */
export const SPECIALIST_ONLY: AppointmentEvent['kind'] = 'notes_edited';

/** Has the apps of these users read the visits again, once the change commits. */
export function emitVisitsChanged(
  change: Change,
  visits: AppointmentRow[],
  audienceOf: (visit: AppointmentRow) => string[] = partiesOf,
): void {
  const readers = visits.flatMap(visit =>
    audienceOf(visit).map(userId => ({userId, visit})),
  );
  for (const [userId, own] of groupBy(readers, reader => reader.userId)) {
    const appointmentId = own.length === 1 ? own[0]!.visit.id : undefined;
    change.afterCommit(`appointment:${appointmentId}:${userId}`, () =>
      change.ctx.live
        .to(rooms.user(userId))
        .emit('appointment:changed', {appointmentId}),
    );
  }
}

/** Adds one event to the history of each visit, and tells their parties. */
export async function recordEvent(
  change: Change,
  visits: AppointmentRow[],
  event: VisitEvent,
): Promise<void> {
  const {kind, by, at = change.now, fromStart = null, toStart = null} = event;
  await sql`
    insert into appointment_events
      (appointment_id, kind, at, actor_id, actor_role, from_start, to_start)
    select unnest(${idsOf(visits)}::uuid[]), ${kind}, ${at}, ${by?.id ?? null},
      ${by?.role ?? 'system'}, ${fromStart}, ${toStart}
  `.execute(change.trx);
  await notifyParties(change, visits, event);
  emitVisitsChanged(
    change,
    visits,
    kind === SPECIALIST_ONLY ? visit => [visit.specialistId] : partiesOf,
  );
}

/** Reports to each diary that its visits have changed, and what they did with their time. */
async function reportToDiaries(
  change: Change,
  changed: AppointmentRow[],
  time: 'taken' | 'kept' | 'left',
): Promise<void> {
  for (const [specialistId, visits] of groupBy(
    changed,
    visit => visit.specialistId,
  )) {
    const left = time === 'left' ? visits : [];
    await diaryChanged(change, specialistId, {
      formerEnds: left.map(visit => ({...spanOf(visit), ofVisit: true})),
      // The waitlist passes the time of its own holds on by itself.
      freed: left.filter(visit => visit.holdReason !== 'offer').map(spanOf),
      keepsFreeTime: time === 'kept',
    });
  }
}

/** Only `reserve` calls it. The rows come back in the order given. */
export async function insertVisits(
  change: Change,
  rows: InsertObject<Tables, 'appointments'>[],
): Promise<AppointmentRow[]> {
  const visits = await change.trx
    .insertInto('appointments')
    .values(rows)
    .returningAll()
    .execute();
  await reportToDiaries(change, visits, 'taken');
  return visits;
}

/** An offer's hold was never a visit, so it leaves no record. */
export async function deleteOfferHolds(
  change: Change,
  holds: AppointmentRow[],
): Promise<void> {
  if (holds.length === 0) return;
  change.requireLocks(holds.flatMap(partiesOf));
  await change.trx
    .deleteFrom('appointments')
    .where(isAnyOf('id', idsOf(holds)))
    .execute();
  await reportToDiaries(change, holds, 'left');
}

/**
 * Leaves a patient who has accepted an offer the time to fill in the survey.
 * A hold that has had its extension, or has time enough, stays as it is.
 */
export async function extendOfferHold(
  change: Change,
  hold: AppointmentRow,
): Promise<void> {
  const holdExpiresAt = later(change.now, limits.paymentHoldMin * MINUTE_MS);
  if (hold.revision > 0 || hold.holdExpiresAt! >= holdExpiresAt) return;
  await change.trx
    .updateTable('appointments')
    .set({holdExpiresAt, revision: 1})
    .where('id', '=', hold.id)
    .execute();
  await reportToDiaries(change, [hold], 'kept');
}

/** The only way that stored appointments change. Returns them by start. */
export async function amend(
  change: Change,
  visits: AppointmentRow[],
  values: UpdateObject<Tables, 'appointments'>,
  event: VisitEvent,
): Promise<AppointmentRow[]> {
  if (visits.length === 0) return [];
  change.requireLocks(visits.flatMap(partiesOf));
  const showsInCalendar = values.status ?? values.startsAt ?? values.address;
  const rows = await change.trx
    .updateTable('appointments')
    .set({...values, revision: showsInCalendar ? sql`revision + 1` : undefined})
    .where(isAnyOf('id', idsOf(visits)))
    .returningAll()
    .execute();
  const amended = rows.sort((a, b) => byStart(spanOf(a), spanOf(b)));
  await recordEvent(change, amended, event);

  const leavesItsTime =
    values.status === 'cancelled' || values.startsAt !== undefined;
  // A request that is confirmed no longer lapses, which slots must know too.
  const affectingSlots = visits.filter(
    visit => leavesItsTime || (values.status !== undefined && visit.lapsesAt),
  );
  await reportToDiaries(
    change,
    affectingSlots,
    leavesItsTime ? 'left' : 'kept',
  );
  return amended;
}
