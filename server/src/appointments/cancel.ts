import type {CancelReason} from '@physio/contract';
import {sql, type RawBuilder} from 'kysely';
import {transact, type Change} from '../platform/change';
import type {Caller, Context} from '../platform/context';
import {isAnyOf} from '../platform/database/anyOf';
import {groupBy} from '../platform/groupBy';
import {isPaidOnline, lapseReason, type AppointmentRow} from './lifecycle';
import {oweRefunds} from './refunds';
import {amend, deleteOfferHolds, partiesOf} from './store';

interface Cancelling {
  reason: CancelReason;
  /** Which of the visits that were paid online get their money back. All of them unless given. */
  refund?: (visit: AppointmentRow) => boolean;
  by?: Caller;
  at?: Date;
}

/** The patient did not cause these, so Home shows each until a day after its time. */
const NOTICED: readonly CancelReason[] = [
  'by_specialist',
  'declined',
  'unanswered',
  'specialist_removed',
  'account_deleted',
];

function noticeUntil(
  {reason, by}: Cancelling,
  visits: AppointmentRow[],
  now: Date,
): RawBuilder<Date | null> | null {
  if (!NOTICED.includes(reason) || by?.role === 'patient') return null;
  // A course that falls through whole is one piece of news.
  const groups = groupBy(visits, visit =>
    reason === 'by_specialist' ? visit.id : visit.bookingId,
  );
  const noticedIds = [...groups.values()].map(([first]) => first!.id);
  return sql`case when ${isAnyOf('id', noticedIds)}
    then greatest(starts_at, ${now}) + interval '1 day' end`;
}

/** Takes visits in order of start. */
export async function cancel(
  change: Change,
  visits: AppointmentRow[],
  cancelling: Cancelling,
): Promise<void> {
  const {reason, refund = () => true, by, at = change.now} = cancelling;
  await amend(
    change,
    visits,
    {
      status: 'cancelled',
      cancelReason: reason,
      cancelledAt: at,
      cancelledBy: by?.id,
      holdExpiresAt: null,
      paymentStatus: sql`case payment_status when 'pending' then 'none' else payment_status end`,
      noticeUntil: noticeUntil(cancelling, visits, change.now),
      networkKey: null,
    },
    {kind: 'cancelled', by, at},
  );
  await oweRefunds(change, visits.filter(isPaidOnline).filter(refund));
}

const involves = (userIds: string[]): RawBuilder<boolean> =>
  sql`(${isAnyOf('account_id', userIds)} or ${isAnyOf('specialist_id', userIds)})`;

/** A user's requested and confirmed visits that have not started, by start. */
export async function visitsAhead(
  {trx, now}: Change,
  userId: string,
): Promise<AppointmentRow[]> {
  const visits = await trx
    .selectFrom('appointments')
    .selectAll()
    .where(involves([userId]))
    .where(sql<boolean>`status in ('requested', 'confirmed')`)
    .where('holdReason', 'is distinct from', 'offer')
    .where('startsAt', '>', now)
    .orderBy('startsAt')
    .execute();
  return visits.filter(visit => !lapseReason(visit, now));
}

/** Stores the lapse of these users' holds and requests, which the constraints would still count. */
export async function cancelLapsed(
  change: Change,
  userIds: string[],
): Promise<void> {
  const lapsed = await change.trx
    .selectFrom('appointments')
    .selectAll()
    .where('lapsesAt', '<=', change.now)
    .where(involves(userIds))
    .orderBy('startsAt')
    .execute();
  change.requireLocks(lapsed.flatMap(partiesOf));
  const together = groupBy(
    lapsed,
    visit => `${visit.bookingId} ${visit.lapsesAt!.getTime()}`,
  );
  for (const visits of together.values()) {
    const first = visits[0]!;
    if (first.holdReason === 'offer') await deleteOfferHolds(change, visits);
    else {
      const reason = lapseReason(first, change.now)!;
      await cancel(change, visits, {reason, at: first.lapsesAt!});
    }
  }
}

/** The user locks make this happen once, however many processes find it. */
export async function sweepLapsed(ctx: Context): Promise<boolean> {
  const visit = await ctx.db
    .selectFrom('appointments')
    .select(['accountId', 'specialistId'])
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
