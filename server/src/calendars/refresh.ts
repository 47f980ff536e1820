import {
  calendarLimits,
  HOUR_MS,
  MINUTE_MS,
  type ReadFailureCause,
} from '@physio/contract';
import {sql, type Expression, type SqlBool, type Updateable} from 'kysely';
import {calendarsChanged} from '../accounts/calendarAccess';
import {markSeen, notify} from '../notifications/notify';
import {transact, type Change} from '../platform/change';
import {later} from '../platform/clock';
import type {Context} from '../platform/context';
import type {Row, Tables} from '../platform/database/schema';
import type {Job} from '../platform/dueWork';
import {readCalendar} from './readCalendar';
import {storeTimes} from './storeTimes';
import type {Reading} from './parserThread';

type Calendar = Row<'busyCalendars'>;
type Values = Updateable<Tables['busyCalendars']>;

/** Most failures pass by themselves, and are not worth a mail. */
const TELL_AFTER_MS = HOUR_MS;
const READS_AT_ONCE = 4;

export const nextDueAt = (now: Date): Date =>
  later(now, calendarLimits.refreshMin * MINUTE_MS);

/** What a calendar's row says of a read that succeeded. */
export function summaryOf(
  {minutes, timesDigest, unreadableCount}: Reading,
  now: Date,
): Pick<Calendar, 'readAt' | 'timesDigest' | 'busyCount' | 'unreadableCount'> {
  const endsAhead = minutes.filter(
    (edge, index) => index % 2 === 1 && edge * MINUTE_MS > now.getTime(),
  );
  return {
    readAt: now,
    timesDigest,
    busyCount: endsAhead.length,
    unreadableCount,
  };
}

async function afterSuccess(
  change: Change,
  calendar: Calendar,
  reading: Reading,
): Promise<Values> {
  if (reading.timesDigest !== calendar.timesDigest)
    await storeTimes(change, calendar, reading.minutes);
  if (calendar.failureTold)
    await markSeen(change, calendar.specialistId, [calendar.id]);
  return {
    ...summaryOf(reading, change.now),
    failure: null,
    failingSince: null,
    failureTold: false,
  };
}

async function afterFailure(
  change: Change,
  calendar: Calendar,
  failure: ReadFailureCause,
): Promise<Values> {
  const failingSince = calendar.failingSince ?? change.now;
  const failureTold =
    calendar.failureTold || later(failingSince, TELL_AFTER_MS) <= change.now;
  if (failureTold && !calendar.failureTold) {
    await notify(change, {
      kind: 'calendar',
      event: 'calendar_failing',
      userId: calendar.specialistId,
      refId: calendar.id,
      startsAt: calendar.readAt,
      byMail: true,
    });
  }
  return {failure, failingSince, failureTold};
}

/**
 * Reads the one calendar that the condition picks, and is false if there is
 * none. Moving its due time first keeps other processes from reading it too.
 */
export async function refreshWhere(
  ctx: Context,
  condition: Expression<SqlBool>,
): Promise<boolean> {
  const claim = await ctx.db
    .updateTable('busyCalendars')
    .set({dueAt: nextDueAt(ctx.clock.now()), readsBegun: sql`reads_begun + 1`})
    .where(condition)
    .returning(['id', 'specialistId', 'url', 'readsBegun'])
    .executeTakeFirst();
  if (!claim) return false;
  const {id, specialistId, url, readsBegun} = claim;
  const outcome = await readCalendar(ctx, specialistId, url);
  await transact(ctx, [specialistId], async change => {
    const calendar = await change.trx
      .selectFrom('busyCalendars')
      .selectAll()
      .where('id', '=', id)
      .where('lastReadStored', '<', readsBegun)
      .executeTakeFirst();
    // Meanwhile it was removed, or a later read has been stored.
    if (!calendar) return;
    const values =
      'failure' in outcome
        ? await afterFailure(change, calendar, outcome.failure)
        : await afterSuccess(change, calendar, outcome);
    await change.trx
      .updateTable('busyCalendars')
      .set({...values, lastReadStored: readsBegun})
      .where('id', '=', id)
      .execute();
    calendarsChanged(change, specialistId);
  });
  return true;
}

export function refreshDueCalendar(ctx: Context): Promise<boolean> {
  return refreshWhere(
    ctx,
    sql`id = (
      select id from busy_calendars where due_at <= ${ctx.clock.now()}
      order by due_at limit 1 for update skip locked)`,
  );
}

/** Several jobs share the work, so that one slow host does not hold up the rest. */
export const CALENDAR_JOBS: Job[] = Array.from({length: READS_AT_ONCE}, () => ({
  name: 'outside calendars',
  everyMs: 5000,
  run: refreshDueCalendar,
}));
