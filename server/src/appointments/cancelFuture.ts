import type {CancelReason} from '@physio/contract';
import type {Change} from '../platform/change';
import type {Caller} from '../platform/context';
import {cancel, visitsAhead} from './cancel';

/**
 * For a user who leaves. A visit that is under way runs to its end, unless it
 * is a call of a specialist's, whose rooms close.
 */
export async function cancelFutureVisits(
  change: Change,
  userId: string,
  reason: CancelReason,
  by: Caller,
): Promise<void> {
  const calls = await change.trx
    .selectFrom('appointments')
    .selectAll()
    .where(eb =>
      eb.and({specialistId: userId, mode: 'online', status: 'confirmed'}),
    )
    .where('startsAt', '<=', change.now)
    .where('endsAt', '>', change.now)
    .execute();
  const ahead = await visitsAhead(change, userId);
  await cancel(change, [...calls, ...ahead], {reason, by});
}
