import {
  DAY_MS,
  limits,
  MINUTE_MS,
  type SlotList,
  type SlotQuery,
} from '@physio/contract';
import type {Caller, Context} from '../platform/context';
import {invalidInput, notFound} from '../platform/errors';
import {toIsoMinutes} from '../scheduling/days';
import {currentDiary, patientVisits} from '../scheduling/diaryStore';
import {bookableRange, findSlots, firstSlot} from '../scheduling/slots';
import {spanOf, type Span} from '../scheduling/spans';
import {withoutVisitAt} from '../scheduling/startCheck';
import {zoneNamed} from '../scheduling/zones';
import {asOf, requireAllowed, type AppointmentRow} from './lifecycle';
import {readOwnVisit} from './store';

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
): Promise<SlotList> {
  const now = ctx.clock.now();
  const range = rangeOf(query, now);
  const moving = query.movingId
    ? await readMovable(ctx, caller, query.movingId, specialistId)
    : null;
  const offer = await ctx.db
    .selectFrom('services')
    .innerJoin('specialistProfiles', 'userId', 'specialistId')
    .select(['specialistId', 'diaryVersion', 'bookable', 'archived'])
    .select('durationMin')
    .select(patientVisits(moving?.patientId ?? caller.id, now).as('ownVisits'))
    .where('id', '=', query.serviceId)
    .where('specialistId', '=', specialistId)
    .executeTakeFirst();
  const isPreview = caller.id === specialistId;
  if (!offer || !(moving || isPreview || (offer.bookable && !offer.archived))) {
    throw notFound('service on offer');
  }

  const leaving = moving && spanOf(moving);
  const whole = await currentDiary(ctx.db, offer, now);
  const diary = leaving
    ? {...whole, visits: withoutVisitAt(whole.visits, leaving.start)}
    : whole;
  const request = {
    durationMin: leaving
      ? (leaving.end - leaving.start) / MINUTE_MS
      : offer.durationMin,
    now: now.getTime(),
    patientVisits: withoutVisitAt(offer.ownVisits, leaving?.start),
  };
  const next = firstSlot(diary, {
    ...request,
    range: {start: range.end, end: Infinity},
  });
  return {
    timeZone: diary.timeZone,
    slots: toIsoMinutes(findSlots(diary, {...request, range})),
    offsets: zoneNamed(diary.timeZone).offsetsOver({
      start: Math.floor(request.now / DAY_MS) * DAY_MS,
      end: bookableRange(request.now).end,
    }),
    nextSlot: next === null ? null : new Date(next).toISOString(),
  };
}
