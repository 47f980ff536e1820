import {DAY_MS, MINUTE_MS} from '@physio/contract';
import ICAL from 'ical.js';
import {WINDOWS_TO_IANA_MAP} from 'windows-iana';
import {zoneNamed} from '../../scheduling/zones';

/** The instant at which a clock reads a wall time, which is given as if it were UTC. */
export type Clock = (wall: number) => number;

export const UTC: Clock = wall => wall;

/** Territory 001 is the zone that stands for a Windows name the world over. */
const WINDOWS_ZONES = new Map<string, string>(
  WINDOWS_TO_IANA_MAP.filter(({territory}) => territory === '001').map(
    ({windowsName, iana}) => [windowsName, iana[0]],
  ),
);

/** Throws for a name that is neither IANA's nor Windows'. */
export function clockNamed(name: string): Clock {
  const zone = zoneNamed(WINDOWS_ZONES.get(name) ?? name);
  return wall => {
    const day = Math.floor(wall / DAY_MS);
    return Math.round(zone.instantAt(day, (wall - day * DAY_MS) / MINUTE_MS));
  };
}

function clockDefinedBy(lines: string[]): Clock {
  const zone = new ICAL.Timezone(ICAL.Component.fromString(lines.join('\r\n')));
  return wall =>
    wall - zone.utcOffset(ICAL.Time.fromJSDate(new Date(wall), true)) * 1000;
}

/**
 * Finds the clock of a TZID. A known name goes first, since the rules that a
 * file brings are often out of date. Undefined if nothing defines the name.
 */
export function clockFinder(
  zones: string[][],
): (tzid: string) => Clock | undefined {
  const found = new Map<string, Clock | undefined>();
  // Producers escape and quote one name differently in its two places.
  const bare = (text: string): string => text.replace(/["\\]/g, '').trim();
  function find(tzid: string): Clock | undefined {
    try {
      return clockNamed(tzid);
    } catch {
      const lines = zones.find(zone =>
        zone.some(line => bare(line) === `TZID:${tzid}`),
      );
      return lines && clockDefinedBy(lines);
    }
  }
  return tzid => {
    if (!found.has(tzid)) found.set(tzid, find(bare(tzid)));
    return found.get(tzid);
  };
}

/** What a clock reads at an instant. The second step corrects for a change between the two. */
export function wallAt(clock: Clock, instant: number): number {
  const guess = instant + (instant - clock(instant));
  return guess + (instant - clock(guess));
}
