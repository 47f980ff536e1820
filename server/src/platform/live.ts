import type {Server as HttpServer} from 'node:http';
import type {ClientEvents, Role, ServerEvents} from '@physio/contract';
import {createAdapter} from '@socket.io/postgres-adapter';
import type {FastifyBaseLogger} from 'fastify';
import type {Pool} from 'pg';
import {Server} from 'socket.io';

interface SocketData {
  user: {id: string; role: Role};
}

export type LiveServer = Server<
  ClientEvents,
  ServerEvents,
  Record<string, never>,
  SocketData
>;

export const rooms = {
  user: (id: string): string => `user:${id}`,
  session: (id: string): string => `session:${id}`,
  diary: (specialistId: string): string => `diary:${specialistId}`,
};

/** With a shared pool, events reach the sockets of every server process. */
export function createLiveServer(
  server: HttpServer,
  sharedPool: Pool | null,
  log: FastifyBaseLogger,
): LiveServer {
  const live: LiveServer = new Server(server, {
    // Long polling would need sticky sessions behind a load balancer.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 64 * 1024,
  });
  if (sharedPool) {
    live.adapter(
      createAdapter(sharedPool, {
        errorHandler: (err: Error) => log.warn({err}, 'live event not shared'),
      }),
    );
  }
  return live;
}
