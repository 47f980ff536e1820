import {
  DAY_PART_HOURS,
  DAY_PARTS,
  suits,
  type SearchQuery,
} from '@physio/contract';
import {weekdayOf} from '../scheduling/days';
import {bookableRange, holdsTime, type Visit} from '../scheduling/slots';
import {merge, subtract, type Span} from '../scheduling/spans';
import {requestedZone} from '../scheduling/zones';

/** A visit suits the patient if it starts within one, and is over in time. */
export interface SuitableWindow extends Span {
  /** The start of the patient's next visit. */
  overBy: number;
}

export function hasPreference(query: SearchQuery): boolean {
  return Boolean(query.weekdays?.length || query.dayParts?.length);
}

function preferredSpans(query: SearchQuery, range: Span): Span[] {
  const zone = requestedZone(query.timeZone!);
  const times = {
    weekdays: query.weekdays ?? [],
    dayParts: query.dayParts ?? [],
  };
  const spans: Span[] = [];
  for (let day = zone.dayAt(range.start); day <= zone.dayAt(range.end); day++) {
    for (const part of DAY_PARTS) {
      if (!suits(times, weekdayOf(day), part)) continue;
      const {from, to} = DAY_PART_HOURS[part];
      spans.push({
        start: Math.max(range.start, zone.instantAt(day, from * 60)),
        end: Math.min(range.end, zone.instantAt(day, to * 60)),
      });
    }
  }
  return merge(spans);
}

export function suitableWindows(
  query: SearchQuery,
  patientVisits: Visit[],
  now: number,
): SuitableWindow[] {
  const range = bookableRange(now);
  const spans = hasPreference(query) ? preferredSpans(query, range) : [range];
  const busy = merge(patientVisits.filter(visit => holdsTime(visit, now)));
  return [...subtract(spans, busy)].map(span => ({
    ...span,
    overBy: busy.find(visit => visit.start >= span.end)?.start ?? Infinity,
  }));
}
