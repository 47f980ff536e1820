import type {FastifyInstance} from 'fastify';

/**
 * Fastify's close waits for connections, but not for a request whose client
 * has left. Work that is passed through the result ends before the database does.
 */
export function finishBeforeClose(
  app: FastifyInstance,
): <Result>(work: Promise<Result>) => Promise<Result> {
  const running = new Set<Promise<unknown>>();
  // Hooks that are added later run earlier.
  app.addHook('onClose', async () => {
    while (running.size > 0) await Promise.allSettled(running);
  });
  return work => {
    const tracked = work.finally(() => running.delete(tracked));
    running.add(tracked);
    return tracked;
  };
}
