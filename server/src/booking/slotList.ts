import {DAY_MS, limits, type SlotQuery} from '@physio/contract';
import {sql} from 'kysely';
import {isPatientOf} from '../access/patients';
import {signedOut} from '../accounts/sessions';
import {
  asOf,
  requireAllowed,
  type AppointmentRow,
} from '../appointments/lifecycle';
import {serviceOf} from '../appointments/move';
import {readOwnVisit} from '../appointments/store';
import type {Caller, Context} from '../platform/context';
import {precompiled} from '../platform/database/precompiled';
import {invalidInput, notFound} from '../platform/errors';
import {patientVisits} from '../scheduling/diarySql';
import {currentDiary, patientRange} from '../scheduling/diaryStore';
import {slotReply} from '../scheduling/slotReplies';
import type {Span} from '../scheduling/spans';

const querySlotFacts = precompiled(
  (
    db,
    given: {
      serviceId: string;
      specialistId: string;
      patientId: string;
      /** The account or the specialist who must know the patient. */
      userId: string;
      from: Date;
      to: Date;
    },
  ) =>
    db
      .selectFrom('services')
      .innerJoin('specialistProfiles', 'userId', 'specialistId')
      .select(['specialistId', 'diaryVersion', 'bookable', 'archived'])
      .select(['durationMin', 'mode'])
      .select(
        sql<boolean>`(${given.patientId}::uuid = ${given.userId} or exists (
          select from patients where id = ${given.patientId} and ${isPatientOf(given.userId)}))`.as(
          'knowsPatient',
        ),
      )
      .select(patientVisits(given.patientId, given).as('ownVisits'))
      .where('id', '=', given.serviceId)
      .where('specialistId', '=', given.specialistId),
);

function rangeOf({from, to}: SlotQuery, now: Date): Span {
  const start = from ? Date.parse(from) : now.getTime();
  const end = to
    ? Date.parse(to)
    : start + limits.defaultSlotRangeDays * DAY_MS;
  if (from && end < start) throw invalidInput({to: 'End after the start'});
  return {start, end};
}

async function readMovable(
  {db, clock}: Context,
  caller: Caller,
  movingId: string,
  specialistId: string,
): Promise<AppointmentRow> {
  const now = clock.now();
  const visit = asOf(await readOwnVisit(db, caller, movingId), now);
  if (visit.specialistId !== specialistId) throw notFound('appointment');
  requireAllowed({action: 'reschedule'}, visit, caller.role, now);
  return visit;
}

/** A visitor is shown the times of a patient who has no visits. */
const NOBODY: Caller = {
  id: '00000000-0000-0000-0000-000000000000',
  role: 'patient',
};

/** What the picker shows. */
export async function listSlots(
  ctx: Context,
  signedIn: Caller | null,
  specialistId: string,
  query: SlotQuery,
): Promise<Buffer> {
  if (!signedIn && (query.movingId ?? query.patientId)) throw signedOut();
  const caller = signedIn ?? NOBODY;
  const now = ctx.clock.now();
  const range = rangeOf(query, now);
  const moving = query.movingId
    ? await readMovable(ctx, caller, query.movingId, specialistId)
    : null;
  const [facts] = await querySlotFacts(ctx.db, {
    serviceId: query.serviceId,
    specialistId,
    patientId: moving?.patientId ?? query.patientId ?? caller.id,
    userId: moving?.accountId ?? caller.id,
    ...patientRange(now),
  });
  const isPreview = caller.id === specialistId;
  if (!facts || !(moving || isPreview || (facts.bookable && !facts.archived))) {
    throw notFound('service that can be booked');
  }
  // The gaps in another diary could tell a specialist where their patient is.
  if (
    !facts.knowsPatient ||
    (query.patientId && caller.role === 'specialist' && !isPreview)
  )
    throw notFound('patient');

  return slotReply(await currentDiary(ctx.db, facts, now), {
    service: moving ? serviceOf(moving) : facts,
    now: now.getTime(),
    range,
    patientVisits: facts.ownVisits,
    leaving: moving?.startsAt.getTime(),
  });
}
