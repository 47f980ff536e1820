// The entry point of the threads that parse calendars, one at a time.
import {createHash} from 'node:crypto';
import {MINUTE_MS, type ReadFailureCause} from '@physio/contract';
import {ReadFailure} from './failures';
import {busyTimesIn, type BusyQuery} from './ical/busyTimes';

export interface ParseTask {
  bytes: Uint8Array;
  query: BusyQuery;
}

export interface Reading {
  /** As `busy_times` holds them. */
  minutes: number[];
  /** Tells whether the times have changed, without reading the stored ones. */
  timesDigest: string;
  unreadableCount: number;
}

/** An error loses its class between threads, so a failure is a result. */
export type Outcome = Reading | {failure: ReadFailureCause};

export default function parse({bytes, query}: ParseTask): Outcome {
  try {
    const {spans, unreadableCount} = busyTimesIn(
      new TextDecoder().decode(bytes),
      query,
    );
    const minutes = spans.flatMap(({start, end}) => [
      start / MINUTE_MS,
      end / MINUTE_MS,
    ]);
    const timesDigest = createHash('sha256')
      .update(minutes.join())
      .digest('base64url');
    return {minutes, timesDigest, unreadableCount};
  } catch (error) {
    if (error instanceof ReadFailure) return {failure: error.cause};
    throw error;
  }
}
