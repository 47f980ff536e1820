import type {SessionLog} from '@physio/contract';
import {workoutsApi} from '@/api/workouts/queries';
import {store} from './store';

/** Ticks the day at once, and keeps the tick if the connection drops again. */
export function cacheSessionLog(log: SessionLog): void {
  store.dispatch(
    workoutsApi.util.updateQueryData('listMyPlans', undefined, plans => {
      const days = plans.find(plan => plan.id === log.planId)?.completedByDate;
      if (days)
        days[log.date] = Math.max(days[log.date] ?? 0, log.completedItems);
    }),
  );
}
