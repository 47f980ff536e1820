import {
  ADDRESS_MESSAGE,
  calendarLimits,
  type BusyCalendar,
  type BusyCalendarInput,
} from '@physio/contract';
import {sql} from 'kysely';
import {calendarsChanged} from '../accounts/calendarAccess';
import {requireProfile} from '../diary/editDiary';
import {markSeen} from '../notifications/notify';
import {transactOnce} from '../platform/change';
import type {Caller, Context} from '../platform/context';
import type {Db, Row} from '../platform/database/schema';
import {found, Refusal} from '../platform/errors';
import {spend, type RateLimit} from '../platform/rateLimit';
import {FAILURE_MESSAGES} from './failures';
import {readCalendar} from './readCalendar';
import {nextDueAt, refreshWhere, summaryOf} from './refresh';
import {removeTimes, storeTimes} from './storeTimes';
import {webAddress} from './webAddress';

type Calendar = Row<'busyCalendars'>;

/** Each read calls on someone else's server, and may keep a thread for seconds. */
const READS: RateLimit = {name: 'calendar-reads', max: 30, windowMin: 10};

const refuseAddress = (message: string): Refusal =>
  new Refusal('invalid_input', message, {fields: {url: message}});

function present(calendar: Calendar): BusyCalendar {
  const {
    id,
    name,
    url,
    readAt,
    busyCount,
    unreadableCount,
    failure,
    failingSince,
  } = calendar;
  return {
    ...{id, name, busyCount, unreadableCount},
    host: webAddress(url)!.hostname,
    readAt: readAt.toISOString(),
    failure: failure && {
      cause: failure,
      message: FAILURE_MESSAGES[failure],
      since: failingSince!.toISOString(),
    },
  };
}

function calendarsOf(db: Db, specialist: Caller): Promise<Calendar[]> {
  return db
    .selectFrom('busyCalendars')
    .selectAll()
    .where('specialistId', '=', specialist.id)
    .orderBy('seq')
    .execute();
}

export async function listBusyCalendars(
  db: Db,
  specialist: Caller,
): Promise<BusyCalendar[]> {
  return (await calendarsOf(db, specialist)).map(present);
}

async function viewBusyCalendar(
  db: Db,
  specialist: Caller,
  id: string,
): Promise<BusyCalendar> {
  const calendars = await listBusyCalendars(db, specialist);
  return found(
    calendars.find(calendar => calendar.id === id),
    'calendar',
  );
}

/** The id of the calendar with this address. If there is none, there must be room for one. */
async function findOrRequireRoom(
  db: Db,
  specialist: Caller,
  address: URL,
): Promise<string | undefined> {
  const calendars = await calendarsOf(db, specialist);
  const same = calendars.find(
    ({url}) => webAddress(url)!.href === address.href,
  );
  if (!same && calendars.length >= calendarLimits.busyCalendars) {
    throw new Refusal(
      'limit_reached',
      `You can add at most ${calendarLimits.busyCalendars} calendars. Remove one first`,
    );
  }
  return same?.id;
}

export async function refreshBusyCalendar(
  ctx: Context,
  specialist: Caller,
  id: string,
): Promise<BusyCalendar> {
  await spend(ctx, READS, specialist.id);
  await refreshWhere(ctx, sql`id = ${id} and specialist_id = ${specialist.id}`);
  return viewBusyCalendar(ctx.db, specialist, id);
}

/** Stores nothing unless the first read succeeds. An address that is there already is read again. */
export async function addBusyCalendar(
  ctx: Context,
  specialist: Caller,
  {url, name}: BusyCalendarInput,
): Promise<BusyCalendar> {
  const address = webAddress(url);
  if (!address) throw refuseAddress(ADDRESS_MESSAGE);
  await requireProfile(ctx.db, specialist.id);
  const knownId = await findOrRequireRoom(ctx.db, specialist, address);
  if (knownId) return refreshBusyCalendar(ctx, specialist, knownId);

  await spend(ctx, READS, specialist.id);
  const outcome = await readCalendar(ctx, specialist.id, url);
  if ('failure' in outcome)
    throw refuseAddress(FAILURE_MESSAGES[outcome.failure]);
  const id = await transactOnce(ctx, specialist, [], async change => {
    const {trx, now} = change;
    const addedMeanwhileId = await findOrRequireRoom(trx, specialist, address);
    if (addedMeanwhileId) return addedMeanwhileId;
    const calendar = await trx
      .insertInto('busyCalendars')
      .values({
        specialistId: specialist.id,
        url,
        name,
        dueAt: nextDueAt(now),
        ...summaryOf(outcome, now),
      })
      .returning(['id', 'specialistId'])
      .executeTakeFirstOrThrow();
    await storeTimes(change, calendar, outcome.minutes);
    calendarsChanged(change, specialist.id);
    return calendar.id;
  });
  return viewBusyCalendar(ctx.db, specialist, id);
}

export function removeBusyCalendar(
  ctx: Context,
  specialist: Caller,
  id: string,
): Promise<void> {
  return transactOnce(ctx, specialist, [], async change => {
    const calendar = await change.trx
      .deleteFrom('busyCalendars')
      .where(eb => eb.and({id, specialistId: specialist.id}))
      .returning(['id', 'specialistId'])
      .executeTakeFirst();
    await removeTimes(change, found(calendar, 'calendar'));
    await markSeen(change, specialist.id, [id]);
    calendarsChanged(change, specialist.id);
  });
}
