import {limits, MINUTE_MS, type ClosedReason} from '@physio/contract';
import {
  bookableRange,
  bufferedVisits,
  holdsTime,
  isDayOff,
  isPatientBusy,
  spanFrom,
  workingWindows,
  type Diary,
  type SlotRequest,
  type SlotService,
} from './slots';
import {contains, overlaps, type Span} from './spans';
import {zoneNamed} from './zones';

export type Verdict =
  | {code: 'free' | 'slot_taken' | 'patient_busy' | 'slot_unavailable'}
  | {code: 'outside_hours'; reason: ClosedReason};

/** The edges of a visit or a block before it was cancelled, moved or removed. */
export interface FormerEnd {
  /** Null for a block, since no best time ends at one. */
  start: number | null;
  end: number;
  ofVisit: boolean;
}

/** Whether the picker could have shown this start, now or earlier. */
export function isOnStep(
  diary: Diary,
  service: SlotService,
  formerEnds: FormerEnd[],
  start: number,
): boolean {
  const wanted = spanFrom(start, service);
  const [window] = workingWindows(diary, wanted, service.mode);
  if (!window) return false;
  const zone = zoneNamed(diary.timeZone);
  const midnight = zone.instantAt(zone.dayAt(window.start), 0);
  const stepsFrom = (origin: number): boolean =>
    midnight <= origin &&
    origin <= start &&
    (start - origin) % (wanted.end - start) === 0;
  const buffer = diary.bufferMin * MINUTE_MS;
  const touches = (visit: Omit<FormerEnd, 'ofVisit'>): boolean =>
    stepsFrom(visit.end + buffer) ||
    (diary.marksBestTimes && visit.start === wanted.end + buffer);
  return (
    stepsFrom(window.start) ||
    diary.visits.some(touches) ||
    [diary.blocks, diary.busy].some(spans =>
      spans.some(({end}) => stepsFrom(end)),
    ) ||
    formerEnds.some(former =>
      former.ofVisit ? touches(former) : stepsFrom(former.end),
    )
  );
}

/** Why a time that no visit has cannot simply be booked. Null if it can. */
function closedReason(
  diary: Diary,
  {service, now}: SlotRequest,
  wanted: Span,
): ClosedReason | null {
  const meets = (spans: Span[]): boolean =>
    spans.some(span => overlaps(span, wanted));
  const zone = zoneNamed(diary.timeZone);
  if (
    [wanted.start, wanted.end - 1].some(edge =>
      isDayOff(diary, zone.dayAt(edge)),
    )
  )
    return 'time_off';
  if (meets(diary.blocks)) return 'block';
  if (meets(diary.busy)) return 'busy';
  const windows = [...workingWindows(diary, wanted, service.mode)];
  if (!windows.some(window => contains(window, wanted))) return 'hours';
  return meets(bufferedVisits(diary, now)) ? 'buffer' : null;
}

/** A patient's start, in all but whether it is on the steps. */
export function judgePatientStart(
  diary: Diary,
  request: SlotRequest,
  start: number,
): Verdict {
  const {service, now} = request;
  const wanted = spanFrom(start, service);
  if (bufferedVisits(diary, now).some(visit => overlaps(visit, wanted)))
    return {code: 'slot_taken'};
  if (isPatientBusy(request, start)) return {code: 'patient_busy'};
  const bookable = bookableRange(now);
  const isFree =
    bookable.start <= start &&
    start < bookable.end &&
    closedReason(diary, request, wanted) === null;
  return {code: isFree ? 'free' : 'slot_unavailable'};
}

/** The starts that a specialist may enter: from the start of today to a year ahead. */
export function enterableRange(
  {timeZone}: Pick<Diary, 'timeZone'>,
  now: number,
): Span {
  const zone = zoneNamed(timeZone);
  const today = zone.dayAt(now);
  return {
    start: zone.instantAt(today, 0),
    end: zone.instantAt(today + limits.specialistHorizonDays, 0),
  };
}

/** A specialist's start in their own diary. */
export function judgeSpecialistStart(
  diary: Diary,
  request: SlotRequest,
  start: number,
): Verdict {
  const {service, now} = request;
  const wanted = spanFrom(start, service);
  if (
    diary.visits.some(visit => overlaps(visit, wanted) && holdsTime(visit, now))
  )
    return {code: 'slot_taken'};
  if (isPatientBusy(request, start)) return {code: 'patient_busy'};
  const range = enterableRange(diary, now);
  if (start < range.start || start >= range.end || start % MINUTE_MS !== 0)
    return {code: 'slot_unavailable'};
  const reason = closedReason(diary, request, wanted);
  return reason ? {code: 'outside_hours', reason} : {code: 'free'};
}
