import type {
  Block,
  BlockInput,
  OwnedTimeOff,
  Page,
  TimeOffInput,
} from '@physio/contract';
import type {Caller, Context} from '../platform/context';
import type {Row} from '../platform/database/schema';
import {found, invalidInput} from '../platform/errors';
import {pageByTime, type PageRequest} from '../platform/paging';
import {dayNumber} from '../scheduling/days';
import {rememberEnd} from '../scheduling/diaryChanges';
import {spanOf} from '../scheduling/spans';
import {changeOffer, closeTime} from './editDiary';
import {practiceDay, requireRoom} from './practiceDay';

type WithAffected<Entry> = Entry & {affectedVisitIds: string[]};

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
): Promise<WithAffected<OwnedTimeOff>> {
  const specialistId = specialist.id;
  const {startDate, endDate} = input;
  return changeOffer(ctx, specialist, async change => {
    const {zone, today} = await practiceDay(
      change.trx,
      specialistId,
      change.now,
    );
    if (endDate < today) throw invalidInput({endDate: 'This date has passed'});
    await requireRoom(change.trx, specialistId, 'timeOff.endDate', today);
    const timeOff = await change.trx
      .insertInto('timeOff')
      .values({specialistId, startDate, endDate})
      .returning(TIME_OFF)
      .executeTakeFirstOrThrow();
    const affectedVisitIds = await closeTime(change, specialist, input, {
      start: zone.instantAt(dayNumber(startDate), 0),
      end: zone.instantAt(dayNumber(endDate) + 1, 0),
    });
    return {...timeOff, affectedVisitIds};
  });
}

export async function removeTimeOff(
  ctx: Context,
  specialist: Caller,
  id: string,
): Promise<void> {
  await changeOffer(ctx, specialist, async ({trx}) => {
    const removed = await trx
      .deleteFrom('timeOff')
      .where('id', '=', id)
      .where('specialistId', '=', specialist.id)
      .returning('id')
      .executeTakeFirst();
    found(removed, 'time off');
  });
}

export function presentBlock({
  id,
  startsAt,
  endsAt,
  label,
}: Row<'blocks'>): Block {
  return {id, start: startsAt.toISOString(), end: endsAt.toISOString(), label};
}

export function addBlock(
  ctx: Context,
  specialist: Caller,
  input: BlockInput,
): Promise<WithAffected<Block>> {
  const specialistId = specialist.id;
  const [startsAt, endsAt] = [new Date(input.start), new Date(input.end)];
  return changeOffer(ctx, specialist, async change => {
    if (endsAt <= change.now) throw invalidInput({end: 'This time has passed'});
    await requireRoom(change.trx, specialistId, 'blocks.endsAt', change.now);
    const block = await change.trx
      .insertInto('blocks')
      .values({specialistId, startsAt, endsAt, label: input.label ?? null})
      .returningAll()
      .executeTakeFirstOrThrow();
    return {
      ...presentBlock(block),
      affectedVisitIds: await closeTime(
        change,
        specialist,
        input,
        spanOf(block),
      ),
    };
  });
}

export async function removeBlock(
  ctx: Context,
  specialist: Caller,
  id: string,
): Promise<void> {
  await changeOffer(ctx, specialist, async change => {
    const block = await change.trx
      .deleteFrom('blocks')
      .where('id', '=', id)
      .where('specialistId', '=', specialist.id)
      .returningAll()
      .executeTakeFirst();
    await rememberEnd(change, found(block, 'block'), 'block');
  });
}
