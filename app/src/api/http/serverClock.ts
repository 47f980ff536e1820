import {Observable} from '@physio/client';

/** Less than this is the network's delay, not a wrong clock. */
const TOLERANCE_MS = 1000;

/** How far the server's clock is ahead of the device's, in milliseconds. */
export const serverClockAhead = new Observable(0);

/** The server's time in milliseconds, whatever the device's clock says. */
export function serverNow(): number {
  return Date.now() + serverClockAhead.get();
}

export function noteServerTime(header: unknown): void {
  if (typeof header !== 'string') return;
  const aheadMs = Date.parse(header) - Date.now();
  if (Math.abs(aheadMs - serverClockAhead.get()) > TOLERANCE_MS) {
    serverClockAhead.set(aheadMs);
  }
}
