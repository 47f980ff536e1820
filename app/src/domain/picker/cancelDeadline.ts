import {HOUR_MS, limits} from '@physio/contract';
import {i18n} from '@/i18n';
import {formatWeekday} from '@/i18n/format';
import {formatStartTime} from './practiceClock';

/** For a time not booked yet. An appointment has its own `freeCancelUntil`. */
export function cancelDeadline(start: string): string {
  const notice = limits.freeCancellationHours * HOUR_MS;
  return new Date(Date.parse(start) - notice).toISOString();
}

/** Whether a visit at `start` is too near for a refund or a move. */
export function isWithinCancelDeadline(start: string, now: number): boolean {
  return now > Date.parse(cancelDeadline(start));
}

/** "Tue 14:30", to stand beside the visit's own date. */
export function formatCancelDeadline(start: string): string {
  const deadline = cancelDeadline(start);
  return i18n.t('search:clock.weekdayTime', {
    weekday: formatWeekday(new Date(deadline).getDay(), 'short'),
    time: formatStartTime(deadline),
  });
}
