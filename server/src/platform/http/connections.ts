import type {Socket} from 'node:net';
import type {FastifyInstance} from 'fastify';

const IDLE_CHECK_MS = 100;

/**
 * Fastify's close waits as long as any client keeps its connection. The result
 * closes each one when it falls idle, and whatever is left after `graceMs`.
 */
export function closeWithin(
  app: FastifyInstance,
  graceMs: number,
): () => Promise<void> {
  // Node's own closeAllConnections leaves out WebSockets.
  const sockets = new Set<Socket>();
  app.server.on('connection', socket => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  return async () => {
    const idleCheck = setInterval(
      () => app.server.closeIdleConnections(),
      IDLE_CHECK_MS,
    );
    const cutOff = setTimeout(
      () => sockets.forEach(socket => socket.destroy()),
      graceMs,
    );
    try {
      await app.close();
    } finally {
      clearInterval(idleCheck);
      clearTimeout(cutOff);
    }
  };
}
