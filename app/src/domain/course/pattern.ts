import {DAY_MS} from '@physio/contract';
import {formatStartTime} from '@/domain/picker/practiceClock';
import {i18n} from '@/i18n';
import {formatWeekday} from '@/i18n/format';

const WEEK_MS = 7 * DAY_MS;

const weekdayOf = (start: string): number => new Date(start).getDay();

/** "Mon 17:45" */
export function formatWeekly(start: string): string {
  return i18n.t('search:clock.weekdayTime', {
    weekday: formatWeekday(weekdayOf(start), 'short'),
    time: formatStartTime(start),
  });
}

/** A pattern has one time for each weekday, so a new one takes the place of any on its day. */
export function withWeekday(
  firstStarts: readonly string[],
  start: string,
): string[] {
  return [
    ...firstStarts.filter(each => weekdayOf(each) !== weekdayOf(start)),
    start,
  ].sort();
}

/** The pattern behind a list of visits. A weekday that has only one of many was a swap. */
export function firstOfEachWeekday(starts: readonly string[]): string[] {
  const onDayOf = (start: string): string[] =>
    starts.filter(each => weekdayOf(each) === weekdayOf(start));
  const firsts = starts.filter(start => onDayOf(start)[0] === start);
  const regular = firsts.filter(start => onDayOf(start).length > 1);
  return regular.length > 0 ? regular : firsts;
}

/** How many visits of a pattern start by `lastStart`. */
export function visitsBy(
  firstStarts: readonly string[],
  lastStart: number,
): number {
  return firstStarts.reduce(
    (sum, first) =>
      sum +
      Math.max(0, Math.floor((lastStart - Date.parse(first)) / WEEK_MS) + 1),
    0,
  );
}
