import {
  DAY_PART_TIMES,
  DAY_PARTS,
  minuteOfDay,
  windowsOf,
  type DayPart,
  type SlotList,
  type SuitableTimes,
} from '@physio/contract';
import {dayOf} from '@/components/kit';
import {suitsStart} from './suitableTimes';

export interface Slot {
  start: string;
  part: DayPart;
  /** It lies next to another visit, and so keeps the specialist's day compact. */
  isBest: boolean;
}

/** The days that have a slot, in order, on the device's clock. */
export type SlotDays = ReadonlyMap<string, readonly Slot[]>;

/** A day to show, and the stretch in which another may stand in for it. */
export interface DayAim {
  day: string;
  from: string;
  to: string;
}

/** Every start that can be booked, in order. Some best ones lie between the steps. */
export function allStarts({
  slots,
  best,
}: Pick<SlotList, 'slots' | 'best'>): string[] {
  return [...new Set([...slots, ...best])].sort();
}

/** For the picker's headings. The small hours are listed before the morning's times. */
function partOf(start: string): DayPart {
  const minute = new Date(start).getHours() * 60;
  return DAY_PARTS.find(part => minute < minuteOfDay(DAY_PART_TIMES[part].to))!;
}

/** Takes the starts in order. */
export function groupByDay(
  starts: readonly string[],
  best: ReadonlySet<string>,
): SlotDays {
  const days = new Map<string, Slot[]>();
  for (const start of starts) {
    const day = dayOf(start);
    const slots = days.get(day) ?? [];
    slots.push({start, part: partOf(start), isBest: best.has(start)});
    days.set(day, slots);
  }
  return days;
}

export function keepSuitable(days: SlotDays, times: SuitableTimes): SlotDays {
  const windows = windowsOf(times);
  const kept = new Map<string, Slot[]>();
  for (const [day, slots] of days) {
    const suitable = slots.filter(slot => suitsStart(windows, slot.start));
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
