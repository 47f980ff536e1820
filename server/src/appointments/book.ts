import {
  HOUR_MS,
  limits,
  MINUTE_MS,
  type BookingInput,
  type PaymentMethod,
} from '@physio/contract';
import AsyncLock from 'async-lock';
import {transactOnce, type Change} from '../platform/change';
import {later} from '../platform/clock';
import type {Caller, Context} from '../platform/context';
import {invalidInput} from '../platform/errors';
import {diaryChanged} from '../scheduling/diaryChanges';
import {currentDiary} from '../scheduling/diaryStore';
import {cancelLapsed} from './cancel';
import {requireRoomForRequest} from './claimTime';
import {readOffer, requireBookable} from './offer';
import {linkParties} from './pairs';
import {record} from './store';

/** The patient's zone is unknown, and the furthest is this far ahead of UTC. */
const FURTHEST_ZONE_MS = 14 * HOUR_MS;

function paymentMethodFor(ctx: Context, priceMinor: number): PaymentMethod {
  if (priceMinor === 0) return 'free';
  return ctx.gateway ? 'online' : 'at_visit';
}

async function reserve(
  change: Change,
  patient: Caller,
  input: BookingInput,
): Promise<string> {
  const {ctx, trx, now} = change;
  const {serviceId} = input;
  const {bodyArea, onsetDate, pain, description} = input.survey;
  const offer = await readOffer(trx, patient, input, now);
  requireBookable(offer, await currentDiary(trx, offer, now), input, now);

  const {specialistId, name, mode, durationMin, priceMinor, currency} = offer;
  const patientId = patient.id;
  const start = new Date(input.start);
  const paymentMethod = paymentMethodFor(ctx, priceMinor);
  const isHold = paymentMethod === 'online';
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
    .values({appointmentId: visit.id, bodyArea, onsetDate, pain, description})
    .execute();
  await record(change, visit, {kind: 'booked', by: patient});
  if (!isHold) await linkParties(change, visit);
  await diaryChanged(change, specialistId);
  return visit.id;
}

/**
 * A rush on one service waits here, where it holds no connection that others
 * need. This only saves work: the database's locks keep bookings apart.
 */
const turns = new AsyncLock({maxPending: Infinity});

/** Returns the appointment's id. */
export async function book(
  ctx: Context,
  patient: Caller,
  input: BookingInput,
): Promise<string> {
  const {db, clock} = ctx;
  if (new Date(input.survey.onsetDate) > later(clock.now(), FURTHEST_ZONE_MS)) {
    throw invalidInput({'survey.onsetDate': 'This date is in the future'});
  }
  return turns.acquire(input.serviceId, async () => {
    const now = clock.now();
    const offer = await readOffer(db, patient, input, now);
    const diary = await currentDiary(db, offer, now);
    // A refusal needs no lock. But a diary that is newer than the offer may
    // hold this very booking, made by its repeat in another process.
    if (!offer.isRepeat && diary.version === offer.diaryVersion) {
      requireBookable(offer, diary, input, now);
    }
    return transactOnce(ctx, patient, [offer.specialistId], change =>
      reserve(change, patient, input),
    );
  });
}
