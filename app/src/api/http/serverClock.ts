let aheadMs = 0;

/** The server's time in milliseconds, whatever the device's clock says. */
export function serverNow(): number {
  return Date.now() + aheadMs;
}

export function noteServerTime(header: unknown): void {
  if (typeof header !== 'string') return;
  const time = Date.parse(header);
  if (Number.isFinite(time)) aheadMs = time - Date.now();
}
