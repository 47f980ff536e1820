import {sql} from 'kysely';
import type {Change} from '../platform/change';
import {isAnyOf} from '../platform/database/anyOf';
import {rooms} from '../platform/live';
import {deleteOfferHolds, idsOf, partiesOf} from './store';

export function emitWaitlistChanged(change: Change, userIds: string[]): void {
  for (const userId of userIds) {
    change.afterCommit(`waitlist:${userId}`, () =>
      change.ctx.live.to(rooms.user(userId)).emit('waitlist:changed'),
    );
  }
}

/** A visit is about to take these offered times, so their holds go and their entries end. */
export async function takeUpOffers(
  change: Change,
  patientId: string,
  starts: number[],
): Promise<void> {
  if (starts.length === 0) return;
  const holds = await change.trx
    .selectFrom('appointments')
    .selectAll()
    .where('patientId', '=', patientId)
    .where('holdReason', '=', 'offer')
    .where(
      'startsAt',
      'in',
      starts.map(start => new Date(start)),
    )
    .execute();
  await sql`
    delete from waitlist_entries
    where id in (select entry_id from waitlist_offers where ${isAnyOf('hold_id', idsOf(holds))})
  `.execute(change.trx);
  await deleteOfferHolds(change, holds);
  emitWaitlistChanged(change, holds.flatMap(partiesOf));
}
