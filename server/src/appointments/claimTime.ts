import {limits} from '@physio/contract';
import {sql} from 'kysely';
import type {Change} from '../platform/change';
import {Refusal} from '../platform/errors';
import {toIsoMinutes} from '../scheduling/days';
import {
  currentDiary,
  formerEndsBefore,
  patientRange,
  patientVisits,
} from '../scheduling/diaryStore';
import {
  judgeStart,
  nearestSlots,
  withoutVisitAt,
} from '../scheduling/startCheck';

const REFUSALS = {
  slot_taken: 'Slot just taken',
  patient_busy: 'This overlaps another visit of the patient',
  slot_unavailable: 'This time is not available',
};

interface Claim {
  specialistId: string;
  patientId: string;
  start: Date;
  durationMin: number;
  /** The start of the visit that is moving. */
  leaving?: Date;
}

/** The double-booking check. It holds because both parties are locked. */
export async function claimTime(
  {trx, now}: Change,
  {specialistId, patientId, start, durationMin, leaving}: Claim,
): Promise<void> {
  const {diaryVersion, ownVisits, formerEnds} = await trx
    .selectFrom('specialistProfiles')
    .select([
      'diaryVersion',
      patientVisits(patientId, patientRange(now)).as('ownVisits'),
      formerEndsBefore(specialistId, start).as('formerEnds'),
    ])
    .where('userId', '=', specialistId)
    .executeTakeFirstOrThrow();
  const whole = await currentDiary(trx, {specialistId, diaryVersion}, now);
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
