import {randomUUID} from 'node:crypto';
import {
  limits,
  MINUTE_MS,
  type ExpectedTerms,
  type SurveyInput,
} from '@physio/contract';
import type {Change} from '../platform/change';
import {later} from '../platform/clock';
import type {Caller} from '../platform/context';
import {Refusal} from '../platform/errors';
import {spanFrom, type SlotService} from '../scheduling/slots';
import {
  offeredAmong,
  offersInTheWay,
  readBookingFacts,
  type BookingFacts,
} from './bookingFacts';
import {cancelLapsed} from './cancel';
import type {Claim} from './claims';
import type {AppointmentRow} from './lifecycle';
import {replacedBy} from './notices';
import {takeUpOffers} from './offerHolds';
import {passOnOffers} from './openOffers';
import {linkParties} from './pairs';
import {networkKeyOf, readAccountRecord, requireWithinQuotas} from './quotas';
import {requireFree} from './requireFree';
import {insertVisits, partiesOf, recordEvent} from './store';
import {storeSurvey} from './surveys';

/** One or more starts of a service for a patient, all or nothing. */
export interface Reservation extends ExpectedTerms {
  /** The patient's account, or the specialist in their own diary. */
  actor: Caller;
  patientId: string;
  serviceId: string;
  /** In order. */
  starts: number[];
  survey?: SurveyInput;
  /** A specialist's choices. */
  durationMin?: number;
  outsideHours?: boolean;
  /** The course that the visits join, with the starts that it has already. */
  course?: {id: string; starts: number[]};
  replacesId?: string;
  /** Where a patient's request came from. */
  networkAddress?: string;
  /** Makes the hold of a waitlist offer, in place of a visit. */
  offer?: {until: Date; service: SlotService};
}

function requireExpectedTerms(
  facts: BookingFacts,
  expected: ExpectedTerms,
): void {
  const {priceMinor, currency, mode, durationMin} = facts;
  const terms = {priceMinor, currency, mode, durationMin};
  if (
    (expected.expectedPriceMinor ?? priceMinor) !== priceMinor ||
    (expected.expectedCurrency ?? currency) !== currency
  ) {
    throw new Refusal('price_changed', 'The price has changed', {
      price: {priceMinor, currency},
      terms,
    });
  }
  if (
    (expected.expectedMode ?? mode) !== mode ||
    (expected.expectedDurationMin ?? durationMin) !== durationMin
  ) {
    throw new Refusal(
      'terms_changed',
      'The length or the kind of this visit has changed',
      {terms},
    );
  }
}

const notBookable = (): Refusal =>
  new Refusal('not_bookable', 'This service cannot be booked now');

export function claimOf(facts: BookingFacts, reservation: Reservation): Claim {
  const {actor, starts, durationMin = facts.durationMin} = reservation;
  return {
    by: actor.role,
    service: reservation.offer?.service ?? {mode: facts.mode, durationMin},
    starts,
    outsideHours: reservation.outsideHours,
    leaving: offeredAmong(facts, starts),
    courseStarts: reservation.course?.starts,
  };
}

export function requireBookable(
  {bookable, archived}: Pick<BookingFacts, 'bookable' | 'archived'>,
  actor: Caller,
): void {
  if (!bookable && actor.role === 'specialist') {
    throw new Refusal(
      'not_bookable',
      'You can enter visits once your profile is verified and your subscription is active',
    );
  }
  if (!bookable || archived) throw notBookable();
}

/** Everything that can refuse a reservation with no lock held. */
export function requireReservable(
  facts: BookingFacts,
  reservation: Reservation,
  now: Date,
): void {
  // An offer may move a visit whose service has since been archived, as a move may.
  if (!reservation.offer) requireBookable(facts, reservation.actor);
  requireExpectedTerms(facts, reservation);
  requireFree(facts, claimOf(facts, reservation), now);
}

