import type {Plan} from '@physio/contract';
import {skipToken} from '@reduxjs/toolkit/query';
import {useGetPlanQuery, useListMyPlansQuery} from '@/api/workouts/queries';
import {useMe, useOutbox, type QueryResult} from '@/hooks';
import {withUnsentLogs, type TrackedPlan} from '@/domain/workouts/workoutDays';

/** A patient's plans. For a specialist it reads nothing. */
export function useMyPlans(): QueryResult<TrackedPlan<Plan>[]> {
  const isPatient = useMe().role === 'patient';
  const query = useListMyPlansQuery(isPatient ? undefined : skipToken);
  const unsent = useOutbox({names: ['logSession'], status: 'waiting'}).map(
    item => item.request.body,
  );
  return {
    ...query,
    currentData: query.currentData?.map(plan => withUnsentLogs(plan, unsent)),
  };
}

/** From the patient's own list where it can, since that is kept offline. */
export function usePlan(planId: string): QueryResult<TrackedPlan<Plan>> {
  const mine = useMyPlans();
  const listed = mine.currentData?.find(plan => plan.id === planId);
  const single = useGetPlanQuery(listed ? skipToken : planId);
  return listed ? {...mine, currentData: listed} : single;
}
