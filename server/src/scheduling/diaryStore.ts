import {DAY_MS, HOUR_MS, limits, MINUTE_MS} from '@physio/contract';
import {sql, type RawBuilder} from 'kysely';
import {LRUCache} from 'lru-cache';
import {later} from '../platform/clock';
import type {Db} from '../platform/database/schema';
import {
  bookedSpans,
  epochDay,
  epochMs,
  listOf,
  MARGIN_MS,
  patientVisits,
  REPEAT_COLUMNS,
  type DateRange,
} from './diarySql';
import {occurrencesOf, type Repeat} from './repeats';
import type {BookedSpan, Diary} from './slots';
import {byStart, merge, overlaps, type Span} from './spans';
import {zoneNamed} from './zones';

/** How far ahead a loaded diary reaches. Search's index covers this much. */
export const DIARY_REACH_MS = (limits.bookingHorizonDays + 7) * DAY_MS;

const CACHE_LIFE_MS = 12 * HOUR_MS;

export interface VersionedDiary extends Diary {
  specialistId: string;
  version: string;
}

/** Where the visits start that can stand in the way of a new booking. */
export function patientRange(now: Date): DateRange {
  return {
    from: later(now, -limits.maxDurationMin * MINUTE_MS),
    to: later(now, DIARY_REACH_MS),
  };
}

export async function readPatientVisits(
  db: Db,
  patientId: string,
  now: Date,
): Promise<BookedSpan[]> {
  const {visits} = await db
    .selectNoFrom(patientVisits(patientId, patientRange(now)).as('visits'))
    .executeTakeFirstOrThrow();
  return visits;
}

const minutes = (column: string): RawBuilder<number> =>
  sql.raw(`date_part('epoch', ${column}) / 60`);

/** Lets a calendar's year of busy times be cut to whole pairs around a range. */
const edgesUpTo = (time: Date): RawBuilder<number> =>
  sql`width_bucket(${Math.floor(time.getTime() / MINUTE_MS)}::int, minutes)`;

interface StoredDiary extends Omit<VersionedDiary, 'busy'> {
  repeats: Repeat[];
  /** One list for each outside calendar. */
  busyMinutes: number[][];
}

function busySpans(calendars: number[][], range: Span): Span[] {
  const spans: Span[] = [];
  for (const edges of calendars) {
    for (let index = 0; index < edges.length; index += 2) {
      const span = {
        start: edges[index]! * MINUTE_MS,
        end: edges[index + 1]! * MINUTE_MS,
      };
      if (overlaps(span, range)) spans.push(span);
    }
  }
  return merge(spans);
}

function unfold(
  {repeats, busyMinutes, ...diary}: StoredDiary,
  range: Span,
): VersionedDiary {
  const zone = zoneNamed(diary.timeZone);
  const repeated = repeats.flatMap(repeat =>
    occurrencesOf(repeat, zone, range),
  );
  return {
    ...diary,
    blocks: [
      ...diary.blocks,
      ...repeated.map(({start, end}) => ({start, end})),
    ].sort(byStart),
    busy: busySpans(busyMinutes, range),
  };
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
  const hours = sql`${minutes('start_time')} as "startMin", ${minutes('end_time')} as "endMin", mode`;
  const {rows} = await sql<StoredDiary>`
    select user_id as specialist_id, diary_version as version,
      time_zone, buffer_min, marks_best_times,
      ${listOf(sql`select weekday, ${hours} from availability_rules where ${own}`)} as rules,
      ${listOf(sql`
        select ${epochDay('date')} as day, ${hours} from extra_hours
        where ${own} and date between ${firstDate} and ${lastDate}`)} as extra_hours,
      ${listOf(sql`
        select ${epochDay('start_date')} as "firstDay", ${epochDay('end_date')} as "lastDay"
        from time_off
        where ${own} and end_date >= ${firstDate} and start_date <= ${lastDate}`)} as time_off,
      ${listOf(sql`
        select ${epochMs('starts_at')} as start, ${epochMs('ends_at')} as end from blocks
        where ${own} and ends_at > ${from} and starts_at < ${to}`)} as blocks,
      ${listOf(sql`
        select ${REPEAT_COLUMNS} from repeating_blocks
        where ${own} and (last_date is null or last_date >= ${firstDate})`)} as repeats,
      (select coalesce(json_agg(minutes[${edgesUpTo(from)} / 2 * 2 + 1 : (${edgesUpTo(to)} + 1) / 2 * 2]), '[]')
        from busy_times where ${own}) as busy_minutes,
      ${bookedSpans(own, {from, to})} as visits
    from specialist_profiles profile
    where user_id = any(${specialistIds}::uuid[])
  `.execute(db);
  return rows.map(row =>
    unfold(row, {start: from.getTime(), end: to.getTime()}),
  );
}

/** One diary over any range, read from the database and not kept. */
export async function loadDiary(
  db: Db,
  specialistId: string,
  range: Span,
): Promise<VersionedDiary> {
  const [diary] = await loadDiaries(db, [specialistId], range);
  return diary!;
}

const cache = new LRUCache<string, {diary: VersionedDiary; loadedAt: number}>({
  maxSize: 100_000,
  sizeCalculation: ({diary}) =>
    20 +
    diary.visits.length +
    diary.blocks.length +
    diary.busy.length +
    diary.extraHours.length,
});

export function bookableReach(now: Date): Span {
  return {start: now.getTime(), end: now.getTime() + DIARY_REACH_MS};
}

/** The diaries from now on, read from the database and kept for later requests. */
export async function reloadDiaries(
  db: Db,
  specialistIds: string[],
  now: Date,
): Promise<VersionedDiary[]> {
  const loadedAt = now.getTime();
  const diaries = await loadDiaries(db, specialistIds, bookableReach(now));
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
