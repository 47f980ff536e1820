import {calendarLimits, DAY_MS, limits} from '@physio/contract';
import {sql} from 'kysely';
import {Piscina} from 'piscina';
import {PRODUCT_ID} from '../appointments/calendarFile';
import type {Context} from '../platform/context';
import type {Span} from '../scheduling/spans';
import {download} from './download';
import {ReadFailure} from './failures';
import type {BusyQuery} from './ical/busyTimes';
import type {Outcome, ParseTask} from './worker';

const WEEK_MS = 7 * DAY_MS;

/** Parsing runs in threads, so that no rule holds up requests. One that runs out of time or memory is ended. */
const parsers = new Piscina<ParseTask, Outcome>({
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 30_000,
  // On a busy Linux machine, requests get the processor first.
  niceIncrement: 5,
  resourceLimits: {maxOldGenerationSizeMb: 192},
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
  const {calendarHosts, calendarWorker} = ctx.config;
  const query = await queryFor(ctx, specialistId);
  const signal = AbortSignal.timeout(calendarLimits.readSec * 1000);
  try {
    const bytes = await download(address, calendarHosts, signal);
    return await parsers.run(
      {bytes, query},
      {filename: calendarWorker, transferList: [bytes.buffer], signal},
    );
  } catch (error) {
    if (error instanceof ReadFailure) return {failure: error.cause};
    if (signal.aborted) return {failure: 'too_slow'};
    if ((error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY')
      return {failure: 'too_complex'};
    throw error;
  }
}
