import type {CancelReason} from '@physio/contract';
import {sql} from 'kysely';
import {transact, type Change} from '../platform/change';
import type {Caller, Context} from '../platform/context';
import {diaryChanged, rememberEnd} from '../scheduling/diaryChanges';
import {
  asOf,
  cancellation,
  lapseReason,
  type AppointmentRow,
} from './lifecycle';
import {oweRefund} from './refunds';
import {amend, partiesOf} from './store';

interface Cancelling {
  reason: CancelReason;
  refund: boolean;
  by?: Caller;
  at?: Date;
}

export async function cancel(
  change: Change,
  visit: AppointmentRow,
  {reason, refund, by, at = change.now}: Cancelling,
): Promise<void> {
  await amend(
    change,
    visit,
    {...cancellation(visit, reason), cancelledAt: at, cancelledBy: by?.id},
    {kind: 'cancelled', by, at},
  );
  if (refund && visit.paymentStatus === 'paid') await oweRefund(change, visit);
  await rememberEnd(change, visit, 'visit');
  await diaryChanged(change, visit.specialistId);
}

export async function cancelAndRefund(
  change: Change,
  visits: AppointmentRow[],
  reason: CancelReason,
  by: Caller,
): Promise<void> {
  change.requireLocks(visits.flatMap(partiesOf));
  for (const visit of visits) {
    await cancel(change, visit, {reason, refund: true, by});
  }
}

const involves = (userIds: string[]): ReturnType<typeof sql<boolean>> =>
  sql<boolean>`(patient_id = any(${userIds}::uuid[]) or specialist_id = any(${userIds}::uuid[]))`;

/** A user's requested and confirmed visits that have not ended, by start. */
export async function visitsAhead(
  {trx, now}: Change,
  userId: string,
): Promise<AppointmentRow[]> {
  const visits = await trx
    .selectFrom('appointments')
    .selectAll()
    .where(involves([userId]))
    .where(sql<boolean>`status in ('requested', 'confirmed')`)
    .where('endsAt', '>', now)
    .orderBy('startsAt')
    .execute();
  return visits.filter(visit => asOf(visit, now).status !== 'cancelled');
}

/** Stores what time has already done, or the constraints would still see it. */
export async function cancelLapsed(
  change: Change,
  userIds: string[],
): Promise<void> {
  const lapsed = await change.trx
    .selectFrom('appointments')
    .selectAll()
    .where('lapsesAt', '<=', change.now)
    .where(involves(userIds))
    .execute();
  change.requireLocks(lapsed.flatMap(partiesOf));
  for (const visit of lapsed) {
    const reason = lapseReason(visit, change.now)!;
    await cancel(change, visit, {reason, refund: false, at: visit.lapsesAt!});
  }
}

/** The user locks make this happen once, however many processes find it. */
export async function sweepLapsed(ctx: Context): Promise<boolean> {
  const visit = await ctx.db
    .selectFrom('appointments')
    .select(['patientId', 'specialistId'])
    .where('lapsesAt', '<=', ctx.clock.now())
    .orderBy('lapsesAt')
    .limit(1)
    .executeTakeFirst();
  if (!visit) return false;
  await transact(ctx, partiesOf(visit), change =>
    cancelLapsed(change, [visit.specialistId]),
  );
  return true;
}
