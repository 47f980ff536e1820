import type {App} from './app';
import {jobsFor} from './jobs';
import {serveOperations} from './operations/control';
import {forgetUnfinishedRestore} from './operations/restore';
import {startJobs} from './platform/dueWork';
import {OperatorError} from './platform/errors';
import {closeWithin} from './platform/http/connections';

/** How long clients have, at a stop, to finish sending and receiving. */
const GRACE_MS = 8000;

export interface RunningServer {
  url: string;
  /** Finishes the requests and jobs under way, then closes the database. */
  stop(): Promise<void>;
}

export async function listen({http, ctx}: App): Promise<RunningServer> {
  const {host, port} = ctx.config;
  const closeHttp = closeWithin(http, GRACE_MS);
  let backgroundStopped: Promise<unknown> | undefined;
  // Hooks that are added later run earlier, so the database closes after this.
  http.addHook('onClose', async () => void (await backgroundStopped));
  try {
    await forgetUnfinishedRestore(ctx.db);
    const url = await http.listen({host, port}).catch((error: Error) => {
      throw new OperatorError(`Check HOST and PORT: ${error.message}`);
    });
    const stopControl = await serveOperations(ctx);
    const stopJobs = startJobs(ctx, jobsFor(ctx.config));
    return {
      url,
      stop() {
        backgroundStopped = Promise.all([stopControl(), stopJobs()]);
        return closeHttp();
      },
    };
  } catch (error) {
    await http.close();
    throw error;
  }
}
