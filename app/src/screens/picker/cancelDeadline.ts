import {HOUR_MS, limits} from '@physio/contract';

/** For a time not booked yet. An appointment has its own `freeCancelUntil`. */
export function cancelDeadline(start: string): string {
  const notice = limits.freeCancellationHours * HOUR_MS;
  return new Date(Date.parse(start) - notice).toISOString();
}

/** Whether a visit at `start` is too near for a refund or a move. */
export function isWithinCancelDeadline(start: string, now: number): boolean {
  return now > Date.parse(cancelDeadline(start));
}
