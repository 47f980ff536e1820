import {DAY_MS, type SuitableTimes} from '@physio/contract';
import {sql} from 'kysely';
import {isPatientOf} from '../access/patients';
import type {Caller} from '../platform/context';
import {precompiled} from '../platform/database/precompiled';
import type {Db} from '../platform/database/schema';
import {found, notFound} from '../platform/errors';
import {
  epochMs,
  formerEndsWithin,
  listOf,
  MARGIN_MS,
  patientVisits,
} from '../scheduling/diarySql';
import {
  currentDiary,
  loadDiary,
  patientRange,
  type VersionedDiary,
} from '../scheduling/diaryStore';
import {overlaps, type Span} from '../scheduling/spans';

/** How far from a start its alternatives are looked for, where no horizon limits them. */
export const NEAR_DAYS_MS = 7 * DAY_MS;

interface FactsQuery {
  serviceId: string;
  patientId: string;
  /** The account or the specialist who must know the patient. */
  userId: string;
  clientId: string | null;
  now: Date;
  visitsFrom: Date;
  visitsTo: Date;
  endsFrom: Date;
  endsTo: Date;
}

/** The person treated, with the preferences of their account if they have one. */
interface BookedPatient {
  id: string;
  accountId: string | null;
  suitableTimes: SuitableTimes | null;
  timeZone: string | null;
}

/** A time that any waitlist holds for the patient. */
interface OfferHold extends Span {
  id: string;
  isOfService: boolean;
}

const queryFacts = precompiled((db, given: FactsQuery) =>
  db
    .selectFrom('services')
    .innerJoin('specialistProfiles', 'userId', 'specialistId')
    .select([
      'specialistId',
      'diaryVersion',
      'bookable',
      'address',
      'autoAccept',
    ])
    .select([
      'name',
      'mode',
      'durationMin',
      'priceMinor',
      'currency',
      'archived',
    ])
    .select([
      sql<BookedPatient | null>`(
        select json_build_object('id', patients.id, 'accountId', account_id,
          'suitableTimes', suitable_times, 'timeZone', users.time_zone)
        from patients left join users on users.id = account_id
        where patients.id = ${given.patientId} and ${isPatientOf(given.userId)})`.as(
        'patient',
      ),
      patientVisits(given.patientId, {
        from: given.visitsFrom,
        to: given.visitsTo,
      }).as('patientVisits'),
      listOf<OfferHold>(sql`
        select appointments.id, ${epochMs('starts_at')} as start, ${epochMs('ends_at')} as end,
          service_id = services.id as "isOfService"
        from appointments
        where patient_id = ${given.patientId}
          and starts_at >= ${given.visitsFrom} and hold_reason = 'offer'
          and hold_expires_at > ${given.now}`).as('offers'),
      formerEndsWithin({from: given.endsFrom, to: given.endsTo}).as(
        'formerEnds',
      ),
      sql<boolean>`exists (
        select from write_receipts
        where write_receipts.user_id = ${given.userId} and client_id = ${given.clientId})`.as(
        'isRepeat',
      ),
    ])
    .where('id', '=', given.serviceId),
);

export type BookingFacts = Awaited<ReturnType<typeof queryFacts>>[number] & {
  patient: BookedPatient;
  diary: VersionedDiary;
};

/** The time around some starts in which a claim, or its alternatives, can lie. */
function rangeAround(starts: number[], marginMs: number): Span {
  return {
    start: Math.min(...starts) - marginMs,
    end: Math.max(...starts) + marginMs,
  };
}

interface Wanted {
  serviceId: string;
  patientId: string;
  starts: number[];
  /** For a visit that the actor has already, whose patient need not be on their list. */
  accountId?: string | null;
}

/** All that decides whether a patient can have some starts of a service. */
export async function readBookingFacts(
  db: Db,
  actor: Caller,
  {serviceId, patientId, starts, accountId}: Wanted,
  now: Date,
): Promise<BookingFacts> {
  const isBySpecialist = actor.role === 'specialist';
  const near = rangeAround(starts, NEAR_DAYS_MS + DAY_MS);
  const {from: visitsFrom, to: visitsTo} = isBySpecialist
    ? {from: new Date(near.start), to: new Date(near.end)}
    : patientRange(now);
  const ends = rangeAround(
    starts,
    starts.length > 1 ? NEAR_DAYS_MS : MARGIN_MS,
  );
  const [facts] = await queryFacts(db, {
    serviceId,
    patientId,
    userId: accountId ?? actor.id,
    clientId: actor.receipt?.clientId ?? null,
    now,
    visitsFrom,
    visitsTo,
    endsFrom: new Date(ends.start),
    endsTo: new Date(ends.end),
  });
  if (!facts || (isBySpecialist && facts.specialistId !== actor.id))
    throw notFound('service');
  return {
    ...facts,
    patient: found(facts.patient, 'patient'),
    // A specialist's starts may lie outside the days that a cached diary covers.
    diary: await (isBySpecialist
      ? loadDiary(db, actor.id, near)
      : currentDiary(db, facts, now)),
  };
}

/** Those of the starts that are held for this patient by a waitlist offer. */
export function offeredAmong(
  {offers}: BookingFacts,
  starts: number[],
): number[] {
  return starts.filter(start =>
    offers.some(offer => offer.isOfService && offer.start === start),
  );
}

/** The ids of the holds that other waitlists keep for this patient at these times. */
export function offersInTheWay(
  {offers}: BookingFacts,
  spans: Span[],
): string[] {
  return offers
    .filter(offer => !offer.isOfService)
    .filter(offer => spans.some(span => overlaps(span, offer)))
    .map(offer => offer.id);
}
