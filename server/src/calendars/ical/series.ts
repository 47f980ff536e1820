import {DAY_MS} from '@physio/contract';
import {RRuleTemporal} from 'rrule-temporal';
import {groupBy} from '../../platform/groupBy';
import {overlaps, type Span} from '../../scheduling/spans';
import {ReadFailure} from '../failures';
import {UTC, wallAt} from './clocks';
import type {CalendarEvent, Length, Occurrence, Rule, Time} from './events';

/** More than one every five minutes, for all the time that is read. */
const MAX_OCCURRENCES = 200_000;

const midnightOf = (wall: number): number => Math.floor(wall / DAY_MS) * DAY_MS;

/** The wall time that a date or time names in the series that starts at `first`. */
function placeIn(first: Time, time: Time): number {
  // Exchange names a whole day by its local midnight, in UTC.
  if (first.isDate)
    return midnightOf(time.wall + (time.clock === UTC ? DAY_MS / 2 : 0));
  if (time.isDate) return time.wall + first.wall - midnightOf(first.wall);
  return time.clock === first.clock
    ? time.wall
    : wallAt(first.clock, time.clock(time.wall));
}

function lastWallOf({until}: Rule, first: Time): number {
  if (!until) return Infinity;
  if (until.isDate) return until.wall + DAY_MS - 1;
  // A series that was cut short ends a second before the first day that it lost.
  if (first.isDate && until.wall % 60_000 === 59_000)
    return placeIn(first, until) - Number(until.clock === UTC);
  return placeIn(first, until);
}

function endsBefore({rules, start}: CalendarEvent, wall: number): boolean {
  return (
    rules.length > 0 && rules.every(rule => lastWallOf(rule, start) < wall)
  );
}

/** How far from its start's wall time an occurrence can reach, in any zone. */
const reachOf = ({wallMs, exactMs}: Length): number =>
  Math.abs(wallMs + exactMs) + DAY_MS;

/** Rules run on the wall clock, so the library is given it as UTC. */
function wallsOfRule(rule: Rule, first: Time, walls: Span): number[] {
  const last = Math.min(walls.end, lastWallOf(rule, first));
  if (last < Math.max(walls.start, first.wall)) return [];
  const stamp = new Date(first.wall).toISOString().replace(/[-:]|\.\d+/g, '');
  const recurrence = new RRuleTemporal({
    rruleString: `DTSTART:${stamp}\nRRULE:${rule.text}`,
    maxIterations: MAX_OCCURRENCES,
    maxCandidateEvaluations: MAX_OCCURRENCES,
  });
  try {
    return recurrence
      .between(new Date(walls.start), new Date(last), true)
      .map(time => time.epochMilliseconds);
  } catch (error) {
    throw /^Maximum/.test((error as Error).message)
      ? new ReadFailure('too_complex')
      : error;
  }
}

/** A file may hold several versions of one event. */
function latest(events: CalendarEvent[]): CalendarEvent[] {
  const highest = events.reduce(
    (most, {sequence}) => Math.max(most, sequence),
    -Infinity,
  );
  return events.filter(({sequence}) => sequence === highest);
}

/** The busy occurrences of a series near the range, less those that have an override of their own. */
function* occurrencesOf(
  series: CalendarEvent,
  overrides: CalendarEvent[],
  range: Span,
): Generator<Occurrence> {
  const {start: first, length, rules} = series;
  const takenOut = new Set(
    [
      ...series.exceptions,
      ...overrides.map(({replaces}) => replaces!.time),
    ].map(time => placeIn(first, time)),
  );
  const changes = overrides
    .filter(({replaces}) => replaces!.andLater)
    .map(event => ({event, from: placeIn(first, event.replaces!.time)}))
    .sort((a, b) => a.from - b.from);
  if (!series.isBusy && changes.length === 0) return;

  const reach = Math.max(
    reachOf(length),
    ...changes.map(
      ({event, from}) =>
        reachOf(event.length) + Math.abs(event.start.wall - from),
    ),
  );
  const walls = {start: range.start - reach, end: range.end + reach};
  const places = [
    ...(endsBefore(series, first.wall) ? [] : [first.wall]),
    ...rules.flatMap(rule => wallsOfRule(rule, first, walls)),
  ].map(wall => ({wall, length}));
  for (const addition of series.additions)
    places.push({
      wall: placeIn(first, addition.start),
      length: addition.length,
    });

  for (const place of places) {
    if (takenOut.has(place.wall)) continue;
    const change = changes.findLast(({from}) => from < place.wall);
    if (!(change?.event ?? series).isBusy) continue;
    yield change
      ? {
          start: {
            ...change.event.start,
            wall: change.event.start.wall + place.wall - change.from,
          },
          length: change.event.length,
        }
      : {start: {...first, wall: place.wall}, length: place.length};
  }
}

/** Whether the occurrence that an override stands for was deleted after it was written. */
function isWithdrawn(override: CalendarEvent, parent: CalendarEvent): boolean {
  const place = placeIn(parent.start, override.replaces!.time);
  // Some servers keep the copy of a series that was cut short, with its rule.
  const isLeftOver =
    override.rules.length > 0 &&
    override.sequence < parent.sequence &&
    endsBefore(parent, place);
  return (
    isLeftOver ||
    parent.exceptions.some(time => placeIn(parent.start, time) === place)
  );
}

/** Takes the events that share one UID. The spans are in no order, and may overlap. */
export function busySpansOf(events: CalendarEvent[], range: Span): Span[] {
  const parents = latest(events.filter(event => !event.replaces));
  const place = (time: Time): number =>
    parents[0] ? placeIn(parents[0].start, time) : time.wall;
  const overrides = [
    ...groupBy(
      events.filter(event => event.replaces),
      event => place(event.replaces!.time),
    ).values(),
  ].flatMap(latest);
  return [
    ...parents.flatMap(parent => [...occurrencesOf(parent, overrides, range)]),
    ...overrides.filter(
      event =>
        event.isBusy && !parents.some(parent => isWithdrawn(event, parent)),
    ),
  ]
    // Years of past events are dropped before any zone's history is looked up.
    .filter(({start, length}) =>
      overlaps(
        {
          start: start.wall - reachOf(length),
          end: start.wall + reachOf(length),
        },
        range,
      ),
    )
    .map(({start: {wall, clock}, length}) => {
      const edges = [clock(wall), clock(wall + length.wallMs) + length.exactMs];
      return {start: Math.min(...edges), end: Math.max(...edges)};
    })
    .filter(span => span.start < span.end && overlaps(span, range));
}
