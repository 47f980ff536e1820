import type {AvailabilityRule} from '@physio/contract';
import {
  addMinutes,
  END_OF_DAY,
  type TimeWindow,
} from '@/domain/calendar/wallClock';

const WORKING_DAY: TimeWindow = {startTime: '09:00', endTime: '17:00'};
const BREAK_MIN = 60;
const NEW_WINDOW_MIN = 180;

/** In order, with those of one mode that touch or overlap joined, as the slots treat them. */
function joinWindows(windows: readonly TimeWindow[]): TimeWindow[] {
  const joined: TimeWindow[] = [];
  const sorted = [...windows].sort((a, b) =>
    a.startTime.localeCompare(b.startTime),
  );
  for (const {startTime, endTime, ...window} of sorted) {
    const mode = window.mode ?? undefined;
    const last = joined.filter(each => each.mode === mode).at(-1);
    if (!last || last.endTime < startTime)
      joined.push({startTime, endTime, mode});
    else if (last.endTime < endTime) last.endTime = endTime;
  }
  return joined;
}

export function windowsOn(
  rules: readonly AvailabilityRule[],
  weekday: number,
): TimeWindow[] {
  return joinWindows(rules.filter(rule => rule.weekday === weekday));
}

/** The week's rules, with each of `weekdays` given exactly these windows. */
export function withWindows(
  rules: readonly AvailabilityRule[],
  weekdays: readonly number[],
  windows: readonly TimeWindow[],
): AvailabilityRule[] {
  return [
    ...rules.filter(rule => !weekdays.includes(rule.weekday)),
    ...weekdays.flatMap(weekday =>
      joinWindows(windows).map(window => ({weekday, ...window})),
    ),
  ];
}

/** A likely next window: after a break, or left blank when the day is full. */
export function nextWindow(windows: readonly TimeWindow[]): TimeWindow {
  const lastEnd = windows
    .map(window => window.endTime)
    .sort()
    .at(-1);
  if (!lastEnd) return WORKING_DAY;
  const startTime = addMinutes(lastEnd, BREAK_MIN);
  return startTime === END_OF_DAY
    ? {startTime: '', endTime: ''}
    : {startTime, endTime: addMinutes(startTime, NEW_WINDOW_MIN)};
}
