import type {Appointment, TimeOff} from '@physio/contract';
import {dayOf} from '@/components/kit';

export function isCancelled(visit: Appointment): boolean {
  return visit.status === 'cancelled';
}

export function startingOn<Item extends {start: string}>(
  day: string,
  items: readonly Item[],
): Item[] {
  return items.filter(item => dayOf(item.start) === day);
}

/** The entries that hold a date of the practice's. */
export function timeOffOn<Entry extends Omit<TimeOff, 'id'>>(
  date: string,
  entries: readonly Entry[],
): Entry[] {
  return entries.filter(
    ({startDate, endDate}) => startDate <= date && date <= endDate,
  );
}
