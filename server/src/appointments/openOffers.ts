import {waitlistLimits, type NotificationEvent} from '@physio/contract';
import type {RawBuilder} from 'kysely';
import {markSeen, notify, type Notice} from '../notifications/notify';
import type {Change} from '../platform/change';
import {isAnyOf} from '../platform/database/anyOf';
import type {Db, Row} from '../platform/database/schema';
import {emitWaitlistChanged} from './offerHolds';
import {deleteOfferHolds, readVisits} from './store';

export type EntryRow = Row<'waitlistEntries'>;

export interface OpenOffer extends EntryRow {
  startsAt: Date;
  endsAt: Date;
  turn: number;
  /** Null once the hold has lapsed. */
  holdId: string | null;
}

export function openOffers(
  db: Db,
  of: RawBuilder<boolean>,
): Promise<OpenOffer[]> {
  return db
    .selectFrom('waitlistEntries')
    .innerJoin('waitlistOffers', 'entryId', 'id')
    .selectAll('waitlistEntries')
    .select(['startsAt', 'endsAt', 'turn', 'holdId'])
    .where(of)
    .where('turn', 'is not', null)
    .$narrowType<{turn: number}>()
    .execute();
}

/** Has due work look at a specialist's waitlist at once. */
export async function wakeWaitlist(
  {trx, now}: Change,
  specialistId: string,
): Promise<void> {
  await trx
    .insertInto('waitlists')
    .values({specialistId, dueAt: now})
    .onConflict(conflict =>
      conflict.column('specialistId').doUpdateSet({dueAt: now}),
    )
    .execute();
}

/** Releases an offer's time. Unless the specialist wants it, or three have had it, the next patient is asked. */
export async function closeOffer(
  change: Change,
  offer: OpenOffer,
  {passesOn}: {passesOn: boolean},
): Promise<void> {
  const {trx} = change;
  const {id, specialistId, accountId, startsAt, endsAt, turn, holdId} = offer;
  if (holdId) await deleteOfferHolds(change, await readVisits(trx, [holdId]));
  await trx
    .updateTable('waitlistOffers')
    .set({turn: null})
    .where('entryId', '=', id)
    .execute();
  await wakeWaitlist(change, specialistId);
  if (passesOn && turn < waitlistLimits.offers)
    await trx
      .insertInto('freedTimes')
      .values({specialistId, startsAt, endsAt, offersMade: turn})
      .execute();
  await markSeen(change, accountId, [id]);
  emitWaitlistChanged(change, [accountId, specialistId]);
}

export function tellEntry(
  entry: EntryRow,
  event: NotificationEvent<'waitlist'>,
  startsAt?: Date,
): Notice {
  const {id, accountId, specialistId, patientId} = entry;
  return {
    kind: 'waitlist',
    event,
    refId: id,
    userId: accountId,
    fromId: specialistId,
    patientId: patientId === accountId ? undefined : patientId,
    startsAt,
    byMail: true,
  };
}

/** Passes on offers whose patient is about to have another visit then. Their entries go on waiting. */
export async function passOnOffers(
  change: Change,
  holdIds: string[],
): Promise<void> {
  if (holdIds.length === 0) return;
  const offers = await openOffers(change.trx, isAnyOf('hold_id', holdIds));
  for (const offer of offers) {
    await closeOffer(change, offer, {passesOn: true});
    await notify(change, tellEntry(offer, 'offer_withdrawn', offer.startsAt));
  }
}
