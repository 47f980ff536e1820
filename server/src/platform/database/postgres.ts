import pg from 'pg';
import {sqlState, typeParsers, type Connections} from './driver';

const CONNECT_MS = 5000;

/** For a server, whose users must get an answer whatever the database does. */
export const TIME_LIMITS: pg.PoolConfig = {
  // PostgreSQL gives up first if it can, so that no query is left running.
  statement_timeout: 7000,
  query_timeout: 8000,
};

export function createPool(
  connectionString: string,
  limits?: pg.PoolConfig,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    types: typeParsers,
    max: 10,
    connectionTimeoutMillis: CONNECT_MS,
    // The connection that listens for events sends nothing, so only this finds it dead.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // A frozen process must not keep a diary locked.
    idle_in_transaction_session_timeout: 60_000,
    // Compiling a query, or starting workers, takes longer than ours run.
    options: '-c jit=off -c max_parallel_workers_per_gather=0 -c timezone=UTC',
    ...limits,
  });
  // An unheard error would end the process. The next query reports the outage.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return pool;
}

/** Long enough for a queue in memory, such as a rush's, to empty. */
const FAIL_AT_ONCE_MS = 250;

/** Keeps a request from waiting out the same silence more than once. */
export function connectionsOf(pool: pg.Pool): Connections {
  let lastTimeOut: {error: unknown; at: number} | undefined;

  async function checkOut(): Promise<pg.PoolClient> {
    const askedAt = performance.now();
    if (lastTimeOut && askedAt < lastTimeOut.at + FAIL_AT_ONCE_MS)
      throw lastTimeOut.error;
    try {
      return await pool.connect();
    } catch (error) {
      const at = performance.now();
      if (at - askedAt > CONNECT_MS / 2) lastTimeOut = {error, at};
      throw error;
    }
  }

  return {
    async connect() {
      const client = await checkOut();
      let loss: unknown;
      return {
        async query(config) {
          // A rollback would queue behind the query that got no answer.
          if (loss) throw loss;
          return client.query(config).catch((error: unknown) => {
            if (!sqlState(error)) loss = error;
            throw error;
          });
        },
        release: discard => client.release(discard || loss !== undefined),
      };
    },
    end: () => pool.end(),
  };
}
