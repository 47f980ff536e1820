import type {CancelReason} from '@physio/contract';
import type {Change} from '../platform/change';
import type {Caller} from '../platform/context';
import {cancelAndRefund, visitsAhead} from './cancel';

/** For a user who leaves. A visit that is under way runs to its end. */
export async function cancelFutureVisits(
  change: Change,
  userId: string,
  reason: CancelReason,
  by: Caller,
): Promise<void> {
  const visits = await visitsAhead(change, userId);
  const future = visits.filter(visit => visit.startsAt > change.now);
  await cancelAndRefund(change, future, reason, by);
}
