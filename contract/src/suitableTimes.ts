import {z} from 'zod';
import {weekday} from './fields';

export const DAY_PARTS = ['morning', 'afternoon', 'evening'] as const;
export type DayPart = (typeof DAY_PARTS)[number];

/** Half-open hours on the patient's clock. A visit belongs where it starts. */
export const DAY_PART_HOURS: Record<DayPart, {from: number; to: number}> = {
  morning: {from: 0, to: 12},
  afternoon: {from: 12, to: 17},
  evening: {from: 17, to: 24},
};

export const dayPart = z.enum(DAY_PARTS);

/** An empty list leaves that side open. */
export const suitableTimes = z.object({
  weekdays: z.array(weekday).max(7),
  dayParts: z.array(dayPart).max(DAY_PARTS.length),
});
export type SuitableTimes = z.output<typeof suitableTimes>;

export function dayPartOf(hour: number): DayPart {
  return DAY_PARTS.find(part => hour < DAY_PART_HOURS[part].to) ?? 'evening';
}

export function suits(
  times: SuitableTimes,
  day: number,
  part: DayPart,
): boolean {
  return (
    (times.weekdays.length === 0 || times.weekdays.includes(day)) &&
    (times.dayParts.length === 0 || times.dayParts.includes(part))
  );
}
