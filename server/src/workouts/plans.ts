import {planLimits, type Plan, type PlanInput} from '@physio/contract';
import {sql, type RawBuilder} from 'kysely';
import {readOwnPatient} from '../access/patients';
import {notify} from '../notifications/notify';
import {planWorkoutReminders} from '../notifications/reminderTimes';
import {transactOnce, type Change} from '../platform/change';
import type {Caller, Context} from '../platform/context';
import type {Db} from '../platform/database/schema';
import {found, invalidInput, Refusal} from '../platform/errors';
import {rooms} from '../platform/live';
import {inLibraryOf} from './exercises';
import {
  dateIn,
  getPlan,
  isActiveOn,
  isPlanOf,
  patientsToday,
  statusOn,
} from './planViews';

export interface PlanParties {
  patientId: string;
  accountId: string;
  specialistId: string;
}

export interface PlanState extends PlanParties {
  id: string;
  /** On the patient's calendar. */
  today: string;
  status: Plan['status'];
}

export async function readPlanStates(
  {trx, now}: Change,
  condition: RawBuilder<boolean>,
): Promise<PlanState[]> {
  const rows = await trx
    .selectFrom('workoutPlans')
    .innerJoin('patients', 'patients.id', 'patientId')
    .innerJoin('users', 'users.id', 'accountId')
    .select(['workoutPlans.id', 'endDate', 'archivedOn', 'timeZone'])
    .select(['patientId', 'users.id as accountId', 'specialistId'])
    .where(condition)
    .execute();
  return rows.map(row => {
    const today = dateIn(row.timeZone, now);
    return {...row, today, status: statusOn(today, row)};
  });
}

/** Finds one of the caller's plans, with both of its parties locked. */
export async function lockPlan(
  change: Change,
  caller: Caller,
  id: string,
): Promise<PlanState> {
  const [row] = await readPlanStates(
    change,
    sql`workout_plans.id = ${id} and ${isPlanOf(caller)}`,
  );
  const plan = found(row, 'plan');
  change.requireLocks([plan.accountId, plan.specialistId]);
  return plan;
}

export function announce(
  change: Change,
  {accountId, specialistId}: PlanParties,
): void {
  change.afterCommit('workouts', () =>
    change.ctx.live
      .to([rooms.user(accountId), rooms.user(specialistId)])
      .emit('workouts:changed'),
  );
}

/** Names the patient in an inbox entry, unless that is the account's holder. */
export function dependantIn({
  patientId,
  accountId,
}: PlanParties): string | undefined {
  return patientId === accountId ? undefined : patientId;
}

async function requireInLibrary(
  trx: Db,
  specialist: Caller,
  items: PlanInput['items'],
): Promise<void> {
  const ids = items.map(item => item.exerciseId);
  const known = await trx
    .selectFrom('exercises')
    .select('id')
    .where(sql<boolean>`id = any(${ids}::uuid[])`)
    .where(inLibraryOf(specialist))
    .execute();
  const index = ids.findIndex(id => !known.some(row => row.id === id));
  if (index < 0) return;
  throw invalidInput({
    [`items.${index}.exerciseId`]: 'This exercise is not in your library',
  });
}

async function requireUnderPlanLimit(
  trx: Db,
  {patientId, specialistId}: PlanParties,
  today: string,
): Promise<void> {
  const {count} = await trx
    .selectFrom('workoutPlans')
    .select(eb => eb.fn.countAll<number>().as('count'))
    .where('patientId', '=', patientId)
    .where('specialistId', '=', specialistId)
    .where(isActiveOn(today))
    .executeTakeFirstOrThrow();
  if (count < planLimits.activePlans) return;
  throw new Refusal(
    'limit_reached',
    `A patient can have ${planLimits.activePlans} active plans from you. Archive one first`,
  );
}

export async function createPlan(
  ctx: Context,
  specialist: Caller,
  {patientId, title, startDate, endDate, weekdays, items}: PlanInput,
): Promise<Plan> {
  const id = await transactOnce(ctx, specialist, [], async change => {
    const {trx, now} = change;
    const {accountId} = await readOwnPatient(trx, specialist, patientId);
    if (!accountId)
      throw new Refusal(
        'action_not_allowed',
        'A practice record has no plans. Invite the patient to the app first',
      );
    change.requireLocks([accountId]);
    const parties = {patientId, accountId, specialistId: specialist.id};
    await requireInLibrary(trx, specialist, items);
    const today = await patientsToday(trx, patientId, now);
    await requireUnderPlanLimit(trx, parties, today);
    const plan = await trx
      .insertInto('workoutPlans')
      .values({
        patientId,
        specialistId: specialist.id,
        title,
        startDate,
        endDate,
        weekdays: [...new Set(weekdays)].sort(),
        assignedOn: today,
        createdAt: now,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await trx
      .insertInto('planItems')
      .values(
        items.map((item, position) => ({...item, position, planId: plan.id})),
      )
      .execute();
    await planWorkoutReminders(change, accountId);
    await notify(change, {
      userId: accountId,
      patientId: dependantIn(parties),
      kind: 'workout',
      event: 'plan_assigned',
      refId: plan.id,
      fromId: specialist.id,
    });
    announce(change, parties);
    return plan.id;
  });
  return getPlan(ctx, specialist, id);
}

/** The accounts that have a plan which meets the condition, for themselves or a dependant. */
export async function accountsWithPlans(
  db: Db,
  condition: RawBuilder<boolean>,
): Promise<string[]> {
  const rows = await db
    .selectFrom('workoutPlans')
    .innerJoin('patients', 'patients.id', 'patientId')
    .select('accountId')
    .distinct()
    .where(condition)
    .execute();
  return rows.flatMap(row => row.accountId ?? []);
}
