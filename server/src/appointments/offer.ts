import type {BookingInput} from '@physio/contract';
import type {Caller} from '../platform/context';
import {precompiled} from '../platform/database/precompiled';
import type {Db} from '../platform/database/schema';
import {found, Refusal} from '../platform/errors';
import {patientRange} from '../scheduling/diaryStore';
import type {Diary} from '../scheduling/slots';
import {claimFacts, requireFree, type ClaimQuery} from './claimTime';

const queryOffer = precompiled(
  (db, given: Pick<BookingInput, 'serviceId' | 'clientId'> & ClaimQuery) =>
    db
      .selectFrom('services')
      .innerJoin('specialistProfiles', 'userId', 'specialistId')
      .select(['specialistId', 'diaryVersion', 'bookable', 'archived'])
      .select(['name', 'mode', 'address', 'durationMin'])
      .select(['priceMinor', 'currency'])
      .select(claimFacts(given))
      .select(({exists, selectFrom}) =>
        exists(
          selectFrom('writeReceipts')
            .select('clientId')
            .where('writeReceipts.userId', '=', given.patientId)
            .where('clientId', '=', given.clientId),
        ).as('isRepeat'),
      )
      .where('id', '=', given.serviceId),
);

type Offer = Awaited<ReturnType<typeof queryOffer>>[number];

/** With its diary, all that decides a booking, as of one instant. */
export async function readOffer(
  db: Db,
  patient: Caller,
  {serviceId, clientId, start}: BookingInput,
  now: Date,
): Promise<Offer> {
  const [offer] = await queryOffer(db, {
    serviceId,
    clientId,
    patientId: patient.id,
    start: new Date(start),
    ...patientRange(now),
  });
  return found(offer, 'service');
}

export function requireBookable(
  offer: Offer,
  diary: Diary,
  input: BookingInput,
  now: Date,
): void {
  const {priceMinor, currency, durationMin} = offer;
  if (offer.archived || !offer.bookable) {
    throw new Refusal('not_bookable', 'This service cannot be booked now');
  }
  if (
    (input.expectedPriceMinor ?? priceMinor) !== priceMinor ||
    (input.expectedCurrency ?? currency) !== currency
  ) {
    throw new Refusal('price_changed', 'The price has changed', {
      price: {priceMinor, currency},
    });
  }
  requireFree(diary, offer, {start: new Date(input.start), durationMin}, now);
}
