import type {CancelReason} from '@physio/contract';
import type {Change} from '../platform/change';
import type {Caller} from '../platform/context';
import {cancel, visitsAhead} from './cancel';

/** For a user who leaves. A visit that is under way runs to its end. */
export async function cancelFutureVisits(
  change: Change,
  userId: string,
  reason: CancelReason,
  by: Caller,
): Promise<void> {
  await cancel(change, await visitsAhead(change, userId), {reason, by});
}
