import {
  minuteOfDay,
  readWindow,
  windowsOf,
  type SearchQuery,
  type SuitableWindow,
} from '@physio/contract';
import {weekdayOf} from '../scheduling/days';
import {bookableRange, holdsTime, type BookedSpan} from '../scheduling/slots';
import {merge, subtract, type Span} from '../scheduling/spans';
import {requestedZone} from '../scheduling/zones';

/** A visit suits the patient if it starts within one, and is over in time. */
export interface SuitableSpan extends Span {
  /** The start of the patient's next visit. */
  overBy: number;
}

function wantedWindows({
  weekdays = [],
  dayParts = [],
  windows = [],
}: SearchQuery): SuitableWindow[] {
  return windowsOf({weekdays, dayParts, windows: windows.map(readWindow)});
}

export function hasPreference(query: SearchQuery): boolean {
  return wantedWindows(query).length > 0;
}

function preferredSpans(query: SearchQuery, range: Span): Span[] {
  const zone = requestedZone(query.timeZone!);
  const windows = wantedWindows(query);
  const spans: Span[] = [];
  for (let day = zone.dayAt(range.start); day <= zone.dayAt(range.end); day++) {
    for (const {weekdays, from, to} of windows) {
      if (!weekdays.includes(weekdayOf(day))) continue;
      spans.push({
        start: Math.max(range.start, zone.instantAt(day, minuteOfDay(from))),
        end: Math.min(range.end, zone.instantAt(day, minuteOfDay(to))),
      });
    }
  }
  return merge(spans);
}

export function suitableSpans(
  query: SearchQuery,
  patientVisits: BookedSpan[],
  now: number,
): SuitableSpan[] {
  const range = bookableRange(now);
  const spans = hasPreference(query) ? preferredSpans(query, range) : [range];
  const busy = merge(patientVisits.filter(visit => holdsTime(visit, now)));
  return [...subtract(spans, busy)].map(span => ({
    ...span,
    overBy: busy.find(visit => visit.start >= span.end)?.start ?? Infinity,
  }));
}
