import {MINUTE_MS} from '@physio/contract';
import {groupBy} from '../../platform/groupBy';
import {merge, type Span} from '../../scheduling/spans';
import {ReadFailure} from '../failures';
import {clockFinder, clockNamed} from './clocks';
import {parseEvents} from './events';
import {headerValue, outlineOf} from './outline';
import {busySpansOf} from './series';

const STEP_MS = 5 * MINUTE_MS;

export interface BusyQuery {
  range: Span;
  /** The practice's. */
  timeZone: string;
  /** The specialist's. What they have declined is not busy. */
  email: string;
  /** The PRODID of this product's own files. */
  ownProduct: string;
  /** Visits that were copied into the calendar keep their ids as UIDs. */
  visitIds: string[];
}

export interface BusyTimes {
  /** In order and apart, within the range, and rounded outwards to 5 minutes. */
  spans: Span[];
  unreadableCount: number;
}

export function busyTimesIn(text: string, query: BusyQuery): BusyTimes {
  const {range} = query;
  const outline = outlineOf(text);
  if (headerValue(outline, 'PRODID') === query.ownProduct)
    return {spans: [], unreadableCount: 0};

  let unreadableCount = 0;
  /** One faulty event must not cost the specialist all the others. */
  function orSkip<Item>(read: () => Item[]): Item[] {
    try {
      return read();
    } catch (error) {
      if (error instanceof ReadFailure) throw error;
      unreadableCount++;
      return [];
    }
  }

  const reader = {
    practiceClock: clockNamed(query.timeZone),
    findClock: clockFinder(outline.zones),
    // Google names an account's main calendar after its address.
    ownAddresses: [query.email, headerValue(outline, 'X-WR-CALNAME')].flatMap(
      address => (address?.includes('@') ? address.toLowerCase() : []),
    ),
  };
  const visitIds = new Set<string | undefined>(query.visitIds);
  const events = outline.events
    .flatMap(lines => orSkip(() => parseEvents(lines, reader)))
    .filter(({uid}) => !visitIds.has(uid));
  const spans = [...groupBy(events, event => event.uid || event).values()]
    .flatMap(series => orSkip(() => busySpansOf(series, range)))
    .map(({start, end}) => ({
      start: Math.max(range.start, Math.floor(start / STEP_MS) * STEP_MS),
      end: Math.min(range.end, Math.ceil(end / STEP_MS) * STEP_MS),
    }));
  return {spans: merge(spans), unreadableCount};
}
