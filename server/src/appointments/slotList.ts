import {DAY_MS, limits, MINUTE_MS, type SlotQuery} from '@physio/contract';
import type {Caller, Context} from '../platform/context';
import {precompiled} from '../platform/database/precompiled';
import {invalidInput, notFound} from '../platform/errors';
import {
  currentDiary,
  patientRange,
  patientVisits,
} from '../scheduling/diaryStore';
import {slotReply} from '../scheduling/slotReplies';
import {spanOf, type Span} from '../scheduling/spans';
import {asOf, requireAllowed, type AppointmentRow} from './lifecycle';
import {readOwnVisit} from './store';

const readOffer = precompiled(
  (
    db,
    given: {
      serviceId: string;
      specialistId: string;
      patientId: string;
      from: Date;
      to: Date;
    },
  ) =>
    db
      .selectFrom('services')
      .innerJoin('specialistProfiles', 'userId', 'specialistId')
      .select(['specialistId', 'diaryVersion', 'bookable', 'archived'])
      .select('durationMin')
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

/** What the picker shows. */
export async function listSlots(
  ctx: Context,
  caller: Caller,
  specialistId: string,
  query: SlotQuery,
): Promise<Buffer> {
  const now = ctx.clock.now();
  const range = rangeOf(query, now);
  const moving = query.movingId
    ? await readMovable(ctx, caller, query.movingId, specialistId)
    : null;
  const patientId = moving?.patientId ?? caller.id;
  const [offer] = await readOffer(ctx.db, {
    serviceId: query.serviceId,
    specialistId,
    patientId,
    ...patientRange(now),
  });
  const isPreview = caller.id === specialistId;
  if (!offer || !(moving || isPreview || (offer.bookable && !offer.archived))) {
    throw notFound('service on offer');
  }

  const leaving = moving && spanOf(moving);
  return slotReply(await currentDiary(ctx.db, offer, now), {
    durationMin: leaving
      ? (leaving.end - leaving.start) / MINUTE_MS
      : offer.durationMin,
    now: now.getTime(),
    range,
    patientVisits: offer.ownVisits,
    leaving: leaving?.start,
  });
}
