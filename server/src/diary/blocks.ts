import {
  DAY_MS,
  MAX_REPEATING_BLOCKS,
  MINUTE_MS,
  type Block,
  type BlockInput,
  type BlockPart,
} from '@physio/contract';
import {sql} from 'kysely';
import type {Change} from '../platform/change';
import type {Caller, Context} from '../platform/context';
import type {Db, Row} from '../platform/database/schema';
import {found, invalidInput, notFound, Refusal} from '../platform/errors';
import {dateOfDay, dayNumber} from '../scheduling/days';
import {REPEAT_COLUMNS} from '../scheduling/diarySql';
import {occurrencesOf, repeatsOn, type Repeat} from '../scheduling/repeats';
import {spanOf, type Span} from '../scheduling/spans';
import {enterableRange} from '../scheduling/startCheck';
import type {Zone} from '../scheduling/zones';
import {closeTime} from './coveredVisits';
import {editDiary} from './editDiary';
import {practiceDay, requireUnderEntryLimit} from './practiceDay';

type SavedBlock = Block & {affectedVisitIds: string[]};
type RepeatingBlock = Repeat & {id: string; label: string | null};

function presentBlock({id, startsAt, endsAt, label}: Row<'blocks'>): Block {
  return {
    id,
    start: startsAt.toISOString(),
    end: endsAt.toISOString(),
    label,
    repeat: null,
  };
}

function presentOccurrence(
  block: RepeatingBlock,
  {day, start, end}: Span & {day: number},
): Block {
  const {id, label, everyWeeks, lastDay} = block;
  return {
    id,
    label,
    start: new Date(start).toISOString(),
    end: new Date(end).toISOString(),
    repeat: {
      everyWeeks,
      until: lastDay === null ? null : dateOfDay(lastDay),
      date: dateOfDay(day),
    },
  };
}

async function readRepeatingBlocks(
  db: Db,
  specialistId: string,
  since: string,
): Promise<RepeatingBlock[]> {
  const {rows} = await sql<RepeatingBlock>`
    select id, label, ${REPEAT_COLUMNS} from repeating_blocks
    where specialist_id = ${specialistId} and (last_date is null or last_date >= ${since})
  `.execute(db);
  return rows;
}

/** Single blocks and the dates of repeating ones that reach into the range, by start. */
export async function blocksWithin(
  db: Db,
  specialistId: string,
  zone: Zone,
  range: Span,
): Promise<Block[]> {
  const single = await db
    .selectFrom('blocks')
    .selectAll()
    .where('specialistId', '=', specialistId)
    .where('endsAt', '>', new Date(range.start))
    .where('startsAt', '<', new Date(range.end))
    .execute();
  const repeating = await readRepeatingBlocks(
    db,
    specialistId,
    dateOfDay(zone.dayAt(range.start) - 1),
  );
  return [
    ...single.map(presentBlock),
    ...repeating.flatMap(block =>
      occurrencesOf(block, zone, range).map(each =>
        presentOccurrence(block, each),
      ),
    ),
  ].sort((a, b) => a.start.localeCompare(b.start));
}

