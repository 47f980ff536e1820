import type {Plan} from '@physio/contract';
import {sql} from 'kysely';
import {notify, type Notice} from '../notifications/notify';
import {transactOnce, type Change} from '../platform/change';
import type {Caller, Context} from '../platform/context';
import {isAnyOf} from '../platform/database/anyOf';
import {
  accountsWithPlans,
  announce,
  dependantIn,
  lockPlan,
  readPlanStates,
  type PlanState,
} from './plans';
import {getPlan} from './planViews';

async function archive(change: Change, plans: PlanState[]): Promise<void> {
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
  const stopped = plans.filter(plan => plan.status === 'active');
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
    const plan = await lockPlan(change, specialist, id);
    if (plan.status !== 'archived') await archive(change, [plan]);
  });
  return getPlan(ctx, specialist, id);
}

/** A rejected specialist can neither see that a plan hurts nor stop it. */
export async function archiveActivePlans(
  change: Change,
  specialistId: string,
): Promise<void> {
  const plans = await readPlanStates(
    change,
    sql`specialist_id = ${specialistId} and archived_on is null`,
  );
  await archive(
    change,
    plans.filter(plan => plan.status === 'active'),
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
