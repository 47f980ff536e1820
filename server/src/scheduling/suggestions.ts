import {suits, windowsOf, type SuitableTimes} from '@physio/contract';
import {weekdayOf} from './days';
import type {Starts} from './slots';
import {zoneNamed} from './zones';

export const SUGGESTIONS = 3;

/** Whether a start is among an account's suitable times. */
export type Suits = (start: number) => boolean;

export function suitsOf(
  times: SuitableTimes | null,
  timeZone: string | null,
): Suits {
  if (!times || !timeZone) return () => true;
  const zone = zoneNamed(timeZone);
  const windows = windowsOf(times);
  return start =>
    suits(windows, weekdayOf(zone.dayAt(start)), zone.minuteAt(start));
}

export interface Preference {
  suits: Suits;
  /** How far a start is from what the patient asked for. Less is better. */
  distance: (start: number) => number;
}

/**
 * The order of every suggestion: suitable times, then the nearest to the
 * patient's wish, then best times, then the earliest.
 */
export function rankStarts(
  {slots, best}: Starts,
  {suits, distance}: Preference,
  count = SUGGESTIONS,
): number[] {
  const isBest = new Set(best);
  return [...new Set([...slots, ...best])]
    .map(start => ({
      start,
      isSuitable: suits(start),
      distance: distance(start),
    }))
    .sort(
      (a, b) =>
        Number(b.isSuitable) - Number(a.isSuitable) ||
        a.distance - b.distance ||
        Number(isBest.has(b.start)) - Number(isBest.has(a.start)) ||
        a.start - b.start,
    )
    .slice(0, count)
    .map(({start}) => start);
}

export function keepStarts(
  {slots, best}: Starts,
  keeps: (start: number) => boolean,
): Starts {
  return {slots: slots.filter(keeps), best: best.filter(keeps)};
}
