import {
  HOUR_MS,
  limits,
  MINUTE_MS,
  type BookingInput,
  type PaymentMethod,
} from '@physio/contract';
import {transactOnce} from '../platform/change';
import {later} from '../platform/clock';
import type {Caller, Context} from '../platform/context';
import {found, invalidInput, Refusal} from '../platform/errors';
import {diaryChanged} from '../scheduling/diaryChanges';
import {cancelLapsed} from './cancel';
import {claimTime, requireRoomForRequest} from './claimTime';
import {linkParties} from './pairs';
import {record} from './store';

/** The patient's zone is unknown, and the furthest is this far ahead of UTC. */
const FURTHEST_ZONE_MS = 14 * HOUR_MS;

function paymentMethodFor(ctx: Context, priceMinor: number): PaymentMethod {
  if (priceMinor === 0) return 'free';
  return ctx.gateway ? 'online' : 'at_visit';
}

/** Returns the appointment's id. */
export async function book(
  ctx: Context,
  patient: Caller,
  input: BookingInput,
): Promise<string> {
  const {serviceId, survey} = input;
  if (new Date(survey.onsetDate) > later(ctx.clock.now(), FURTHEST_ZONE_MS)) {
    throw invalidInput({'survey.onsetDate': 'This date is in the future'});
  }
  const {specialistId} = found(
    await ctx.db
      .selectFrom('services')
      .select('specialistId')
      .where('id', '=', serviceId)
      .executeTakeFirst(),
    'service',
  );

  return transactOnce(ctx, patient, [specialistId], async change => {
    const {trx, now} = change;
    const {name, mode, durationMin, priceMinor, currency, ...offer} = await trx
      .selectFrom('services')
      .innerJoin('specialistProfiles', 'userId', 'specialistId')
      .select(['name', 'mode', 'durationMin', 'priceMinor', 'currency'])
      .select(['archived', 'bookable', 'address'])
      .where('id', '=', serviceId)
      .executeTakeFirstOrThrow();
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

    const patientId = patient.id;
    const start = new Date(input.start);
    const paymentMethod = paymentMethodFor(ctx, priceMinor);
    const isHold = paymentMethod === 'online';
    await claimTime(change, {specialistId, patientId, start, durationMin});
    await cancelLapsed(change, [patientId, specialistId]);
    await requireRoomForRequest(change, patientId, isHold);

    const visit = await trx
      .insertInto('appointments')
      .values({
        patientId,
        specialistId,
        serviceId,
        serviceName: name,
        mode,
        address: mode === 'in_person' ? offer.address : null,
        priceMinor,
        currency,
        startsAt: start,
        endsAt: later(start, durationMin * MINUTE_MS),
        status: 'requested',
        paymentMethod,
        paymentStatus: isHold ? 'pending' : 'none',
        holdExpiresAt: isHold
          ? later(now, limits.paymentHoldMin * MINUTE_MS)
          : null,
        createdAt: now,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await trx
      .insertInto('injurySurveys')
      .values({appointmentId: visit.id, ...survey})
      .execute();
    await record(change, visit, {kind: 'booked', by: patient});
    if (!isHold) await linkParties(change, visit);
    await diaryChanged(change, specialistId);
    return visit.id;
  });
}
