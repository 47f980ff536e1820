import {HOUR_MS, MINUTE_MS, type ClockOffset} from '@physio/contract';
import {i18n} from '@/i18n';
import {
  formatDate,
  formatTime,
  formatTimeWithZone,
  formatWeekday,
} from '@/i18n/format';

// Wide enough to reach across any clock change that repeats a time.
const CLOCK_CHANGE_REACH_MS = 3 * HOUR_MS;

function deviceOffsetMin(at: number): number {
  return -new Date(at).getTimezoneOffset();
}

/** The practice's offset at an instant, from a slot list's `offsets`. */
export function offsetAt(
  offsets: readonly ClockOffset[],
  instant: string,
): number | undefined {
  const at = Date.parse(instant);
  const begun = offsets.filter(offset => Date.parse(offset.from) <= at);
  return (begun.at(-1) ?? offsets[0])?.offsetMin;
}

/** Whether the device's clock shows this time twice, as when summer time ends. */
function isRepeatedTime(instant: string): boolean {
  const at = Date.parse(instant);
  const before = deviceOffsetMin(at - CLOCK_CHANGE_REACH_MS);
  const after = deviceOffsetMin(at + CLOCK_CHANGE_REACH_MS);
  const setBackMs = (before - after) * MINUTE_MS;
  return (
    setBackMs > 0 &&
    deviceOffsetMin(at - setBackMs) !== deviceOffsetMin(at + setBackMs)
  );
}

/** "14:30" on the device's clock, or "01:30 BST" within a repeated hour. */
export function formatStartTime(start: string): string {
  return isRepeatedTime(start) ? formatTimeWithZone(start) : formatTime(start);
}

/** "Wed 13 Jan, 14:30", with a repeated hour told apart. */
export function formatStart(start: string): string {
  return i18n.t('format.dateTime', {
    date: formatDate(start),
    time: formatStartTime(start),
  });
}

/**
 * What the practice's clock reads: "15:30", or "Thu 01:30" on another date.
 * Undefined when it agrees with the device's.
 */
export function practiceTime(
  start: string,
  offsetMin: number | undefined,
): string | undefined {
  const at = Date.parse(start);
  if (offsetMin === undefined || offsetMin === deviceOffsetMin(at)) {
    return undefined;
  }
  const wall = new Date(at + offsetMin * MINUTE_MS);
  const time = formatTime(wall, 'UTC');
  if (wall.getUTCDay() === new Date(at).getDay()) return time;
  const weekday = formatWeekday(wall.getUTCDay(), 'short');
  return i18n.t('search:clock.weekdayTime', {weekday, time});
}

/** "15:30 at the practice", or undefined when both clocks agree. */
export function practiceTimeNote(
  start: string,
  offsetMin: number | undefined,
): string | undefined {
  const time = practiceTime(start, offsetMin);
  return time && i18n.t('search:clock.atPractice', {time});
}
