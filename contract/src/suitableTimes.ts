import {z} from 'zod';
import {clockTime, weekday} from './fields';

export const DAY_PARTS = ['morning', 'afternoon', 'evening'] as const;
export type DayPart = (typeof DAY_PARTS)[number];

/** On the patient's clock. The small hours belong to no part. */
export const DAY_PART_TIMES: Record<DayPart, {from: string; to: string}> = {
  morning: {from: '05:00', to: '12:00'},
  afternoon: {from: '12:00', to: '17:00'},
  evening: {from: '17:00', to: '24:00'},
};
export const WHOLE_DAY = {from: '00:00', to: '24:00'};
export const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];
export const MAX_SUITABLE_WINDOWS = 7;

export const dayPart = z.enum(DAY_PARTS);

/** A visit suits if it starts on one of the weekdays, at `from` or later and before `to`. */
export const suitableWindow = z
  .object({
    weekdays: z.array(weekday).min(1, 'Choose at least one day').max(7),
    from: clockTime,
    to: clockTime,
  })
  .refine(({from, to}) => from < to, {
    path: ['to'],
    error: 'End after the start',
  });
export type SuitableWindow = z.output<typeof suitableWindow>;

/** A time suits if either form has it. With nothing in either, every time suits. */
export const suitableTimes = z.object({
  /** The short form: these parts of these days. An empty list leaves that side open. */
  weekdays: z.array(weekday).max(7),
  dayParts: z.array(dayPart).max(DAY_PARTS.length),
  windows: z.array(suitableWindow).max(MAX_SUITABLE_WINDOWS).optional(),
});
export type SuitableTimes = z.output<typeof suitableTimes>;

/** Both forms as windows. There are none if every time suits. */
export function windowsOf({
  weekdays,
  dayParts,
  windows = [],
}: SuitableTimes): SuitableWindow[] {
  if (weekdays.length === 0 && dayParts.length === 0) return windows;
  const days = weekdays.length > 0 ? weekdays : EVERY_WEEKDAY;
  const parts = DAY_PARTS.filter(part => dayParts.includes(part));
  const times =
    parts.length > 0 ? parts.map(part => DAY_PART_TIMES[part]) : [WHOLE_DAY];
  return [...times.map(time => ({weekdays: days, ...time})), ...windows];
}

/** 'HH:mm' as minutes since midnight. */
export function minuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function suits(
  windows: readonly SuitableWindow[],
  day: number,
  minute: number,
): boolean {
  return (
    windows.length === 0 ||
    windows.some(
      ({weekdays, from, to}) =>
        weekdays.includes(day) &&
        minuteOfDay(from) <= minute &&
        minute < minuteOfDay(to),
    )
  );
}

/** A window in a query string: "12345_17:30_24:00" is Monday to Friday from 17:30. */
export function windowInQuery({weekdays, from, to}: SuitableWindow): string {
  return [weekdays.join(''), from, to].join('_');
}

export const windowFromQuery = z.string().refine(value => {
  return suitableWindow.safeParse(readWindow(value)).success;
}, 'Use a window such as 12345_17:30_24:00');

export function readWindow(inQuery: string): SuitableWindow {
  const [days = '', from = '', to = ''] = inQuery.split('_');
  return {weekdays: [...days].map(Number), from, to};
}
