import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  sql,
  type PostgresPoolClient,
} from 'kysely';
import pg from 'pg';
import {DiskFull} from '../disk';
import {describeThrown, OperatorError} from '../errors';
import type {Db, Tables} from './schema';

export class DatabaseUnavailable extends Error {
  constructor(cause: unknown) {
    super(
      cause instanceof OperatorError
        ? cause.message
        : `the database is not available (${describeThrown(cause)})`,
      {cause},
    );
  }
}

const {DATE, INT8, TIME} = pg.types.builtins;
export const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(DATE, value => value);
typeParsers.setTypeParser(TIME, value => value.slice(0, 5));
typeParsers.setTypeParser(INT8, Number);

const PLAN_EACH_TIME = '/* plan each time */';

/** Starts a query whose best plan depends on its values. */
export const planEachTime = sql.raw(PLAN_EACH_TIME);

const MAX_PREPARED_STATEMENTS = 400;
/** More than this is a bulk insert, whose text is unlikely to come again. */
const MAX_PREPARED_VALUES = 40;
const statementNames = new Map<string, string>();

/** Planning costs more than running most of our queries, so they are kept. */
function statementName(text: string, values: unknown[]): string | undefined {
  if (values.length === 0 || values.length > MAX_PREPARED_VALUES)
    return undefined;
  if (text.startsWith(PLAN_EACH_TIME)) return undefined;
  if (!statementNames.has(text)) {
    if (statementNames.size >= MAX_PREPARED_STATEMENTS) return undefined;
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
}

/** The five-character code, if the database itself raised this error. */
export function sqlState(error: unknown): string | undefined {
  return error instanceof Error && 'severity' in error && 'code' in error
    ? String(error.code)
    : undefined;
}

/** Lost connections, spent resources, time-outs, shutdowns and failing disks. */
const OUTAGE_STATES = /^(08|53|57|25P03|58030)/;
const READ_ONLY_STATE = '25006';
const DISK_FULL_STATE = '53100';

export interface Connection {
  query(config: pg.QueryConfig): Promise<pg.QueryResult>;
  release(discard?: boolean): void;
}

export interface Connections {
  connect(): Promise<Connection>;
  end(): Promise<void>;
}

/** Databases that refused a write for lack of space, until one is seen to fit. */
export const foundDiskFull = new WeakSet<Db>();

/** `place` tells the operator where to look when the disk is full. */
export function createDb(connections: Connections, place: string): Db {
  function rethrow(error: unknown): never {
    const state = sqlState(error);
    if (state === DISK_FULL_STATE) {
      foundDiskFull.add(db);
      throw new DatabaseUnavailable(new DiskFull(place, error));
    }
    const isOutage =
      !state || state === READ_ONLY_STATE || OUTAGE_STATES.test(state);
    throw isOutage ? new DatabaseUnavailable(error) : error;
  }

  function adapt(connection: Connection): PostgresPoolClient {
    const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
      connection
        .query({text, values, name: statementName(text, values)})
        .catch(rethrow);
    return {
      // Kysely's other signature is for cursors, which nothing here uses.
      query: query as unknown as PostgresPoolClient['query'],
      release: discard => connection.release(discard),
    };
  }

  const db = new Kysely<Tables>({
    plugins: [new CamelCasePlugin({maintainNestedObjectKeys: true})],
    dialect: new PostgresDialect({
      pool: {
        connect: () =>
          connections.connect().then(adapt, (error: unknown) => {
            throw new DatabaseUnavailable(error);
          }),
        end: () => connections.end(),
      },
    }),
  });
  return db;
}
