import {
  dayPartOf,
  suits,
  type DayPart,
  type SuitableTimes,
} from '@physio/contract';
import dayjs from 'dayjs';
import {dayOf} from '@/components/kit';

export interface Slot {
  start: string;
  part: DayPart;
}

/** The days that have a slot, in order, on the device's clock. */
export type SlotDays = ReadonlyMap<string, readonly Slot[]>;

/** A day to show, and the stretch in which another may stand in for it. */
export interface DayAim {
  day: string;
  from: string;
  to: string;
}

export function groupByDay(starts: readonly string[]): SlotDays {
  const days = new Map<string, Slot[]>();
  for (const start of starts) {
    const day = dayOf(start);
    const slots = days.get(day) ?? [];
    slots.push({start, part: dayPartOf(new Date(start).getHours())});
    days.set(day, slots);
  }
  return days;
}

export function keepSuitable(days: SlotDays, times: SuitableTimes): SlotDays {
  const kept = new Map<string, Slot[]>();
  for (const [day, slots] of days) {
    const weekday = dayjs(day).day();
    const suitable = slots.filter(slot => suits(times, weekday, slot.part));
    if (suitable.length > 0) kept.set(day, suitable);
  }
  return kept;
}

export function firstFreeDay(days: SlotDays, from: string): string | undefined {
  return [...days.keys()].find(day => day >= from);
}

/** The day aimed at if it has slots, or else the stretch's first that has. */
export function landingDay(days: SlotDays, aim: DayAim): string {
  if (days.has(aim.day)) return aim.day;
  const first = firstFreeDay(days, aim.from);
  return first !== undefined && first <= aim.to ? first : aim.day;
}
