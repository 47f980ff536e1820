import {
  isPlanDay,
  planDays,
  shiftDate,
  type PlanSchedule,
  type SessionLogInput,
} from '@physio/contract';

/** A plan whose results include the logs that still wait on this device. */
export type TrackedPlan<Plan extends PlanSchedule = PlanSchedule> = Plan & {
  unsentDates?: string[];
};

export interface WorkoutDay {
  state: 'done' | 'partial' | 'missed' | 'todo' | 'rest';
  completed: number;
  total: number;
  unsent: boolean;
}

type Log = Pick<SessionLogInput, 'planId' | 'date' | 'completedItems'>;

export function withUnsentLogs<Plan extends PlanSchedule>(
  plan: Plan,
  logs: readonly Log[],
): TrackedPlan<Plan> {
  const own = logs.filter(log => log.planId === plan.id);
  const completedByDate = {...plan.completedByDate};
  for (const {date, completedItems} of own)
    completedByDate[date] = Math.max(
      completedByDate[date] ?? 0,
      completedItems,
    );
  return {...plan, completedByDate, unsentDates: own.map(log => log.date)};
}

export function workoutOn(
  plan: TrackedPlan,
  date: string,
  today: string,
): WorkoutDay {
  const logged = plan.completedByDate[date];
  const total = plan.itemCount;
  function state(): WorkoutDay['state'] {
    if (logged !== undefined) return logged >= total ? 'done' : 'partial';
    if (!isPlanDay(plan, date)) return 'rest';
    return date < today ? 'missed' : 'todo';
  }
  return {
    state: state(),
    completed: Math.min(logged ?? 0, total),
    total,
    unsent: plan.unsentDates?.includes(date) ?? false,
  };
}

/** From the dates, since a status that was cached may be days old. */
export function stageOf(
  plan: PlanSchedule,
  today: string,
): 'upcoming' | 'running' | 'finished' | 'archived' {
  if (plan.status === 'archived') return 'archived';
  if (today > plan.endDate) return 'finished';
  return today < plan.startDate ? 'upcoming' : 'running';
}

export function nextWorkoutDate(
  plan: PlanSchedule,
  today: string,
): string | undefined {
  const from = plan.startDate > today ? plan.startDate : shiftDate(today, 1);
  return planDays(plan, from, shiftDate(from, 6))[0];
}
