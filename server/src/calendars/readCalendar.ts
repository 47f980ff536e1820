import {calendarLimits, DAY_MS, limits} from '@physio/contract';
import {sql} from 'kysely';
import {Piscina} from 'piscina';
import {PRODUCT_ID} from '../appointments/calendarFile';
import type {Context} from '../platform/context';
import type {Span} from '../scheduling/spans';
import type {BusyQuery} from './ical/busyTimes';
import type {Outcome} from './parserThread';
import type {ReadTask} from './readerThread';

const WEEK_MS = 7 * DAY_MS;

const reader = new Piscina<ReadTask, Outcome>({
  minThreads: 0,
  maxThreads: 1,
  concurrentTasksPerWorker: 100,
  // By default a thread sleeps between tasks, and its sockets and timers with it.
  atomics: 'disabled',
  idleTimeout: 30_000,
});

/**
 * From a week ago to past the last day on which a visit can be entered. It
 * moves once a week, so that the passing of time alone seldom changes a diary.
 */
function rangeToRead(now: Date): Span {
  const week = Math.floor(now.getTime() / WEEK_MS) * WEEK_MS;
  return {
    start: week - WEEK_MS,
    end: week + WEEK_MS + (limits.specialistHorizonDays + 2) * DAY_MS,
  };
}

async function queryFor(
  {db, clock}: Context,
  specialistId: string,
): Promise<BusyQuery> {
  const range = rangeToRead(clock.now());
  const practice = await db
    .selectFrom('specialistProfiles as profile')
    .innerJoin('users', 'id', 'userId')
    .select(['profile.timeZone', 'email'])
    .select(
      sql<string[]>`(
        select coalesce(json_agg(id), '[]') from appointments
        where specialist_id = ${specialistId} and starts_at > ${new Date(range.start)})`.as(
        'visitIds',
      ),
    )
    .where('id', '=', specialistId)
    .executeTakeFirstOrThrow();
  return {...practice, range, ownProduct: PRODUCT_ID};
}

/** Downloads and parses one outside calendar, within the time limit for both. It stores nothing. */
export async function readCalendar(
  ctx: Context,
  specialistId: string,
  address: string,
): Promise<Outcome> {
  const {calendarHosts, calendarReader} = ctx.config;
  const query = await queryFor(ctx, specialistId);
  const timeLimitMs = calendarLimits.readSec * 1000;
  return reader.run(
    {address, calendarHosts, timeLimitMs, query},
    {filename: calendarReader},
  );
}
