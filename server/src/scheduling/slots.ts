import {DAY_MS, HOUR_MS, limits, MINUTE_MS} from '@physio/contract';
import {weekdayOf} from './days';
import {merge, overlaps, subtract, type Span} from './spans';
import {zoneNamed} from './zones';

/** Minutes since midnight on the practice's clock. */
export interface Hours {
  startMin: number;
  endMin: number;
}

/** An appointment that is not cancelled. */
export interface Visit extends Span {
  /** When an unpaid or unanswered one gives its time back. */
  lapsesAt: number | null;
}

/** All that slots depend on. Days count from 1970, on the practice's clock. */
export interface Diary {
  timeZone: string;
  bufferMin: number;
  rules: (Hours & {weekday: number})[];
  extraHours: (Hours & {day: number})[];
  timeOff: {firstDay: number; lastDay: number}[];
  blocks: Span[];
  visits: Visit[];
}

export interface SlotRequest {
  durationMin: number;
  now: number;
  /** Keeps the starts within it. */
  range?: Span;
  patientVisits?: Visit[];
}

export function holdsTime(visit: Visit, now: number): boolean {
  return visit.lapsesAt === null || now < visit.lapsesAt;
}

/** The starts that can be booked now. Both limits are among them. */
export function bookableRange(now: number): Span {
  return {
    start: now + limits.minNoticeHours * HOUR_MS,
    end: now + limits.bookingHorizonDays * DAY_MS + 1,
  };
}

export function windowsOn(diary: Diary, day: number): Span[] {
  if (diary.timeOff.some(off => off.firstDay <= day && day <= off.lastDay)) {
    return [];
  }
  const zone = zoneNamed(diary.timeZone);
  const weekday = weekdayOf(day);
  return merge(
    [
      ...diary.rules.filter(rule => rule.weekday === weekday),
      ...diary.extraHours.filter(extra => extra.day === day),
    ].map(({startMin, endMin}) => ({
      start: zone.instantAt(day, startMin),
      end: zone.instantAt(day, endMin),
    })),
  );
}

/** Whole windows that reach into the range, so that it moves no start. */
export function* workingWindows(diary: Diary, range: Span): Generator<Span> {
  const zone = zoneNamed(diary.timeZone);
  // One day more, for a clock that goes back over midnight.
  const lastDay = zone.dayAt(range.end) + 1;
  for (let day = zone.dayAt(range.start); day <= lastDay; day++) {
    for (const window of windowsOn(diary, day)) {
      if (overlaps(window, range)) yield window;
    }
  }
}

export function bufferedVisits(diary: Diary, now: number): Span[] {
  const buffer = diary.bufferMin * MINUTE_MS;
  return diary.visits
    .filter(visit => holdsTime(visit, now))
    .map(({start, end}) => ({start: start - buffer, end: end + buffer}));
}

export function freeStretches(
  diary: Diary,
  range: Span,
  now: number,
): Generator<Span> {
  const taken = merge([...bufferedVisits(diary, now), ...diary.blocks]);
  return subtract(workingWindows(diary, range), taken);
}

/** Every start in the range, however near or far it is. */
export function* steppedStarts(
  diary: Diary,
  durationMin: number,
  range: Span,
  now: number,
): Generator<number> {
  const step = durationMin * MINUTE_MS;
  for (const stretch of freeStretches(diary, range, now)) {
    for (
      let start = stretch.start;
      start + step <= stretch.end;
      start += step
    ) {
      if (range.start <= start && start < range.end) yield start;
    }
  }
}

export function isPatientBusy(
  {durationMin, now, patientVisits = []}: SlotRequest,
  start: number,
): boolean {
  const wanted = {start, end: start + durationMin * MINUTE_MS};
  return patientVisits.some(
    visit => overlaps(visit, wanted) && holdsTime(visit, now),
  );
}

/** The starts on offer, in order. Lazy, so that the first one costs little. */
export function* findSlots(
  diary: Diary,
  request: SlotRequest,
): Generator<number> {
  const {durationMin, now} = request;
  const bookable = bookableRange(now);
  const range = {
    start: Math.max(bookable.start, request.range?.start ?? -Infinity),
    end: Math.min(bookable.end, request.range?.end ?? Infinity),
  };
  if (range.start >= range.end) return;
  for (const start of steppedStarts(diary, durationMin, range, now)) {
    if (!isPatientBusy(request, start)) yield start;
  }
}

export function firstSlot(
  diary: Diary,
  request: SlotRequest,
  accepts: (start: number) => boolean = () => true,
): number | null {
  for (const start of findSlots(diary, request)) {
    if (accepts(start)) return start;
  }
  return null;
}
