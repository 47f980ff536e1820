import type {Stretch} from '@physio/contract';
import {addDays} from '@/components/kit';
import {offsetAt} from '@/domain/picker/practiceClock';
import type {Diary} from './diaryDay';
import {contains, minutesAfter, overlaps, subtract} from './stretches';
import {wholeDay} from './wallClock';

/**
 * The practice's date whose time off would close just what a day of this
 * device shows. Far from the practice there may be none, since the day shows
 * parts of two dates. `loaded` is the range that the diary holds.
 */
export function practiceDateOf(
  day: string,
  diary: Diary,
  loaded: Stretch,
): string | undefined {
  const shown = wholeDay(day);
  const working = [
    ...diary.hours,
    ...diary.visits.filter(visit => visit.status !== 'cancelled'),
  ];
  const startOf = (date: string): string => {
    const midnight = `${date}T00:00:00.000Z`;
    const byOffsetAt = (instant: string): string =>
      minutesAfter(midnight, -(offsetAt(diary.offsets, instant) ?? 0));
    // The first answer is near enough to find the offset that holds at the practice's midnight.
    return byOffsetAt(byOffsetAt(midnight));
  };
  return [day, addDays(day, -1), addDays(day, 1)].find(date => {
    const closed = {start: startOf(date), end: startOf(addDays(date, 1))};
    return (
      contains(loaded, closed) &&
      [...subtract([shown], [closed]), ...subtract([closed], [shown])].every(
        difference => !working.some(stretch => overlaps(stretch, difference)),
      )
    );
  });
}
