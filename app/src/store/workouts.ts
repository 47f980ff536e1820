import type {SessionLog} from '@physio/contract';
import {workoutsApi} from '@/api/workouts/queries';
import {withLog} from '@/domain/workouts/workoutDays';
import {store} from './store';

/** Ticks the day at once, and keeps the tick if the connection drops again. */
export function cacheSessionLog(log: SessionLog): void {
  store.dispatch(
    workoutsApi.util.updateQueryData('listMyPlans', undefined, plans =>
      plans.map(plan => (plan.id === log.planId ? withLog(plan, log) : plan)),
    ),
  );
}
