import {DAY_MS} from '@physio/contract';
import {sql, type RawBuilder} from 'kysely';
import type {BookedSpan} from './slots';
import type {FormerEnd} from './startCheck';

/** A start depends on what went before it in its window, and in any zone. */
export const MARGIN_MS = 2 * DAY_MS;

export const epochMs = (column: string): RawBuilder<number> =>
  sql.raw(`date_part('epoch', ${column}) * 1000`);
export const epochDay = (column: string): RawBuilder<number> =>
  sql.raw(`${column} - date '1970-01-01'`);

/** The rows of a query as one JSON array, which is far quicker to read. */
export const listOf = <Item>(query: RawBuilder<unknown>): RawBuilder<Item[]> =>
  sql`(select coalesce(json_agg(item), '[]') from (${query}) item)`;

export interface DateRange {
  from: Date;
  to: Date;
}

/** The visits and holds of one party that start within the range. */
export function bookedSpans(
  party: RawBuilder<unknown>,
  {from, to}: DateRange,
): RawBuilder<BookedSpan[]> {
  return listOf(sql`
    select ${epochMs('starts_at')} as start, ${epochMs('ends_at')} as end,
      round(${epochMs('lapses_at')}) as "lapsesAt"
    from appointments
    where ${party} and status <> 'cancelled'
      and starts_at >= ${from} and starts_at < ${to}
    order by starts_at`);
}

/** A time that is merely on offer to a patient does not make them busy. */
export function patientVisits(
  patientId: string,
  range: DateRange,
): RawBuilder<BookedSpan[]> {
  return bookedSpans(
    sql`patient_id = ${patientId} and hold_reason is distinct from 'offer'`,
    range,
  );
}

/** The columns of `repeating_blocks` that make a `Repeat`. */
export const REPEAT_COLUMNS = sql`
  ${epochDay('first_date')} as "firstDay", ${epochDay('last_date')} as "lastDay",
  every_weeks as "everyWeeks", start_min as "startMin", end_min as "endMin",
  array(select ${epochDay('skipped')} from unnest(skipped_dates) skipped) as "skippedDays"`;

/** For a query of profiles: where their visits and blocks used to lie within the range. */
export function formerEndsWithin({
  from,
  to,
}: DateRange): RawBuilder<FormerEnd[]> {
  return listOf(sql`
    select ${epochMs('starts_at')} as start, ${epochMs('ends_at')} as end, of_visit as "ofVisit"
    from former_ends
    where specialist_id = specialist_profiles.user_id and ends_at between ${from} and ${to}`);
}
