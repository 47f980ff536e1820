import {
  awaitsWorkout,
  DAY_MS,
  HOUR_MS,
  WORKOUT_REMINDER_HOUR,
  type Timetable,
} from '@physio/contract';
import {sql} from 'kysely';
import {notify, type Notice} from '../notifications/notify';
import {nextWorkoutReminder} from '../notifications/reminderTimes';
import {transact, type Change} from '../platform/change';
import type {Context} from '../platform/context';
import {isAnyOf} from '../platform/database/anyOf';
import {dateOfDay} from '../scheduling/days';
import {zoneNamed} from '../scheduling/zones';
import {dependantIn} from '../workouts/plans';

const BATCH = 50;
/** Later than this, after an outage, the evening is over. */
const STALE_MS = 4 * HOUR_MS;

interface Patient {
  userId: string;
  timeZone: string;
  lastDate: string | null;
}

type Plan = Timetable & {
  id: string;
  patientId: string;
  accountId: string | null;
  specialistId: string;
};

/** The plans that have not ended, with their logs around today. */
function runningPlans({trx, now}: Change, userIds: string[]): Promise<Plan[]> {
  // No zone's date is earlier than this.
  const yesterday = dateOfDay(Math.floor(now.getTime() / DAY_MS) - 1);
  return trx
    .selectFrom('workoutPlans as plan')
    .innerJoin('patients', 'patients.id', 'patientId')
    .selectAll('plan')
    .select('accountId')
    .select([
      sql<number>`(select count(*) from plan_items where plan_id = plan.id)`.as(
        'itemCount',
      ),
      sql<Timetable['completedByDate']>`(
        select coalesce(jsonb_object_agg(date, completed_items), '{}')
        from session_logs where plan_id = plan.id and date >= ${yesterday}
      )`.as('completedByDate'),
    ])
    .where(isAnyOf('accountId', userIds))
    .where('endDate', '>=', yesterday)
    .where('archivedOn', 'is', null)
    .orderBy('plan.createdAt')
    .execute();
}

interface Turn {
  userId: string;
  lastDate: string | null;
  dueAt: Date | null;
  notices: Notice[];
}

/** One reminder a date, even for a patient who flies west into 18:00 again. */
function takeTurn(patient: Patient, plans: Plan[], now: Date): Turn {
  const {userId, timeZone, lastDate} = patient;
  const zone = zoneNamed(timeZone);
  const day = zone.dayAt(now.getTime());
  const today = dateOfDay(day);
  const lateMs =
    now.getTime() - zone.instantAt(day, WORKOUT_REMINDER_HOUR * 60);
  const isTime = lateMs >= 0 && lateMs <= STALE_MS && today !== lastDate;
  const own = plans.filter(plan => plan.accountId === userId);
  const plan = isTime ? own.find(it => awaitsWorkout(it, today)) : undefined;
  const goesOn = own.some(({endDate}) => endDate >= today);
  return {
    userId,
    lastDate: plan ? today : lastDate,
    dueAt: goesOn ? nextWorkoutReminder(timeZone, now) : null,
    notices: plan
      ? [
          {
            userId,
            kind: 'workout',
            event: 'workout_due',
            refId: plan.id,
            fromId: plan.specialistId,
            patientId: dependantIn({...plan, accountId: userId}),
          },
        ]
      : [],
  };
}

/** The user locks make each turn happen once, however many processes find it. */
export async function sendWorkoutReminders(ctx: Context): Promise<boolean> {
  const found = await ctx.db
    .selectFrom('workoutReminders')
    .select('userId')
    .where('dueAt', '<=', ctx.clock.now())
    .orderBy('dueAt')
    .limit(BATCH)
    .execute();
  if (found.length === 0) return false;
  const userIds = found.map(({userId}) => userId);
  await transact(ctx, userIds, async change => {
    const {trx, now} = change;
    const patients = await trx
      .selectFrom('workoutReminders')
      .innerJoin('users', 'id', 'userId')
      .select(['userId', 'timeZone', 'lastDate'])
      .where(sql<boolean>`user_id = any(${userIds}::uuid[])`)
      .where('dueAt', '<=', now)
      .execute();
    const plans = await runningPlans(change, userIds);
    const turns = patients.map(patient => takeTurn(patient, plans, now));
    await sql`
      update workout_reminders set due_at = "dueAt", last_date = "lastDate"
      from json_to_recordset(${JSON.stringify(turns)}::text::json)
        as turn ("userId" uuid, "dueAt" timestamptz, "lastDate" date)
      where user_id = "userId" and user_id = any(${userIds}::uuid[])
    `.execute(trx);
    await notify(change, ...turns.flatMap(({notices}) => notices));
  });
  return true;
}
