import type {Plan} from '@physio/contract';
import {sql, type RawBuilder} from 'kysely';
import {notify, type Notice} from '../notifications/notify';
import {transactOnce, type Change} from '../platform/change';
import type {Caller, Context} from '../platform/context';
import {isAnyOf} from '../platform/database/anyOf';
import {
  accountsWithPlans,
  announce,
  dependantIn,
  lockPlan,
  type PlanParties,
} from './plans';
import {dateIn, getPlan} from './planViews';

interface UnarchivedPlan extends PlanParties {
  id: string;
  /** On the patient's calendar. */
  today: string;
  isActive: boolean;
}

async function unarchivedPlans(
  {trx, now}: Change,
  condition: RawBuilder<boolean>,
): Promise<UnarchivedPlan[]> {
  const rows = await trx
    .selectFrom('workoutPlans')
    .innerJoin('patients', 'patients.id', 'patientId')
    .innerJoin('users', 'users.id', 'accountId')
    .select(['workoutPlans.id', 'endDate', 'timeZone'])
    .select(['patientId', 'users.id as accountId', 'specialistId'])
    .where(condition)
    .where('archivedOn', 'is', null)
    .execute();
  return rows.map(({endDate, timeZone, ...plan}) => {
    const today = dateIn(timeZone, now);
    return {...plan, today, isActive: endDate >= today};
  });
}

async function archive(change: Change, plans: UnarchivedPlan[]): Promise<void> {
  change.requireLocks(plans.map(plan => plan.accountId));
  for (const today of new Set(plans.map(plan => plan.today))) {
    const ids = plans.filter(plan => plan.today === today).map(plan => plan.id);
    await change.trx
      .updateTable('workoutPlans')
      .set({archivedOn: today})
      .where(isAnyOf('id', ids))
      .execute();
  }
  for (const plan of plans) announce(change, plan);
  // A plan that had run out leaves nothing to stop.
  const stopped = plans.filter(plan => plan.isActive);
  await notify(
    change,
    ...stopped.map((plan): Notice => ({
      userId: plan.accountId,
      patientId: dependantIn(plan),
      kind: 'workout',
      event: 'plan_changed',
      refId: plan.id,
      fromId: plan.specialistId,
      byMail: true,
    })),
  );
}

export async function archivePlan(
  ctx: Context,
  specialist: Caller,
  id: string,
): Promise<Plan> {
  await transactOnce(ctx, specialist, [], async change => {
    await lockPlan(change, specialist, id);
    const plans = await unarchivedPlans(change, sql`workout_plans.id = ${id}`);
    await archive(change, plans);
  });
  return getPlan(ctx, specialist, id);
}

/** A rejected specialist can neither see that a plan hurts nor stop it. */
export async function archiveActivePlans(
  change: Change,
  specialistId: string,
): Promise<void> {
  const plans = await unarchivedPlans(
    change,
    sql`specialist_id = ${specialistId}`,
  );
  await archive(
    change,
    plans.filter(plan => plan.isActive),
  );
}

/** Call it before a specialist's plans are erased with their account. */
export async function announceErasedPlans(
  change: Change,
  specialistId: string,
): Promise<void> {
  const accountIds = await accountsWithPlans(
    change.trx,
    sql`specialist_id = ${specialistId}`,
  );
  await notify(
    change,
    ...accountIds.map((userId): Notice => ({
      userId,
      kind: 'workout',
      event: 'plans_erased',
      refId: userId,
      byMail: true,
    })),
  );
}
