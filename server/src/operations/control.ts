import {once} from 'node:events';
import {existsSync} from 'node:fs';
import fs from 'node:fs/promises';
import net from 'node:net';
import path from 'node:path';
import {json} from 'node:stream/consumers';
import {systemClock} from '../platform/clock';
import type {Config} from '../platform/config';
import type {Context} from '../platform/context';
import {openDatabase} from '../platform/database/open';
import {DatabaseInUse, OperatorError} from '../platform/errors';
import {createAdmin, removeAdmin, resetAdminPassword} from './admins';
import {backUp, type Site} from './backup';

/** Commands that need the database, and may run beside a server. */
const OPERATIONS = {
  backup: backUp,
  createAdmin,
  resetAdminPassword,
  removeAdmin,
};

type Name = keyof typeof OPERATIONS;
type Argument<N extends Name> = Parameters<(typeof OPERATIONS)[N]>[1];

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
  await fs.mkdir(path.dirname(file), {mode: 0o700});
  const server = net.createServer({allowHalfOpen: true}, socket => {
    socket.on('error', err => ctx.log.warn({err}, 'a command went away'));
    void json(socket.iterator({destroyOnReturn: false}))
      .then(request => perform(ctx, request as Request))
      .then(
        () => ({}),
        (error: Error) => ({error: error.message}),
      )
      .then(reply => socket.end(JSON.stringify(reply)));
  });
  await once(server.listen(file), 'listening');
  return async () => void (await once(server.close(), 'close'));
}

async function askServer(config: Config, request: Request): Promise<void> {
  const file = socketPath(config);
  if (!fitsSocket(file)) throw new OperatorError(PATH_TOO_LONG);
  const socket = net.connect(file).end(JSON.stringify(request));
  const reply = (await json(socket).catch((cause: Error) => ({
    error: `The running server did not answer: ${cause.message}`,
  }))) as {error?: string};
  if (reply.error) throw new OperatorError(reply.error);
}

export async function operate<N extends Name>(
  config: Config,
  name: N,
  argument: Argument<N>,
): Promise<void> {
  if (
    !config.databaseUrl &&
    !existsSync(path.join(config.dataDir, 'database'))
  ) {
    throw new OperatorError(
      `There is no database in ${config.dataDir}. Check DATA_DIR, or start the server once.`,
    );
  }
  const request = {name, argument};
  try {
    const {db, close} = await openDatabase(config);
    await perform({config, db, clock: systemClock}, request).finally(close);
  } catch (error) {
    if (!(error instanceof DatabaseInUse)) throw error;
    await askServer(config, request);
  }
}
