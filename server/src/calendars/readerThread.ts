// The entry point of the thread that downloads calendars, several at a time. On
// the main thread their megabytes would cost every request a garbage collection.
import {Piscina} from 'piscina';
import {download} from './download';
import {ReadFailure} from './failures';
import type {BusyQuery} from './ical/busyTimes';
import type {Outcome, ParseTask} from './parserThread';

export interface ReadTask {
  address: string;
  calendarHosts: string[];
  timeLimitMs: number;
  query: BusyQuery;
}

/** A parse that runs out of time or memory can be stopped only by ending its thread. */
const parsers = new Piscina<ParseTask, Outcome>({
  filename: new URL('calendarParser.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 30_000,
  // On a busy Linux machine, requests get the processor first.
  niceIncrement: 5,
  resourceLimits: {maxOldGenerationSizeMb: 192},
});

export default async function read({
  address,
  calendarHosts,
  timeLimitMs,
  query,
}: ReadTask): Promise<Outcome> {
  const signal = AbortSignal.timeout(timeLimitMs);
  try {
    const bytes = await download(address, calendarHosts, signal);
    return await parsers.run(
      {bytes, query},
      {transferList: [bytes.buffer], signal},
    );
  } catch (error) {
    if (error instanceof ReadFailure) return {failure: error.cause};
    if (signal.aborted) return {failure: 'too_slow'};
    if ((error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY')
      return {failure: 'too_complex'};
    throw error;
  }
}
