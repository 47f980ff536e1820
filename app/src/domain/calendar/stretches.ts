import {MINUTE_MS, type Stretch} from '@physio/contract';

// Instants here are all in the server's one spelling, so they compare as text.

export function overlaps(a: Stretch, b: Stretch): boolean {
  return a.start < b.end && b.start < a.end;
}

export function contains(outer: Stretch, inner: Stretch): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}

/** The part of a stretch that lies within the bounds, which it must overlap. */
export function cutTo(bounds: Stretch, {start, end}: Stretch): Stretch {
  return {
    start: start > bounds.start ? start : bounds.start,
    end: end < bounds.end ? end : bounds.end,
  };
}

/** What is left of the stretches once `taken` is cut out. */
export function subtract(
  stretches: readonly Stretch[],
  taken: readonly Stretch[],
): readonly Stretch[] {
  return taken.reduce(
    (left, cut) =>
      left.flatMap(stretch =>
        overlaps(stretch, cut)
          ? [
              {start: stretch.start, end: cut.start},
              {start: cut.end, end: stretch.end},
            ].filter(({start, end}) => start < end)
          : [stretch],
      ),
    stretches,
  );
}

export function minutesOf({start, end}: Stretch): number {
  return (Date.parse(end) - Date.parse(start)) / MINUTE_MS;
}

export function totalMinutes(stretches: readonly Stretch[]): number {
  return stretches.reduce((total, stretch) => total + minutesOf(stretch), 0);
}

export function minutesAfter(instant: string, minutes: number): string {
  return new Date(Date.parse(instant) + minutes * MINUTE_MS).toISOString();
}

export function stretchFrom(start: string, minutes: number): Stretch {
  return {start, end: minutesAfter(start, minutes)};
}

/** The first instant from `now` on that is a whole number of these steps. */
export function nextMark(now: number, stepMin: number): string {
  const step = stepMin * MINUTE_MS;
  return new Date(Math.ceil(now / step) * step).toISOString();
}
