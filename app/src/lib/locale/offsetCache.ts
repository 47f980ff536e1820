import {DAY_MS} from '@physio/contract';

/** Hermes keeps 32 spans of time, and joins two that are within 19 days of each other. */
const PROBES = 64;
const PROBE_GAP_MS = 30 * DAY_MS;

/**
 * Makes Date see the device's new zone. Hermes caches the zone's offsets, and
 * React Native never resets them. Hermes asks the system again only about an
 * instant that it has not cached, so this pushes out all that it has.
 */
export function forgetCachedOffsets(): void {
  for (let probe = 1; probe <= PROBES; probe++)
    new Date(probe * PROBE_GAP_MS).getTimezoneOffset();
  // The first answer about today can still be the old one, and sets off Hermes's own reset.
  new Date().getTimezoneOffset();
}
