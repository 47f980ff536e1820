import {limits, MINUTE_MS} from '@physio/contract';
import {sql, type AliasedRawBuilder} from 'kysely';
import type {Change} from '../platform/change';
import {Refusal} from '../platform/errors';
import {toIsoMinutes} from '../scheduling/days';
import {
  currentDiary,
  formerEndsBefore,
  patientRange,
  patientVisits,
} from '../scheduling/diaryStore';
import type {Diary, Visit} from '../scheduling/slots';
import {
  judgeStart,
  nearestSlots,
  withoutVisitAt,
  type FormerEnd,
} from '../scheduling/startCheck';
import type {AppointmentRow} from './lifecycle';

const REFUSALS = {
  slot_taken: 'Slot just taken',
  patient_busy: 'This overlaps another visit of the patient',
  slot_unavailable: 'This time is not available',
};

interface Claim {
  start: Date;
  durationMin: number;
  /** The start of the visit that is moving. */
  leaving?: Date;
}

/** `from` and `to` are the patient's range. */
export interface ClaimQuery {
  patientId: string;
  start: Date;
  from: Date;
  to: Date;
}

interface ClaimFacts {
  ownVisits: Visit[];
  formerEnds: FormerEnd[];
}

/** Columns for a query of profiles: what the check needs beside the diary. */
export function claimFacts(
  given: ClaimQuery,
): [
  AliasedRawBuilder<Visit[], 'ownVisits'>,
  AliasedRawBuilder<FormerEnd[], 'formerEnds'>,
] {
  return [
    patientVisits(given.patientId, given).as('ownVisits'),
    formerEndsBefore(given.start).as('formerEnds'),
  ];
}

/** The double-booking check. A pass holds only while both parties are locked. */
export function requireFree(
  whole: Diary,
  {ownVisits, formerEnds}: ClaimFacts,
  {start, durationMin, leaving}: Claim,
  now: Date,
): void {
  const left = leaving?.getTime();
  const diary = {...whole, visits: withoutVisitAt(whole.visits, left)};
  const request = {
    durationMin,
    now: now.getTime(),
    patientVisits: withoutVisitAt(ownVisits, left),
  };
  const leftEnds = whole.visits
    .filter(visit => visit.start === left)
    .map(visit => ({at: visit.end, ofVisit: true}));
  const wanted = start.getTime();
  const verdict = judgeStart(
    diary,
    request,
    [...formerEnds, ...leftEnds],
    wanted,
  );
  if (verdict !== 'free') {
    throw new Refusal(verdict, REFUSALS[verdict], {
      alternatives: toIsoMinutes(nearestSlots(diary, request, wanted, left)),
    });
  }
}

export async function requireFreeToMove(
  {trx, now}: Change,
  {specialistId, patientId, startsAt, endsAt}: AppointmentRow,
  start: Date,
): Promise<void> {
  const facts = await trx
    .selectFrom('specialistProfiles')
    .select(['userId as specialistId', 'diaryVersion'])
    .select(claimFacts({patientId, start, ...patientRange(now)}))
    .where('userId', '=', specialistId)
    .executeTakeFirstOrThrow();
  const durationMin = (endsAt.getTime() - startsAt.getTime()) / MINUTE_MS;
  const claim = {start, durationMin, leaving: startsAt};
  requireFree(await currentDiary(trx, facts, now), facts, claim, now);
}

/** Stops a patient from keeping many times without committing to them. */
export async function requireRoomForRequest(
  {trx}: Change,
  patientId: string,
  isHold: boolean,
): Promise<void> {
  const {requests, holds} = await trx
    .selectFrom('appointments')
    .select([
      sql<number>`count(*)`.as('requests'),
      sql<number>`count(hold_expires_at)`.as('holds'),
    ])
    .where('patientId', '=', patientId)
    .where('status', '=', 'requested')
    .executeTakeFirstOrThrow();
  if (isHold && holds >= limits.unpaidHolds) {
    throw new Refusal(
      'limit_reached',
      `You have ${holds} unpaid bookings. Pay for one or cancel one first`,
    );
  }
  if (requests >= limits.unconfirmedAppointments) {
    throw new Refusal(
      'limit_reached',
      `You have ${requests} unconfirmed bookings. Wait for an answer or cancel one first`,
    );
  }
}
