import {transactOnce, type Change} from '../platform/change';
import type {Caller, Context} from '../platform/context';
import {cancelLapsed} from './cancel';
import type {AppointmentRow} from './lifecycle';
import {partiesOf, readOwnVisit, readVisit} from './store';

/** Runs `work` on the caller's own visit, as it stands under its parties' locks. */
export async function withOwnVisit<Result>(
  ctx: Context,
  caller: Caller,
  id: string,
  work: (change: Change, visit: AppointmentRow) => Promise<Result>,
): Promise<Result> {
  const parties = partiesOf(await readOwnVisit(ctx.db, caller, id));
  return transactOnce(ctx, caller, parties, async change => {
    await cancelLapsed(change, parties);
    return work(change, await readVisit(change.trx, id));
  });
}
