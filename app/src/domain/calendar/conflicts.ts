import type {ClosedReason, Stretch} from '@physio/contract';
import type {Diary, HeldOffer, UnsentTime} from './diaryDay';
import {contains, overlaps} from './stretches';

/** What the diary on this device has at a wanted time. The server has the last word. */
export interface Conflicts {
  /** A visit that has the time, or a write that will take it. */
  taken?: UnsentTime;
  offers: HeldOffer[];
  closed?: Exclude<ClosedReason, 'buffer'>;
}

/** `leavingId` is the visit or the block that gives way. */
export function conflictsOf(
  diary: Diary,
  wanted: Stretch,
  leavingId?: string,
): Conflicts {
  const meets = (stretch: Stretch & {id?: string}): boolean =>
    overlaps(stretch, wanted) && (!leavingId || stretch.id !== leavingId);
  const visit = diary.visits.find(
    each => each.status !== 'cancelled' && meets(each),
  );

  function closedReason(): Conflicts['closed'] {
    if (diary.timeOff.some(meets)) return 'time_off';
    if (diary.blocks.some(meets)) return 'block';
    if (diary.busy.some(meets)) return 'busy';
    return diary.hours.some(hours => contains(hours, wanted))
      ? undefined
      : 'hours';
  }

  return {
    taken: visit
      ? {title: visit.patientName, start: visit.start, end: visit.end}
      : diary.unsent.find(meets),
    offers: diary.offers.filter(meets),
    closed: closedReason(),
  };
}
