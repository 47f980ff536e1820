import {VISIT_REMINDERS, WORKOUT_REMINDER_HOUR} from '@physio/contract';
import type {Change} from '../platform/change';
import {later} from '../platform/clock';
import {isAnyOf} from '../platform/database/anyOf';
import type {Row} from '../platform/database/schema';
import {zoneNamed} from '../scheduling/zones';

type Visit = Pick<Row<'appointments'>, 'id' | 'status' | 'startsAt'>;

export function remindersAhead(
  {id, status, startsAt}: Visit,
  now: Date,
): Row<'visitReminders'>[] {
  if (status !== 'confirmed') return [];
  return VISIT_REMINDERS.map(({event, leadMs}) => ({
    appointmentId: id,
    event,
    dueAt: later(startsAt, -leadMs),
  })).filter(({dueAt}) => dueAt > now);
}

/** Call it when a visit's status or time has changed. */
export async function planVisitReminders(
  {trx, now}: Change,
  visits: Visit[],
): Promise<void> {
  await trx
    .deleteFrom('visitReminders')
    .where(
      isAnyOf(
        'appointmentId',
        visits.map(visit => visit.id),
      ),
    )
    .execute();
  const ahead = visits.flatMap(visit => remindersAhead(visit, now));
  if (ahead.length > 0) {
    await trx.insertInto('visitReminders').values(ahead).execute();
  }
}

export function nextWorkoutReminder(timeZone: string, after: Date): Date {
  const zone = zoneNamed(timeZone);
  const today = zone.dayAt(after.getTime());
  const on = (day: number): Date =>
    new Date(zone.instantAt(day, WORKOUT_REMINDER_HOUR * 60));
  return on(today) > after ? on(today) : on(today + 1);
}

/** Call it when a patient's plans or time zone have changed. */
export async function planWorkoutReminders(
  {trx, now}: Pick<Change, 'trx' | 'now'>,
  userId: string,
): Promise<void> {
  const {timeZone} = await trx
    .selectFrom('users')
    .select('timeZone')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const dueAt = nextWorkoutReminder(timeZone, now);
  await trx
    .insertInto('workoutReminders')
    .values({userId, dueAt})
    .onConflict(conflict =>
      conflict
        .column('userId')
        .doUpdateSet({dueAt})
        // One that is due already is about to be sent, and then plans the next.
        .where(eb =>
          eb('workoutReminders.dueAt', 'is', null).or(
            'workoutReminders.dueAt',
            '>',
            now,
          ),
        ),
    )
    .execute();
}
