import {visitsAhead} from '../appointments/cancel';
import {cancelAsParty} from '../appointments/change';
import {tellClaimants} from '../patients/invitations';
import {readKept} from '../patients/people';
import {transactOnce, type Change} from '../platform/change';
import type {Caller, Context} from '../platform/context';
import {isAnyOf} from '../platform/database/anyOf';
import {rooms} from '../platform/live';
import {endEntries} from '../waitlist/store';
import {PATIENT_ERASURE} from './patientTables';

/** Their coming visits must have been cancelled. */
export async function erasePatients(
  change: Change,
  ids: string[],
): Promise<void> {
  await endEntries(change, isAnyOf('patient_id', ids));
  await tellClaimants(change, ids);
  for (const erase of Object.values(PATIENT_ERASURE))
    await erase({ids, now: change.now}).execute(change.trx);
}

/** One dependant or practice record. A visit is refunded by its own deadline, as if it were cancelled alone. */
export function erasePerson(
  ctx: Context,
  keeper: Caller,
  id: string,
): Promise<void> {
  return transactOnce(ctx, keeper, [], async change => {
    await readKept(change.trx, keeper, id);
    const specialists = await change.trx
      .selectFrom('appointments')
      .select('specialistId')
      .distinct()
      .where('patientId', '=', id)
      .execute();
    const concerned = [keeper.id, ...specialists.map(row => row.specialistId)];
    change.requireLocks(concerned);
    const visits = await visitsAhead(change, keeper.id);
    await cancelAsParty(
      change,
      visits.filter(visit => visit.patientId === id),
      keeper,
    );
    await erasePatients(change, [id]);
    change.afterCommit('contact:deleted', () =>
      ctx.live.to(concerned.map(rooms.user)).emit('contact:deleted'),
    );
  });
}
