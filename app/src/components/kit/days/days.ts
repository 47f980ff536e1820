import dayjs from 'dayjs';
import {deviceFirstWeekday} from '@/lib/locale';

// A day is a 'YYYY-MM-DD' string, so days compare as text.
const PATTERN = 'YYYY-MM-DD';

export const FIRST_WEEKDAY = deviceFirstWeekday();

/** Weekday numbers in the order of the locale's week, where 0 is Sunday. */
export const WEEKDAYS: readonly number[] = Array.from(
  {length: 7},
  (_, index) => (FIRST_WEEKDAY + index) % 7,
);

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
  return addDays(day, -((dayjs(day).day() - FIRST_WEEKDAY + 7) % 7));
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
