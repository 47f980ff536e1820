import {DAY_MS} from './limits';

export const ADHERENCE_DAYS = 7;
export const LOW_ADHERENCE_PERCENT = 50;

/** What decides a plan's days. Every date is on the patient's calendar. */
export interface Timetable {
  startDate: string;
  endDate: string;
  weekdays: number[];
  assignedOn: string;
  archivedOn: string | null;
  itemCount: number;
  /** For each date with a log, how many of the exercises were done. */
  completedByDate: Record<string, number>;
}

export interface Tally {
  completedItems: number;
  scheduledItems: number;
  /** Null when nothing was scheduled. */
  percent: number | null;
}

export function shiftDate(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

/** Before the day of its assigning, and from that of its archiving, a plan has only the days that were logged. */
export function isPlanDay(plan: Timetable, date: string): boolean {
  const wasAsked =
    date >= plan.assignedOn && (!plan.archivedOn || date < plan.archivedOn);
  return (
    date >= plan.startDate &&
    date <= plan.endDate &&
    plan.weekdays.includes(new Date(date).getUTCDay()) &&
    (wasAsked || date in plan.completedByDate)
  );
}

/** Both ends are included. */
export function planDays(
  plan: Timetable,
  from: string = plan.startDate,
  to: string = plan.endDate,
): string[] {
  const days: string[] = [];
  for (let date = from; date <= to; date = shiftDate(date, 1)) {
    if (isPlanDay(plan, date)) days.push(date);
  }
  return days;
}

function tally(
  plans: Timetable[],
  daysOf: (plan: Timetable) => string[],
): Tally {
  let completedItems = 0;
  let scheduledItems = 0;
  for (const plan of plans) {
    for (const date of daysOf(plan)) {
      const completed = plan.completedByDate[date] ?? 0;
      completedItems += Math.min(completed, plan.itemCount);
      scheduledItems += plan.itemCount;
    }
  }
  // Rounded down, so that 49.6% neither reads as 50% nor escapes the flag.
  const percent = scheduledItems
    ? Math.floor((100 * completedItems) / scheduledItems)
    : null;
  return {completedItems, scheduledItems, percent};
}

/** Over the whole plan: the days to come, and those that archiving cut off, included. */
export function planProgress(plan: Timetable): Tally {
  return tally([{...plan, archivedOn: null}], planDays);
}

/** Over today and the six days before it. Today counts once it is logged. */
export function adherenceOf(plans: Timetable[], today: string): Tally {
  const from = shiftDate(today, 1 - ADHERENCE_DAYS);
  return tally(plans, plan =>
    planDays(plan, from, today).filter(
      date => date < today || date in plan.completedByDate,
    ),
  );
}

export function isLowAdherence({percent}: Tally): boolean {
  return percent !== null && percent < LOW_ADHERENCE_PERCENT;
}
