import {DAY_MS, HOUR_MS, limits, MINUTE_MS} from '@physio/contract';
import {sql, type RawBuilder} from 'kysely';
import {LRUCache} from 'lru-cache';
import {later} from '../platform/clock';
import type {Db} from '../platform/database/schema';
import type {Diary, Visit} from './slots';
import type {Span} from './spans';
import type {FormerEnd} from './startCheck';

/** How far ahead a loaded diary reaches. Search's index covers this much. */
export const DIARY_REACH_MS = (limits.bookingHorizonDays + 7) * DAY_MS;

/** A start depends on what went before it in its window, and in any zone. */
const MARGIN_MS = 2 * DAY_MS;
const CACHE_LIFE_MS = 12 * HOUR_MS;

export interface VersionedDiary extends Diary {
  specialistId: string;
  version: string;
}

const ms = (column: string): RawBuilder<number> =>
  sql.raw(`date_part('epoch', ${column}) * 1000`);
const minutes = (column: string): RawBuilder<number> =>
  sql.raw(`date_part('epoch', ${column}) / 60`);
const day = (column: string): RawBuilder<number> =>
  sql.raw(`${column} - date '1970-01-01'`);

/** The rows of a query as one JSON array, which is far quicker to read. */
const listOf = <Item>(query: RawBuilder<unknown>): RawBuilder<Item[]> =>
  sql`(select coalesce(json_agg(item), '[]') from (${query}) item)`;

function visitsWhere(
  owner: RawBuilder<unknown>,
  from: Date,
  to: Date,
): RawBuilder<Visit[]> {
  return listOf(sql`
    select ${ms('starts_at')} as start, ${ms('ends_at')} as end,
      round(${ms('lapses_at')}) as "lapsesAt"
    from appointments
    where ${owner} and status <> 'cancelled'
      and starts_at >= ${from} and starts_at < ${to}
    order by starts_at`);
}

/** Where the visits start that can stand in the way of a new booking. */
export function patientRange(now: Date): {from: Date; to: Date} {
  return {
    from: later(now, -limits.maxDurationMin * MINUTE_MS),
    to: later(now, DIARY_REACH_MS),
  };
}

export function patientVisits(
  patientId: string,
  {from, to}: {from: Date; to: Date},
): RawBuilder<Visit[]> {
  return visitsWhere(sql`patient_id = ${patientId}`, from, to);
}

export async function readPatientVisits(
  db: Db,
  patientId: string,
  now: Date,
): Promise<Visit[]> {
  const {visits} = await db
    .selectNoFrom(patientVisits(patientId, patientRange(now)).as('visits'))
    .executeTakeFirstOrThrow();
  return visits;
}

/** One statement, so that each diary agrees with its version. */
export async function loadDiaries(
  db: Db,
  specialistIds: string[],
  range: Span,
): Promise<VersionedDiary[]> {
  const from = new Date(range.start - MARGIN_MS);
  const to = new Date(range.end + MARGIN_MS);
  const [firstDate, lastDate] = [from, to].map(time =>
    time.toISOString().slice(0, 10),
  );
  const own = sql`specialist_id = profile.user_id`;
  const hours = sql`${minutes('start_time')} as "startMin", ${minutes('end_time')} as "endMin"`;
  const {rows} = await sql<VersionedDiary>`
    select user_id as specialist_id, diary_version as version,
      time_zone, buffer_min,
      ${listOf(sql`select weekday, ${hours} from availability_rules where ${own}`)} as rules,
      ${listOf(sql`
        select ${day('date')} as day, ${hours} from extra_hours
        where ${own} and date between ${firstDate} and ${lastDate}`)} as extra_hours,
      ${listOf(sql`
        select ${day('start_date')} as "firstDay", ${day('end_date')} as "lastDay"
        from time_off
        where ${own} and end_date >= ${firstDate} and start_date <= ${lastDate}`)} as time_off,
      ${listOf(sql`
        select ${ms('starts_at')} as start, ${ms('ends_at')} as end from blocks
        where ${own} and ends_at > ${from} and starts_at < ${to}`)} as blocks,
      ${visitsWhere(own, from, to)} as visits
    from specialist_profiles profile
    where user_id = any(${specialistIds}::uuid[])
  `.execute(db);
  return rows;
}

const cache = new LRUCache<string, {diary: VersionedDiary; loadedAt: number}>({
  maxSize: 100_000,
  sizeCalculation: ({diary}) =>
    20 + diary.visits.length + diary.blocks.length + diary.extraHours.length,
});

/** The diaries from now on, read from the database and kept for later requests. */
export async function reloadDiaries(
  db: Db,
  specialistIds: string[],
  now: Date,
): Promise<VersionedDiary[]> {
  const loadedAt = now.getTime();
  const range = {start: loadedAt, end: loadedAt + DIARY_REACH_MS};
  const diaries = await loadDiaries(db, specialistIds, range);
  for (const diary of diaries) cache.set(diary.specialistId, {diary, loadedAt});
  return diaries;
}

export interface DiaryKey {
  specialistId: string;
  diaryVersion: string;
}

/**
 * The diaries from now on, in the order asked for. The caller has just read
 * each version from the database, and every change draws a new random one, so
 * a cached diary cannot be stale in any process.
 */
export async function currentDiaries(
  db: Db,
  keys: DiaryKey[],
  now: Date,
): Promise<VersionedDiary[]> {
  const time = now.getTime();
  const diaries = new Map<string, VersionedDiary>();
  for (const {specialistId, diaryVersion} of keys) {
    const entry = cache.get(specialistId);
    if (
      entry?.diary.version === diaryVersion &&
      Math.abs(time - entry.loadedAt) < CACHE_LIFE_MS
    ) {
      diaries.set(specialistId, entry.diary);
    }
  }
  const ids = keys.map(key => key.specialistId);
  const missing = ids.filter(id => !diaries.has(id));
  if (missing.length > 0) {
    for (const diary of await reloadDiaries(db, missing, now)) {
      diaries.set(diary.specialistId, diary);
    }
  }
  return ids.map(id => diaries.get(id)!);
}

export async function currentDiary(
  db: Db,
  key: DiaryKey,
  now: Date,
): Promise<VersionedDiary> {
  const [diary] = await currentDiaries(db, [key], now);
  return diary!;
}

export async function readDiary(
  db: Db,
  specialistId: string,
  now: Date,
): Promise<Diary> {
  const key = await db
    .selectFrom('specialistProfiles')
    .select(['userId as specialistId', 'diaryVersion'])
    .where('userId', '=', specialistId)
    .executeTakeFirstOrThrow();
  return currentDiary(db, key, now);
}

/** For a query of profiles: those from which this start could have been stepped. */
export function formerEndsBefore(start: Date): RawBuilder<FormerEnd[]> {
  const margin = sql.lit(`${MARGIN_MS} ms`);
  return listOf(sql`
    select ${ms('ends_at')} as at, of_visit as "ofVisit" from former_ends
    where specialist_id = specialist_profiles.user_id
      and ends_at between ${start}::timestamptz - interval ${margin} and ${start}`);
}
