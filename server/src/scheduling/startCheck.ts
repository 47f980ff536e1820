import {MINUTE_MS} from '@physio/contract';
import {
  bookableRange,
  bufferedVisits,
  findSlots,
  freeStretches,
  isPatientBusy,
  workingWindows,
  type Diary,
  type SlotRequest,
} from './slots';
import {contains, overlaps, type Span} from './spans';
import {zoneNamed} from './zones';

export type Verdict =
  'free' | 'slot_taken' | 'patient_busy' | 'slot_unavailable';

/** Where a visit or a block ended before it was cancelled, moved or removed. */
export interface FormerEnd {
  at: number;
  ofVisit: boolean;
}

/** Whether the picker could have offered this start, now or earlier. */
function isOnStep(
  diary: Diary,
  formerEnds: FormerEnd[],
  wanted: Span,
): boolean {
  const zone = zoneNamed(diary.timeZone);
  const buffer = diary.bufferMin * MINUTE_MS;
  const [window] = workingWindows(diary, wanted);
  const midnight = zone.instantAt(zone.dayAt(window!.start), 0);
  return [
    window!.start,
    ...diary.blocks.map(block => block.end),
    ...diary.visits.map(visit => visit.end + buffer),
    ...formerEnds.map(({at, ofVisit}) => (ofVisit ? at + buffer : at)),
  ].some(
    origin =>
      midnight <= origin &&
      origin <= wanted.start &&
      (wanted.start - origin) % (wanted.end - wanted.start) === 0,
  );
}

export function judgeStart(
  diary: Diary,
  request: SlotRequest,
  formerEnds: FormerEnd[],
  start: number,
): Verdict {
  const {durationMin, now} = request;
  const wanted = {start, end: start + durationMin * MINUTE_MS};
  if (bufferedVisits(diary, now).some(visit => overlaps(visit, wanted))) {
    return 'slot_taken';
  }
  if (isPatientBusy(request, start)) return 'patient_busy';
  const bookable = bookableRange(now);
  const isFree =
    bookable.start <= start &&
    start < bookable.end &&
    [...freeStretches(diary, wanted, now)].some(free => contains(free, wanted));
  return isFree && isOnStep(diary, formerEnds, wanted)
    ? 'free'
    : 'slot_unavailable';
}

const ALTERNATIVES = 3;

/** Nearest first. Of two that are equally near, the earlier comes first. */
export function nearestSlots(
  diary: Diary,
  request: SlotRequest,
  wanted: number,
  except?: number,
): number[] {
  const near: number[] = [];
  let laterOnes = 0;
  for (const start of findSlots(diary, request)) {
    if (start === except) continue;
    near.push(start);
    if (start > wanted && ++laterOnes === ALTERNATIVES) break;
  }
  return near
    .sort((a, b) => Math.abs(a - wanted) - Math.abs(b - wanted))
    .slice(0, ALTERNATIVES);
}

/** A visit does not stand in the way of its own move. */
export function withoutVisitAt<V extends Span>(
  visits: V[],
  start: number | undefined,
): V[] {
  return visits.filter(visit => visit.start !== start);
}
