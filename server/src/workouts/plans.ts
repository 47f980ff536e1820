import {planLimits, type Plan, type PlanInput} from '@physio/contract';
import {sql} from 'kysely';
import {notify} from '../notifications/notify';
import {planWorkoutReminders} from '../notifications/reminderTimes';
import {transactOnce, type Change} from '../platform/change';
import type {Caller, Context} from '../platform/context';
import type {Db} from '../platform/database/schema';
import {found, invalidInput, Refusal} from '../platform/errors';
import {rooms} from '../platform/live';
import {inLibraryOf} from './exercises';
import {requireLinked} from './patients';
import {dateIn, getPlan, isPlanOf, isActiveOn} from './planViews';

export interface PlanParties {
  patientId: string;
  specialistId: string;
}

/** Finds one of the caller's plans, with both of its parties locked. */
export async function lockPlan(
  change: Change,
  caller: Caller,
  id: string,
): Promise<PlanParties & {today: string}> {
  const row = await change.trx
    .selectFrom('workoutPlans')
    .innerJoin('users', 'users.id', 'patientId')
    .select(['patientId', 'specialistId', 'timeZone'])
    .where('workoutPlans.id', '=', id)
    .where(isPlanOf(caller))
    .executeTakeFirst();
  const {timeZone, ...parties} = found(row, 'plan');
  change.requireLocks([parties.patientId, parties.specialistId]);
  return {...parties, today: dateIn(timeZone, change.now)};
}

export function announce(
  change: Change,
  {patientId, specialistId}: PlanParties,
): void {
  change.afterCommit('workouts', () =>
    change.ctx.live
      .to([rooms.user(patientId), rooms.user(specialistId)])
      .emit('workouts:changed'),
  );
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

async function requireRoom(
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
  const parties = {patientId, specialistId: specialist.id};
  const id = await transactOnce(ctx, specialist, [patientId], async change => {
    const {trx, now} = change;
    const {timeZone} = await requireLinked(trx, specialist, patientId);
    await requireInLibrary(trx, specialist, items);
    await requireRoom(trx, parties, dateIn(timeZone, now));
    const plan = await trx
      .insertInto('workoutPlans')
      .values({
        ...parties,
        title,
        startDate,
        endDate,
        weekdays: [...new Set(weekdays)].sort(),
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
    await planWorkoutReminders(change, patientId);
    await notify(change, {
      userId: patientId,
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

export async function archivePlan(
  ctx: Context,
  specialist: Caller,
  id: string,
): Promise<Plan> {
  await transactOnce(ctx, specialist, [], async change => {
    const plan = await lockPlan(change, specialist, id);
    const {numUpdatedRows} = await change.trx
      .updateTable('workoutPlans')
      .set({archivedOn: plan.today})
      .where('id', '=', id)
      .where('archivedOn', 'is', null)
      .executeTakeFirst();
    if (numUpdatedRows === 0n) return;
    await notify(change, {
      userId: plan.patientId,
      kind: 'workout',
      event: 'plan_changed',
      refId: id,
      fromId: specialist.id,
    });
    announce(change, plan);
  });
  return getPlan(ctx, specialist, id);
}