async function insertSingle(
  change: Change,
  specialist: Caller,
  input: BlockInput,
  id?: string,
): Promise<SavedBlock> {
  const {trx, now} = change;
  const [startsAt, endsAt] = [new Date(input.start), new Date(input.end)];
  if (endsAt <= now) throw invalidInput({end: 'This time has passed'});
  await requireUnderEntryLimit(trx, specialist.id, 'blocks.endsAt', now);
  const block = await trx
    .insertInto('blocks')
    .values({
      id,
      specialistId: specialist.id,
      startsAt,
      endsAt,
      label: input.label ?? null,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return {
    ...presentBlock(block),
    affectedVisitIds: await closeTime(change, specialist, input, [
      spanOf(block),
    ]),
  };
}

async function insertRepeating(
  change: Change,
  specialist: Caller,
  input: BlockInput,
  skippedDays: number[] = [],
  keptId?: string,
): Promise<SavedBlock> {
  const {trx, now} = change;
  const {everyWeeks, until} = input.repeat!;
  const {zone, today} = await practiceDay(trx, specialist.id, now);
  const [start, end] = [Date.parse(input.start), Date.parse(input.end)];
  // On the practice's clock, since one day in the year has 25 hours.
  if (zone.wallTimeAt(end) - zone.wallTimeAt(start) > DAY_MS)
    throw invalidInput({end: 'A block that repeats lasts a day at most'});
  const firstDay = zone.dayAt(start);
  const lastDay = !until
    ? null
    : until.includes('T')
      ? zone.dayAt(Date.parse(until))
      : dayNumber(until);
  if (lastDay !== null && lastDay < Math.max(firstDay, dayNumber(today)))
    throw invalidInput({
      'repeat.until': 'End on or after the first date, and not in the past',
    });
  if (
    (await readRepeatingBlocks(trx, specialist.id, today)).length >=
    MAX_REPEATING_BLOCKS
  ) {
    throw new Refusal(
      'limit_reached',
      `A diary holds at most ${MAX_REPEATING_BLOCKS} repeating blocks. Remove one first`,
    );
  }

  const startMin = zone.minuteAt(start);
  const endMin = Math.max(
    startMin + 1,
    (zone.wallTimeAt(end) - firstDay * DAY_MS) / MINUTE_MS,
  );
  const label = input.label ?? null;
  const {id} = await trx
    .insertInto('repeatingBlocks')
    .values({
      id: keptId,
      specialistId: specialist.id,
      firstDate: dateOfDay(firstDay),
      lastDate: lastDay === null ? null : dateOfDay(lastDay),
      skippedDates: skippedDays.map(dateOfDay),
      ...{everyWeeks, startMin, endMin, label},
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  const block = {
    id,
    label,
    firstDay,
    lastDay,
    everyWeeks,
    startMin,
    endMin,
    skippedDays,
  };
  const closed = occurrencesOf(
    block,
    zone,
    enterableRange({timeZone: zone.name}, now.getTime()),
  );
  return {
    ...presentOccurrence(block, {day: firstDay, start, end}),
    affectedVisitIds: await closeTime(change, specialist, input, closed),
  };
}

/** Takes out a block, or a part of a repeating one. Returns the later days that it had skipped. */
export async function deleteBlock(
  {trx}: Change,
  specialistId: string,
  id: string,
  {date, scope = 'one'}: BlockPart,
): Promise<number[]> {
  const single = await trx
    .deleteFrom('blocks')
    .where(eb => eb.and({id, specialistId}))
    .returning('id')
    .executeTakeFirst();
  if (single) return [];

  const blocks = await readRepeatingBlocks(trx, specialistId, '-infinity');
  const block = found(
    blocks.find(each => each.id === id),
    'block',
  );
  const day = date ? dayNumber(date) : block.firstDay;
  if (date && !repeatsOn(block, day)) throw notFound('date of this block');
  const stored = trx.updateTable('repeatingBlocks').where('id', '=', id);
  if (date && scope === 'one')
    await stored
      .set({skippedDates: [...block.skippedDays, day].map(dateOfDay)})
      .execute();
  else if (day > block.firstDay)
    await stored.set({lastDate: dateOfDay(day - 1)}).execute();
  else await trx.deleteFrom('repeatingBlocks').where('id', '=', id).execute();
  return block.skippedDays.filter(skipped => skipped >= day);
}

export function addBlock(
  ctx: Context,
  specialist: Caller,
  input: BlockInput,
): Promise<SavedBlock> {
  return editDiary(ctx, specialist, change =>
    (input.repeat ? insertRepeating : insertSingle)(change, specialist, input),
  );
}

export function editBlock(
  ctx: Context,
  specialist: Caller,
  id: string,
  input: BlockInput & BlockPart,
): Promise<SavedBlock> {
  return editDiary(ctx, specialist, async change => {
    const skippedDays = await deleteBlock(change, specialist.id, id, input);
    // After an edit of some dates, the other dates of a repeating block keep its id.
    const keptId = input.date ? undefined : id;
    // The series goes on around one date, so a `repeat` there would double it.
    const isOneDate = input.date && input.scope !== 'following';
    return input.repeat && !isOneDate
      ? insertRepeating(change, specialist, input, skippedDays, keptId)
      : insertSingle(change, specialist, input, keptId);
  });
}

export async function removeBlock(
  ctx: Context,
  specialist: Caller,
  id: string,
  part: BlockPart,
): Promise<void> {
  await editDiary(ctx, specialist, change =>
    deleteBlock(change, specialist.id, id, part),
  );
}
