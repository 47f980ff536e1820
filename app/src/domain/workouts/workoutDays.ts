import {
  isPlanDay,
  planDays,
  shiftDate,
  type Plan as WholePlan,
  type PlanSchedule,
  type SessionLog,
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

type Log = Pick<SessionLog, 'planId' | 'date' | 'completedItems'> &
  Partial<Pick<SessionLog, 'doneItems'>>;
type Results = Pick<WholePlan, 'id' | 'completedByDate'> &
  Partial<Pick<WholePlan, 'doneItemsByDate'>>;

/** Counts a log as the server does: the exercises that a day's logs name add up. */
export function withLog<Plan extends Results>(
  plan: Plan,
  {date, completedItems, doneItems}: Log,
): Plan {
  const earlier = plan.doneItemsByDate?.[date] ?? [];
  const done = [...new Set([...earlier, ...(doneItems ?? [])])];
  const counts = [plan.completedByDate[date] ?? 0, completedItems, done.length];
  return {
    ...plan,
    completedByDate: {...plan.completedByDate, [date]: Math.max(...counts)},
    doneItemsByDate: {...plan.doneItemsByDate, [date]: done},
  };
}

export function withUnsentLogs<Plan extends Results>(
  plan: Plan,
  logs: readonly Log[],
): Plan & {unsentDates: string[]} {
  const own = logs.filter(log => log.planId === plan.id);
  return {...own.reduce(withLog, plan), unsentDates: own.map(log => log.date)};
}

/** The exercises that a session on this day need not repeat. None once all are done. */
export function doneEarlier(plan: WholePlan, date: string): number[] {
  const isPartial = (plan.completedByDate[date] ?? 0) < plan.itemCount;
  return (isPartial && plan.doneItemsByDate[date]) || [];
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
