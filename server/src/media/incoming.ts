import {createHash, randomUUID} from 'node:crypto';
import {createWriteStream} from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import {DAY_MS} from '@physio/contract';
import type {FastifyRequest} from 'fastify';
import type {Context} from '../platform/context';
import {requireRoom, writingTo} from '../platform/disk';
import {invalidInput, Refusal} from '../platform/errors';

export interface SizeLimit {
  bytes: number;
  /** Starts the refusal: "A video". */
  subject: string;
}

export interface IncomingFile {
  path: string;
  bytes: number;
  /** Its first bytes. */
  head: Buffer;
  /** What the sender says that it is. */
  declaredType: string;
  /** Of the bytes as they were sent. */
  digest: string;
}

/** Room for the multipart headers around the file. */
const ENVELOPE_BYTES = 16 * 1024;
const HEAD_BYTES = 8;

/** Beside the media folder, so that a finished file only needs a new name. */
export function incomingDir({config}: Pick<Context, 'config'>): string {
  return path.join(config.dataDir, 'incoming');
}

export function tooLarge({subject, bytes}: SizeLimit): Refusal {
  const message = `${subject} may be at most ${bytes / 1024 / 1024} MB`;
  return new Refusal('too_large', message);
}

const noFile = (): Refusal =>
  invalidInput({file: 'Send one whole file as multipart/form-data'});

async function receive(
  request: FastifyRequest,
  limit: SizeLimit,
  target: string,
): Promise<IncomingFile> {
  const declaredBytes = Number(request.headers['content-length']);
  if (declaredBytes > limit.bytes + ENVELOPE_BYTES) throw tooLarge(limit);
  // The last of the disk is kept for bookings.
  await requireRoom(path.dirname(target), declaredBytes || 0);
  // The parser would wait for ever for a client that has left already.
  if (request.raw.destroyed) throw noFile();
  const part = await request
    .file({limits: {fileSize: limit.bytes}})
    .catch(() => undefined);
  if (!part) throw noFile();
  const incoming = {
    path: target,
    bytes: 0,
    head: Buffer.alloc(0),
    declaredType: part.mimetype,
  };
  const hash = createHash('sha256');
  part.file.once('limit', () => part.file.destroy());
  async function* chunks(source: AsyncIterable<Buffer>): AsyncIterable<Buffer> {
    try {
      for await (const chunk of source) {
        if (incoming.bytes < HEAD_BYTES)
          incoming.head = Buffer.concat([incoming.head, chunk]);
        incoming.bytes += chunk.length;
        hash.update(chunk);
        yield chunk;
      }
    } catch {
      // The sender's fault. A failing disk is the server's, and is not caught.
      throw part?.file.truncated ? tooLarge(limit) : noFile();
    }
  }
  await pipeline(chunks(part.file), createWriteStream(target, {mode: 0o600}));
  if (part.file.truncated) throw tooLarge(limit);
  return {...incoming, digest: hash.digest('base64url')};
}

/** Streams the upload to disk. Unless `use` moves the file, it is deleted. */
export async function withIncomingFile<Result>(
  ctx: Context,
  request: FastifyRequest,
  limit: SizeLimit,
  use: (file: IncomingFile) => Promise<Result>,
): Promise<Result> {
  const name = `${ctx.clock.now().getTime()}-${randomUUID()}`;
  const target = path.join(incomingDir(ctx), name);
  try {
    return await writingTo(ctx.config.dataDir, async () => {
      await fs.mkdir(incomingDir(ctx), {recursive: true, mode: 0o700});
      return use(await receive(request, limit, target));
    });
  } finally {
    // Many clients read the reply only once they have sent everything.
    request.raw.unpipe().resume();
    await fs.rm(target, {force: true});
  }
}

/** What a crash left behind. Younger files may be another process's uploads. */
export async function deleteAbandoned(ctx: Context): Promise<void> {
  const oldest = ctx.clock.now().getTime() - DAY_MS;
  for (const name of await fs.readdir(incomingDir(ctx)).catch(() => [])) {
    if (parseInt(name, 10) < oldest)
      await fs.rm(path.join(incomingDir(ctx), name), {force: true});
  }
}
