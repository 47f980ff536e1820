import {
  minuteOfDay,
  type Availability,
  type AvailabilityInput,
  type DiaryEdit,
  type ExtraHours,
  type ExtraHoursInput,
  type Page,
} from '@physio/contract';
import type {Caller, Context} from '../platform/context';
import type {Db} from '../platform/database/schema';
import {found, invalidInput} from '../platform/errors';
import {pageByTime, type PageRequest} from '../platform/paging';
import {dayNumber} from '../scheduling/days';
import {reshapeHours} from './coveredVisits';
import {editDiary} from './editDiary';
import {practiceDay, requireUnderEntryLimit} from './practiceDay';

export function readRules(
  db: Db,
  specialistId: string,
): Promise<Availability['rules']> {
  return db
    .selectFrom('availabilityRules')
    .selectAll()
    .where('specialistId', '=', specialistId)
    .orderBy('weekday')
    .orderBy('startTime')
    .execute();
}

/** Returns the ids of the visits that the new hours leave out. */
export function replaceRules(
  ctx: Context,
  specialist: Caller,
  input: AvailabilityInput,
): Promise<string[]> {
  const specialistId = specialist.id;
  return editDiary(ctx, specialist, change =>
    reshapeHours(change, specialist, input, async () => {
      await change.trx
        .deleteFrom('availabilityRules')
        .where('specialistId', '=', specialistId)
        .execute();
      if (input.rules.length === 0) return;
      await change.trx
        .insertInto('availabilityRules')
        .values(input.rules.map(rule => ({...rule, specialistId})))
        .execute();
    }),
  );
}

const EXTRA_HOURS = ['id', 'date', 'startTime', 'endTime', 'mode'] as const;

export async function listExtraHours(
  {db, clock}: Context,
  specialistId: string,
  page: PageRequest,
): Promise<Page<ExtraHours>> {
  const {today} = await practiceDay(db, specialistId, clock.now());
  const query = db
    .selectFrom('extraHours')
    .select(EXTRA_HOURS)
    .where('specialistId', '=', specialistId)
    .where('date', '>=', today);
  return pageByTime(query, page, ['date', 'id'], row => row);
}

export function addExtraHours(
  ctx: Context,
  specialist: Caller,
  {date, startTime, endTime, mode}: ExtraHoursInput,
): Promise<ExtraHours> {
  const specialistId = specialist.id;
  return editDiary(ctx, specialist, async ({trx, now}) => {
    const {zone, today} = await practiceDay(trx, specialistId, now);
    if (date < today) throw invalidInput({date: 'This date has passed'});
    if (zone.instantAt(dayNumber(date), minuteOfDay(endTime)) <= now.getTime())
      throw invalidInput({endTime: 'This time has passed'});
    await requireUnderEntryLimit(trx, specialistId, 'extraHours.date', today);
    return trx
      .insertInto('extraHours')
      .values({specialistId, date, startTime, endTime, mode})
      .returning(EXTRA_HOURS)
      .executeTakeFirstOrThrow();
  });
}

/** Returns the ids of the visits that only these hours covered. */
export function removeExtraHours(
  ctx: Context,
  specialist: Caller,
  id: string,
  edit: DiaryEdit,
): Promise<string[]> {
  return editDiary(ctx, specialist, change =>
    reshapeHours(change, specialist, edit, async () => {
      const removed = await change.trx
        .deleteFrom('extraHours')
        .where('id', '=', id)
        .where('specialistId', '=', specialist.id)
        .returning('id')
        .executeTakeFirst();
      found(removed, 'entry');
    }),
  );
}
