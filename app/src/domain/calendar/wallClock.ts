import type {AvailabilityRule, Stretch} from '@physio/contract';
import dayjs from 'dayjs';
import {addDays, dayOf} from '@/components/kit';
import {i18n} from '@/i18n';
import {formatClock, formatDate, joinParts} from '@/i18n/format';

/** Part of one day, as 'HH:mm' times. */
export type TimeWindow = Omit<AvailabilityRule, 'weekday'>;

export const START_OF_DAY = '00:00';
export const END_OF_DAY = '24:00';
const MINUTES_A_DAY = 24 * 60;

/** A time some minutes on. It stops at the end of the day. */
export function addMinutes(time: string, minutes: number): string {
  const total = Math.min(
    Number(time.slice(0, 2)) * 60 + Number(time.slice(3)) + minutes,
    MINUTES_A_DAY,
  );
  return [Math.floor(total / 60), total % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

/** When the device's clock reads `time` on `day`. */
export function instantAt(day: string, time = START_OF_DAY): string {
  return time === END_OF_DAY
    ? instantAt(addDays(day, 1))
    : dayjs(`${day}T${time}`).toISOString();
}

/** As `instantAt`, but `original` stays if it reads the same, since a repeated hour has two of each time. */
export function instantLike(
  original: string | undefined,
  day: string,
  time: string,
): string {
  return original && dayOf(original) === day && timeOn(day, original) === time
    ? original
    : instantAt(day, time);
}

/** A day of the device's calendar, from midnight to midnight. */
export function wholeDay(day: string): Stretch {
  return {start: instantAt(day), end: instantAt(day, END_OF_DAY)};
}

/** What the device's clock reads at an instant of `day`, or at its end. */
export function timeOn(day: string, instant: string | number): string {
  return dayOf(instant) > day ? END_OF_DAY : dayjs(instant).format('HH:mm');
}

export function formatEndTime(time: string): string {
  return time === END_OF_DAY ? i18n.t('calendar:midnight') : formatClock(time);
}

/** "09:00–12:00", or "09:00–12:00 • Online" */
export function formatWindow({startTime, endTime, mode}: TimeWindow): string {
  const times = i18n.t('format.range', {
    from: formatClock(startTime),
    to: formatEndTime(endTime),
  });
  return joinParts(times, mode ? i18n.t(`mode.${mode}`) : undefined);
}

/** "Wed 13 Jan, 09:00–12:00" */
export function formatDatedWindow(window: TimeWindow & {date: string}): string {
  return i18n.t('format.dateTime', {
    date: formatDate(window.date),
    time: formatWindow(window),
  });
}
