import {
  DAY_MS,
  HOUR_MS,
  limits,
  MINUTE_MS,
  type Mode,
  type Service,
} from '@physio/contract';
import {weekdayOf} from './days';
import {merge, overlaps, subtract, type Span} from './spans';
import {zoneNamed} from './zones';

/** Minutes since midnight on the practice's clock. */
export interface Hours {
  startMin: number;
  endMin: number;
  /** Keeps them for the services of one mode. */
  mode?: Mode | null;
}

/** The time of a visit or a hold that is not cancelled. */
export interface BookedSpan extends Span {
  /** When an unpaid or unanswered one gives its time back. */
  lapsesAt: number | null;
}

/**
 * All that slots depend on. Days count from 1970, on the practice's clock, and
 * each list of spans is in order of start.
 */
export interface Diary {
  timeZone: string;
  bufferMin: number;
  marksBestTimes: boolean;
  rules: (Hours & {weekday: number})[];
  extraHours: (Hours & {day: number})[];
  timeOff: {firstDay: number; lastDay: number}[];
  blocks: Span[];
  /** From outside calendars. */
  busy: Span[];
  visits: BookedSpan[];
}

/** What slots need to know of a service. */
export type SlotService = Pick<Service, 'durationMin' | 'mode'>;

export interface SlotRequest {
  service: SlotService;
  now: number;
  /** Keeps the starts within it. */
  range?: Span;
  patientVisits?: BookedSpan[];
}

export function holdsTime(visit: BookedSpan, now: number): boolean {
  return visit.lapsesAt === null || now < visit.lapsesAt;
}

/** The starts that a patient can book now. Both limits are among them. */
export function bookableRange(now: number): Span {
  return {
    start: now + limits.minNoticeHours * HOUR_MS,
    end: now + limits.bookingHorizonDays * DAY_MS + 1,
  };
}

export function spanFrom(
  start: number,
  {durationMin}: Pick<SlotService, 'durationMin'>,
): Span {
  return {start, end: start + durationMin * MINUTE_MS};
}

export function isDayOff({timeOff}: Diary, day: number): boolean {
  return timeOff.some(off => off.firstDay <= day && day <= off.lastDay);
}

function windowsOn(diary: Diary, day: number, mode?: Mode): Span[] {
  if (isDayOff(diary, day)) return [];
  const zone = zoneNamed(diary.timeZone);
  const weekday = weekdayOf(day);
  return merge(
    [
      ...diary.rules.filter(rule => rule.weekday === weekday),
      ...diary.extraHours.filter(extra => extra.day === day),
    ]
      .filter(hours => !mode || !hours.mode || hours.mode === mode)
      .map(({startMin, endMin}) => ({
        start: zone.instantAt(day, startMin),
        end: zone.instantAt(day, endMin),
      })),
  );
}

/**
 * Whole windows that reach into the range, so that the range moves no start.
 * With no mode, the hours of both modes count.
 */
export function* workingWindows(
  diary: Diary,
  range: Span,
  mode?: Mode,
): Generator<Span> {
  const zone = zoneNamed(diary.timeZone);
  // One day more, for a clock that goes back over midnight.
  const lastDay = zone.dayAt(range.end) + 1;
  for (let day = zone.dayAt(range.start); day <= lastDay; day++) {
    for (const window of windowsOn(diary, day, mode)) {
      if (overlaps(window, range)) yield window;
    }
  }
}

export function bufferedVisits(diary: Diary, now: number): Span[] {
  const buffer = diary.bufferMin * MINUTE_MS;
  const visits = diary.visits.filter(visit => holdsTime(visit, now));
  return buffer === 0
    ? visits
    : visits.map(({start, end}) => ({
        start: start - buffer,
        end: end + buffer,
      }));
}

export function freeStretches(
  diary: Diary,
  range: Span,
  now: number,
  mode?: Mode,
): Iterable<Span> {
  return [diary.blocks, diary.busy, bufferedVisits(diary, now)].reduce<
    Iterable<Span>
  >(
    (free, taken) => (taken.length > 0 ? subtract(free, taken) : free),
    workingWindows(diary, range, mode),
  );
}

export function isPatientBusy(
  {service, now, patientVisits = []}: SlotRequest,
  start: number,
): boolean {
  if (patientVisits.length === 0) return false;
  const wanted = spanFrom(start, service);
  return patientVisits.some(
    visit => overlaps(visit, wanted) && holdsTime(visit, now),
  );
}

export interface Starts {
  /** Each free stretch, stepped from its start. */
  slots: number[];
  /** Those that touch a visit or its buffer. One that ends at a visit need not be a slot. */
  best: number[];
}

/** The starts within a range, however near or far it is. `enough` ends the search early. */
export function startsWithin(
  diary: Diary,
  request: SlotRequest,
  range: Span,
  enough?: (found: Starts) => boolean,
): Starts {
  const {service, now} = request;
  const found: Starts = {slots: [], best: []};
  if (range.start >= range.end) return found;
  const length = service.durationMin * MINUTE_MS;
  const visits = diary.marksBestTimes ? bufferedVisits(diary, now) : [];
  const keep = (list: number[], start: number): void => {
    const isInRange = range.start <= start && start < range.end;
    if (isInRange && !isPatientBusy(request, start)) list.push(start);
  };

  let next = 0;
  for (const {start, end} of freeStretches(diary, range, now, service.mode)) {
    const last = end - length;
    if (last < start) continue;
    for (let step = start; step <= last; step += length)
      keep(found.slots, step);

    while (next < visits.length && visits[next]!.start < start) next++;
    const followsVisit = next > 0 && visits[next - 1]!.end === start;
    const precedesVisit = next < visits.length && visits[next]!.start === end;
    if (followsVisit) keep(found.best, start);
    if (precedesVisit && !(followsVisit && last === start))
      keep(found.best, last);
    if (enough?.(found)) break;
  }
  return found;
}

/** The starts that a patient is shown, each list in order. */
export function findStarts(
  diary: Diary,
  request: SlotRequest,
  enough?: (found: Starts) => boolean,
): Starts {
  const bookable = bookableRange(request.now);
  const range = {
    start: Math.max(bookable.start, request.range?.start ?? -Infinity),
    end: Math.min(bookable.end, request.range?.end ?? Infinity),
  };
  return startsWithin(diary, request, range, enough);
}

export function firstSlot(
  diary: Diary,
  request: SlotRequest,
  accepts: (start: number) => boolean = () => true,
): number | null {
  let tried = 0;
  const {slots} = findStarts(diary, request, ({slots: found}) => {
    while (tried < found.length && !accepts(found[tried]!)) tried++;
    return tried < found.length;
  });
  return slots[tried] ?? null;
}

/** A visit does not stand in the way of its own move. */
export function withoutVisitAt<Visit extends Span>(
  visits: Visit[],
  start: number | undefined,
): Visit[] {
  return start === undefined
    ? visits
    : visits.filter(visit => visit.start !== start);
}
