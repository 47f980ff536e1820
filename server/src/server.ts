import type {App} from './app';
import {jobsFor} from './jobs';
import {serveOperations} from './operations/control';
import {startJobs} from './platform/dueWork';
import {OperatorError} from './platform/errors';

export interface RunningServer {
  url: string;
  /** Finishes the requests and jobs under way, then closes the database. */
  stop(): Promise<void>;
}

export async function listen({http, ctx}: App): Promise<RunningServer> {
  const {host, port} = ctx.config;
  const url = await http.listen({host, port}).catch(async (error: Error) => {
    await http.close();
    throw new OperatorError(`Check HOST and PORT: ${error.message}`);
  });
  const stopJobs = startJobs(ctx, jobsFor(ctx.config));
  const stopControl = await serveOperations(ctx);
  return {
    url,
    async stop() {
      await stopControl();
      await stopJobs();
      await http.close();
    },
  };
}
