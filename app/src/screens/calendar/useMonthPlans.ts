import {skipToken} from '@reduxjs/toolkit/query';
import {useListPlanSchedulesQuery} from '@/api/workouts/queries';
import {useMe, type QueryResult} from '@/hooks';
import {useMyPlans} from '@/hooks/workouts/usePlans';
import type {TrackedPlan} from '@/domain/workouts/workoutDays';
import {datesAround} from '@/hooks/calendar/useMonth';

/** The plans that may have a workout in the month around a day. */
export function useMonthPlans(day: string): QueryResult<TrackedPlan[]> {
  const isPatient = useMe().role === 'patient';
  const mine = useMyPlans();
  const assigned = useListPlanSchedulesQuery(
    isPatient ? skipToken : datesAround(day),
  );
  return isPatient ? mine : assigned;
}
