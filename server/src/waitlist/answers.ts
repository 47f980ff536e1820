import {sql} from 'kysely';
import {cancelLapsed} from '../appointments/cancel';
import {move} from '../appointments/move';
import {
  closeOffer,
  openOffers,
  tellEntry,
  type OpenOffer,
} from '../appointments/openOffers';
import {extendOfferHold, partiesOf, readVisit} from '../appointments/store';
import {markSeen, notify} from '../notifications/notify';
import {transactOnce, type Change} from '../platform/change';
import type {Caller, Context} from '../platform/context';
import {found, Refusal} from '../platform/errors';
import {entriesWithVisits, isWaiting} from './store';

/** Runs `work` on the open offer of one of the caller's entries, under both parties' locks. */
function withOffer<Result>(
  ctx: Context,
  caller: Caller,
  {id, expectedStart}: {id: string; expectedStart?: string},
  work: (change: Change, offer: OpenOffer) => Promise<Result>,
): Promise<Result> {
  return transactOnce(ctx, caller, [], async change => {
    const entry = await entriesWithVisits(change.trx)
      .select(['entry.accountId', 'entry.specialistId'])
      .select(isWaiting(change.now).as('isWaiting'))
      .where('entry.id', '=', id)
      .where(
        caller.role === 'patient' ? 'entry.accountId' : 'entry.specialistId',
        '=',
        caller.id,
      )
      .executeTakeFirst();
    const parties = partiesOf(found(entry, 'waitlist entry'));
    change.requireLocks(parties);
    await cancelLapsed(change, parties);
    const [offer] = await openOffers(change.trx, sql`id = ${id}`);
    if (
      !entry?.isWaiting ||
      !offer?.holdId ||
      (expectedStart && expectedStart !== offer.startsAt.toISOString())
    )
      throw new Refusal(
        'hold_expired',
        'This offer has ended, and its time is no longer held',
      );
    return work(change, offer);
  });
}

/** Returns the id of the visit that moved, or null if the entry has none and the time is still to be booked. */
export function acceptOffer(
  ctx: Context,
  account: Caller,
  id: string,
  expectedStart?: string,
): Promise<string | null> {
  return withOffer(ctx, account, {id, expectedStart}, async (change, offer) => {
    const {appointmentId, startsAt, holdId} = offer;
    await markSeen(change, account.id, [id]);
    if (appointmentId) {
      await move(change, await readVisit(change.trx, appointmentId), account, {
        start: startsAt.getTime(),
      });
      return appointmentId;
    }
    await extendOfferHold(change, await readVisit(change.trx, holdId!));
    return null;
  });
}

export function declineOffer(
  ctx: Context,
  account: Caller,
  id: string,
  expectedStart?: string,
): Promise<void> {
  return withOffer(ctx, account, {id, expectedStart}, (change, offer) =>
    closeOffer(change, offer, {passesOn: true}),
  );
}

export function withdrawOffer(
  ctx: Context,
  specialist: Caller,
  id: string,
): Promise<void> {
  return withOffer(ctx, specialist, {id}, async (change, offer) => {
    await closeOffer(change, offer, {passesOn: false});
    await notify(change, tellEntry(offer, 'offer_withdrawn', offer.startsAt));
  });
}
