import type {OwnedTimeOff, Page, TimeOff, TimeOffInput} from '@physio/contract';
import type {Caller, Context} from '../platform/context';
import {found, invalidInput} from '../platform/errors';
import {pageByTime, type PageRequest} from '../platform/paging';
import {dayNumber} from '../scheduling/days';
import type {Span} from '../scheduling/spans';
import type {Zone} from '../scheduling/zones';
import {closeTime} from './coveredVisits';
import {editDiary} from './editDiary';
import {practiceDay, requireUnderEntryLimit} from './practiceDay';

export function spanOfTimeOff(
  zone: Zone,
  {startDate, endDate}: Omit<TimeOff, 'id'>,
): Span {
  return {
    start: zone.instantAt(dayNumber(startDate), 0),
    end: zone.instantAt(dayNumber(endDate) + 1, 0),
  };
}

export const TIME_OFF = ['id', 'specialistId', 'startDate', 'endDate'] as const;

export async function listTimeOff(
  {db, clock}: Context,
  specialistId: string,
  page: PageRequest,
): Promise<Page<OwnedTimeOff>> {
  const {today} = await practiceDay(db, specialistId, clock.now());
  const query = db
    .selectFrom('timeOff')
    .select(TIME_OFF)
    .where('specialistId', '=', specialistId)
    .where('endDate', '>=', today);
  return pageByTime(query, page, ['startDate', 'id'], row => row);
}

export function addTimeOff(
  ctx: Context,
  specialist: Caller,
  input: TimeOffInput,
): Promise<OwnedTimeOff & {affectedVisitIds: string[]}> {
  const specialistId = specialist.id;
  const {startDate, endDate} = input;
  return editDiary(ctx, specialist, async change => {
    const {zone, today} = await practiceDay(
      change.trx,
      specialistId,
      change.now,
    );
    if (endDate < today) throw invalidInput({endDate: 'This date has passed'});
    await requireUnderEntryLimit(
      change.trx,
      specialistId,
      'timeOff.endDate',
      today,
    );
    // The same dates from a second tap or a second device are the same time off.
    const same = await change.trx
      .selectFrom('timeOff')
      .select(TIME_OFF)
      .where(eb => eb.and({specialistId, startDate, endDate}))
      .executeTakeFirst();
    const timeOff =
      same ??
      (await change.trx
        .insertInto('timeOff')
        .values({specialistId, startDate, endDate})
        .returning(TIME_OFF)
        .executeTakeFirstOrThrow());
    const affectedVisitIds = await closeTime(change, specialist, input, [
      spanOfTimeOff(zone, input),
    ]);
    return {...timeOff, affectedVisitIds};
  });
}

export async function removeTimeOff(
  ctx: Context,
  specialist: Caller,
  id: string,
): Promise<void> {
  await editDiary(ctx, specialist, async ({trx}) => {
    const removed = await trx
      .deleteFrom('timeOff')
      .where('id', '=', id)
      .where('specialistId', '=', specialist.id)
      .returning('id')
      .executeTakeFirst();
    found(removed, 'time off');
  });
}
