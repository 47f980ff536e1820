import type {Server as HttpServer} from 'node:http';
import type {ClientEvents, Role, ServerEvents} from '@physio/contract';
import {createAdapter} from '@socket.io/postgres-adapter';
import type {FastifyBaseLogger} from 'fastify';
import type {Pool, PoolClient} from 'pg';
import {Server, type Socket} from 'socket.io';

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

const FLOOD = {messages: 400, withinMs: 10_000};

/** Keeps a client from sending events faster than they can be answered. */
function closeOnFlood(connection: Socket['conn']): void {
  let count = 0;
  connection.on('message', () => {
    if (count++ === 0) setTimeout(() => (count = 0), FLOOD.withinMs).unref();
    if (count > FLOOD.messages) connection.close(true);
  });
}

const RELISTEN_MS = 3500;

/**
 * Events from other processes are lost while the adapter's connection is down.
 * It is back within 3 s of the database. Sockets are dropped then, and apps
 * that reconnect read everything afresh.
 */
function dropSocketsAfterGaps(live: LiveServer, pool: Pool): void {
  let hasGap = false;
  pool.on('connect', client => {
    client.once('error', () => (hasGap = true));
    if (!hasGap) return;
    hasGap = false;
    setTimeout(() => live.local.disconnectSockets(true), RELISTEN_MS).unref();
  });
}

/**
 * The adapter never returns a listening connection that it has lost. Each
 * outage would take a place in the pool for good, and keep it from closing.
 */
function returningLostClients(pool: Pool): Pool {
  async function connect(): Promise<PoolClient> {
    const client = await pool.connect();
    // The adapter removes this listener before it returns the client itself.
    return client.once('end', () => client.release(true));
  }
  return {connect, query: pool.query.bind(pool)} as Pool;
}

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
  live.engine.on('connection', closeOnFlood);
  if (sharedPool) {
    dropSocketsAfterGaps(live, sharedPool);
    live.adapter(
      createAdapter(returningLostClients(sharedPool), {
        errorHandler: (err: Error) => log.warn({err}, 'live event not shared'),
      }),
    );
  }
  return live;
}
