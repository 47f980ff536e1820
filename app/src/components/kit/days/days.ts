import dayjs from 'dayjs';

// A day is a 'YYYY-MM-DD' string, so days compare as text.
const PATTERN = 'YYYY-MM-DD';

/** Weekday numbers in the order shown, where 0 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0] as const;

/** The day on which an instant falls in the device's zone; today unless given. */
export function dayOf(instant?: string | number | Date): string {
  return dayjs(instant).format(PATTERN);
}

export function addDays(day: string, count: number): string {
  return dayjs(day).add(count, 'day').format(PATTERN);
}

/** The first day of the month that lies `offset` months from the day's own. */
export function monthStart(day: string, offset = 0): string {
  return dayjs(day).startOf('month').add(offset, 'month').format(PATTERN);
}

export function weekStart(day: string): string {
  return addDays(day, -((dayjs(day).day() - WEEKDAYS[0] + 7) % 7));
}

export function weekOf(day: string): string[] {
  const first = weekStart(day);
  return WEEKDAYS.map((_, index) => addDays(first, index));
}

export function clampDay(day: string, min?: string, max?: string): string {
  if (min !== undefined && day < min) return min;
  if (max !== undefined && day > max) return max;
  return day;
}
