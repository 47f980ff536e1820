import {setMaxListeners} from 'node:events';
import {setImmediate, setTimeout} from 'node:timers/promises';
import type {Context} from './context';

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

/** Returns a function that stops the jobs and waits for those under way. */
export function startJobs(ctx: Context, jobs: Job[]): () => Promise<void> {
  const stop = new AbortController();
  const {signal} = stop;
  setMaxListeners(jobs.length, signal);
  const loops = jobs.map(async job => {
    while (!signal.aborted) {
      await drain(ctx, job, signal).catch((err: unknown) =>
        ctx.log.error({err, job: job.name}, 'due work failed'),
      );
      await setTimeout(job.everyMs, null, {signal}).catch(() => {});
    }
  });
  return async () => {
    stop.abort();
    await Promise.all(loops);
  };
}
