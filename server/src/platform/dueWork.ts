import {setMaxListeners} from 'node:events';
import {setImmediate, setTimeout} from 'node:timers/promises';
import {MINUTE_MS} from '@physio/contract';
import type {Context} from './context';
import {describeThrown} from './errors';

/** Work that is found from rows, so that any process can do it at any time. */
export interface Job {
  name: string;
  everyMs: number;
  /** Does one batch. True if more may be waiting. */
  run(ctx: Context): Promise<boolean | void>;
}

export async function drain(
  ctx: Context,
  job: Job,
  signal?: AbortSignal,
): Promise<void> {
  // The pause lets requests in between batches on the embedded database.
  while (!signal?.aborted && (await job.run(ctx))) await setImmediate();
}

/** An outage fails a job every second, and its log must not fill the disk. */
function failureLog(ctx: Context, job: Job): (err: unknown) => void {
  let last = {message: '', at: -Infinity};
  return err => {
    const next = {message: describeThrown(err), at: performance.now()};
    if (next.message === last.message && next.at < last.at + MINUTE_MS) return;
    last = next;
    ctx.log.error({err, job: job.name}, 'due work failed');
  };
}

/** Returns a function that stops the jobs and waits for those under way. */
export function startJobs(ctx: Context, jobs: Job[]): () => Promise<void> {
  const stop = new AbortController();
  const {signal} = stop;
  setMaxListeners(jobs.length, signal);
  const loops = jobs.map(async job => {
    const logFailure = failureLog(ctx, job);
    while (!signal.aborted) {
      await drain(ctx, job, signal).catch(logFailure);
      await setTimeout(job.everyMs, null, {signal}).catch(() => {});
    }
  });
  return async () => {
    stop.abort();
    await Promise.all(loops);
  };
}
