import {MINUTE_MS} from '@physio/contract';
import {overlaps, type Span} from './spans';
import type {Zone} from './zones';

/** A block that comes back. Its days and minutes are on the practice's clock. */
export interface Repeat {
  firstDay: number;
  lastDay: number | null;
  everyWeeks: number;
  startMin: number;
  /** It may lie past midnight. */
  endMin: number;
  skippedDays: number[];
}

export function repeatsOn(repeat: Repeat, day: number): boolean {
  return (
    repeat.firstDay <= day &&
    day <= (repeat.lastDay ?? Infinity) &&
    (day - repeat.firstDay) % (7 * repeat.everyWeeks) === 0 &&
    !repeat.skippedDays.includes(day)
  );
}

/** The times of a repeating block that reach into the range, each with its day. */
export function occurrencesOf(
  repeat: Repeat,
  zone: Zone,
  range: Span,
): (Span & {day: number})[] {
  const period = 7 * repeat.everyWeeks;
  const earliest = zone.dayAt(range.start - repeat.endMin * MINUTE_MS) - 1;
  const periodsPassed = Math.max(
    0,
    Math.floor((earliest - repeat.firstDay) / period),
  );
  const lastDay = zone.dayAt(range.end) + 1;
  const occurrences = [];
  for (
    let day = repeat.firstDay + periodsPassed * period;
    day <= lastDay;
    day += period
  ) {
    const start = zone.instantAt(day, repeat.startMin);
    const end = zone.instantAt(day, repeat.endMin);
    if (start < end && repeatsOn(repeat, day) && overlaps({start, end}, range))
      occurrences.push({day, start, end});
  }
  return occurrences;
}
