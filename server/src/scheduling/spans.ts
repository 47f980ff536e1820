/** A half-open stretch of time, in milliseconds since 1970. */
export interface Span {
  start: number;
  end: number;
}

export function overlaps(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end;
}

export function contains(outer: Span, inner: Span): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}

export function spanOf(row: {startsAt: Date; endsAt: Date}): Span {
  return {start: row.startsAt.getTime(), end: row.endsAt.getTime()};
}

/** New spans in order, with those that touch or overlap joined. */
export function merge(spans: Span[]): Span[] {
  const merged: Span[] = [];
  for (const {start, end} of spans.toSorted(byStart)) {
    const last = merged[merged.length - 1];
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else if (start < end) merged.push({start, end});
  }
  return merged;
}

export function byStart(a: Span, b: Span): number {
  return a.start - b.start;
}

/** What is left of each span. Both lists are in order of start, and `taken` may overlap itself. */
export function* subtract(
  spans: Iterable<Span>,
  taken: Span[],
): Generator<Span> {
  let next = 0;
  for (const {start, end} of spans) {
    let from = start;
    while (next < taken.length && taken[next]!.start < end) {
      const cut = taken[next]!;
      if (from < cut.start) yield {start: from, end: cut.start};
      from = Math.max(from, cut.end);
      // It may reach into the following span too.
      if (cut.end > end) break;
      next++;
    }
    if (from < end) yield {start: from, end};
  }
}