type Terms = Pick<
  AppointmentRow,
  'status' | 'paymentMethod' | 'paymentStatus' | 'holdExpiresAt' | 'networkKey'
>;

/** The state in which the visits begin, which hangs on who books them. */
async function termsFor(
  change: Change,
  facts: BookingFacts,
  reservation: Reservation,
): Promise<Terms> {
  const {ctx, now} = change;
  const {actor, offer, networkAddress, starts} = reservation;
  const unpaid = {
    paymentMethod: facts.priceMinor === 0 ? 'free' : 'at_visit',
    paymentStatus: 'none',
    holdExpiresAt: null,
    networkKey: null,
  } as const;
  if (offer)
    return {...unpaid, status: 'requested', holdExpiresAt: offer.until};
  if (actor.role === 'specialist') return {...unpaid, status: 'confirmed'};

  const {specialistId, autoAccept} = facts;
  const key =
    ctx.config.rateLimit && networkAddress
      ? networkKeyOf(specialistId, networkAddress)
      : null;
  const account = await readAccountRecord(change, actor.id, specialistId, key);
  if (account.isBlocked) throw notBookable();
  const isHold = facts.priceMinor > 0 && ctx.gateway !== null;
  const isAccepted =
    autoAccept === 'everyone' ||
    (autoAccept === 'returning' && account.isReturning);
  const isRequest = isHold || !isAccepted;
  requireWithinQuotas(account, {isHold, isRequest, visitCount: starts.length});

  const networkKey = account.isTrusted ? null : key;
  if (!isHold)
    return {
      ...unpaid,
      networkKey,
      status: isRequest ? 'requested' : 'confirmed',
    };
  return {
    status: 'requested',
    paymentMethod: 'online',
    paymentStatus: 'pending',
    holdExpiresAt: later(now, limits.paymentHoldMin * MINUTE_MS),
    networkKey,
  };
}

/**
 * The one way to take time in a diary: a single visit, a course, a specialist's
 * booking or a waitlist offer. Returns the new rows in order of start.
 */
export async function reserve(
  change: Change,
  reservation: Reservation,
): Promise<AppointmentRow[]> {
  const {trx, now} = change;
  const {actor, patientId, serviceId, starts, survey} = reservation;
  const facts = await readBookingFacts(trx, actor, reservation, now);
  const {specialistId, priceMinor, currency} = facts;
  const parties = {patientId, specialistId, accountId: facts.patient.accountId};
  change.requireLocks(partiesOf(parties));
  requireReservable(facts, reservation, now);
  await cancelLapsed(change, partiesOf(parties));
  const terms = await termsFor(change, facts, reservation);

  await takeUpOffers(change, patientId, offeredAmong(facts, starts));
  const {service} = claimOf(facts, reservation);
  const spans = starts.map(start => spanFrom(start, service));
  await passOnOffers(change, offersInTheWay(facts, spans));
  const {mode, durationMin} = service;
  const bookingId = randomUUID();
  const visits = await insertVisits(
    change,
    starts.map((start, index) => {
      const startsAt = new Date(start);
      const mayReplace = index === 0 && !reservation.offer;
      return {
        ...parties,
        ...terms,
        id: index === 0 ? bookingId : randomUUID(),
        bookingId,
        courseId: reservation.course?.id ?? null,
        serviceId,
        serviceName: facts.name,
        mode,
        address: mode === 'in_person' ? facts.address : null,
        priceMinor,
        currency,
        startsAt,
        endsAt: later(startsAt, durationMin * MINUTE_MS),
        replacesId: mayReplace
          ? replacedBy({...parties, startsAt}, reservation.replacesId, now)
          : null,
        createdAt: now,
      };
    }),
  );
  if (reservation.offer) return visits;

  if (survey) await storeSurvey(change, bookingId, survey);
  await recordEvent(change, visits, {kind: 'booked', by: actor});
  if (terms.paymentStatus !== 'pending')
    await linkParties(change, parties, {trusted: actor.role === 'specialist'});
  return visits;
}
