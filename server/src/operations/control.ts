import {once} from 'node:events';
import {existsSync} from 'node:fs';
import fs from 'node:fs/promises';
import net from 'node:net';
import path from 'node:path';
import {json} from 'node:stream/consumers';
import {systemClock} from '../platform/clock';
import type {Config} from '../platform/config';
import type {Context} from '../platform/context';
import {openDatabase, openPostgres} from '../platform/database/open';
import {writingTo} from '../platform/disk';
import {DatabaseInUse, OperatorError} from '../platform/errors';
import {createAdmin, removeAdmin, resetAdminPassword} from './admins';
import {backUp, type Site} from './backup';
import {explainFailure} from './failures';

/** Commands that need the database, and may run beside a server. */
const OPERATIONS = {
  backup: backUp,
  createAdmin,
  resetAdminPassword,
  removeAdmin,
};

type Name = keyof typeof OPERATIONS;
type Argument<N extends Name> = Parameters<(typeof OPERATIONS)[N]>[1];
type Result<N extends Name> = Awaited<ReturnType<(typeof OPERATIONS)[N]>>;

interface Reply {
  result?: unknown;
  error?: string;
}

interface Request {
  name: Name;
  argument: unknown;
}

function perform(site: Site, {name, argument}: Request): Promise<unknown> {
  return OPERATIONS[name](site, argument as never);
}

/** In a folder of its own, which no other user can enter. */
function socketPath({dataDir}: Config): string {
  return path.join(dataDir, 'control', 'socket');
}

/** Systems cut a longer socket path short. macOS has the lowest limit. */
const MAX_SOCKET_PATH_BYTES = 103;
const PATH_TOO_LONG =
  'DATA_DIR is too long a path for commands to reach the running server. Stop it first, or give both a shorter path, such as a symbolic link.';

function fitsSocket(file: string): boolean {
  return Buffer.byteLength(file) <= MAX_SOCKET_PATH_BYTES;
}

/** The embedded database admits one process, so the server acts for others. */
export async function serveOperations(
  ctx: Context,
): Promise<() => Promise<void>> {
  const file = socketPath(ctx.config);
  if (ctx.config.databaseUrl) return async () => {};
  if (!fitsSocket(file)) {
    ctx.log.warn(PATH_TOO_LONG);
    return async () => {};
  }
  await fs.rm(path.dirname(file), {recursive: true, force: true});
  await writingTo(ctx.config.dataDir, () =>
    fs.mkdir(path.dirname(file), {mode: 0o700}),
  );
  const server = net.createServer({allowHalfOpen: true}, socket => {
    socket.on('error', err => ctx.log.warn({err}, 'a command went away'));
    void json(socket.iterator({destroyOnReturn: false}))
      .then(request => perform(ctx, request as Request))
      .then(
        (result): Reply => ({result}),
        (error: unknown): Reply => ({error: explainFailure(error)}),
      )
      .then(reply => socket.end(JSON.stringify(reply)));
  });
  await once(server.listen(file), 'listening');
  return async () => void (await once(server.close(), 'close'));
}

async function askServer(config: Config, request: Request): Promise<unknown> {
  const file = socketPath(config);
  if (!fitsSocket(file)) throw new OperatorError(PATH_TOO_LONG);
  const socket = net.connect(file).end(JSON.stringify(request));
  const reply = (await json(socket).catch((cause: Error) => ({
    error: `The running server did not answer: ${cause.message}`,
  }))) as Reply;
  if (reply.error) throw new OperatorError(reply.error);
  return reply.result;
}

async function performAlone(
  config: Config,
  request: Request,
): Promise<unknown> {
  // With PostgreSQL, a command must not create a DATA_DIR that was not meant.
  const {db, close} = config.databaseUrl
    ? openPostgres(config.databaseUrl)
    : await openDatabase(config);
  return perform({config, db, clock: systemClock}, request).finally(close);
}

export async function operate<N extends Name>(
  config: Config,
  name: N,
  argument: Argument<N>,
): Promise<Result<N>> {
  if (
    !config.databaseUrl &&
    !existsSync(path.join(config.dataDir, 'database'))
  ) {
    throw new OperatorError(
      `There is no database in ${config.dataDir}. Check DATA_DIR, or start the server once.`,
    );
  }
  const request = {name, argument};
  const result = await performAlone(config, request).catch((error: unknown) => {
    if (!(error instanceof DatabaseInUse)) throw error;
    return askServer(config, request);
  });
  return result as Result<N>;
}
