import {DAY_MS, MINUTE_MS, type ClockOffset} from '@physio/contract';
import {LRUCache} from 'lru-cache';
import {Temporal} from 'temporal-polyfill';
import {invalidInput} from '../platform/errors';
import type {Span} from './spans';

/** A stretch of time in which a zone's clock does not change. */
interface Era extends Span {
  offset: number;
}

const CHUNK_MS = 64 * DAY_MS;
/** More than any offset, so that a chunk serves wall times and instants alike. */
const MARGIN_MS = 2 * DAY_MS;

function findEras(timeZone: string, from: number, to: number): Era[] {
  const eras: Era[] = [];
  let time: Temporal.ZonedDateTime | null =
    Temporal.Instant.fromEpochMilliseconds(from).toZonedDateTimeISO(timeZone);
  while (time && time.epochMilliseconds < to) {
    const change: Temporal.ZonedDateTime | null =
      time.getTimeZoneTransition('next');
    eras.push({
      start: time.epochMilliseconds,
      end: change?.epochMilliseconds ?? Infinity,
      offset: time.offsetNanoseconds / 1e6,
    });
    time = change;
  }
  return eras;
}

/** A time zone on plain integers. A day is a count of days since 1970. */
export class Zone {
  private readonly chunks = new LRUCache<number, Era[]>({max: 16});

  constructor(readonly name: string) {}

  private erasAround(time: number): Era[] {
    const chunk = Math.floor(time / CHUNK_MS);
    let eras = this.chunks.get(chunk);
    if (!eras) {
      const from = chunk * CHUNK_MS;
      eras = findEras(this.name, from - MARGIN_MS, from + CHUNK_MS + MARGIN_MS);
      this.chunks.set(chunk, eras);
    }
    return eras;
  }

  private eraAt(instant: number): Era {
    return this.erasAround(instant).find(era => instant < era.end)!;
  }

  offsetMinAt(instant: number): number {
    return this.eraAt(instant).offset / MINUTE_MS;
  }

  /** What the clock reads, as if it were UTC. */
  wallTimeAt(instant: number): number {
    return instant + this.eraAt(instant).offset;
  }

  dayAt(instant: number): number {
    return Math.floor(this.wallTimeAt(instant) / DAY_MS);
  }

  /** What the clock reads, in minutes since its midnight. */
  minuteAt(instant: number): number {
    return (
      (this.wallTimeAt(instant) - this.dayAt(instant) * DAY_MS) / MINUTE_MS
    );
  }

  /** The same time on this clock, some days later. */
  daysAfter(instant: number, days: number): number {
    return days === 0
      ? instant
      : this.instantAt(this.dayAt(instant) + days, this.minuteAt(instant));
  }

  /** The first instant at which the clock reads this time, or a later one. */
  instantAt(day: number, minute: number): number {
    const wall = day * DAY_MS + minute * MINUTE_MS;
    const era = this.erasAround(wall).find(
      ({end, offset}) => wall - offset < end,
    )!;
    return Math.max(era.start, wall - era.offset);
  }

  offsetsOver({start, end}: Span): ClockOffset[] {
    const offsets: ClockOffset[] = [];
    for (let time = start; time <= end; time = this.eraAt(time).end) {
      const from = new Date(time).toISOString();
      offsets.push({from, offsetMin: this.offsetMinAt(time)});
    }
    return offsets;
  }
}

const zones = new Map<string, Zone>();

export function zoneNamed(name: string): Zone {
  let zone = zones.get(name);
  if (!zone) {
    // Kept under its proper spelling alone, which bounds the map.
    const {timeZoneId} = new Temporal.ZonedDateTime(0n, name);
    zone = zones.get(timeZoneId) ?? new Zone(timeZoneId);
    zones.set(timeZoneId, zone);
  }
  return zone;
}

/** For a name from a request, in any letter case. */
export function requestedZone(name: string): Zone {
  try {
    return zoneNamed(name);
  } catch {
    throw invalidInput({timeZone: 'Use a time zone such as Europe/Berlin'});
  }
}
