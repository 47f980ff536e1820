import multipart from '@fastify/multipart';
import {limits} from '@physio/contract';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import type {Context} from '../platform/context';
import {invalidInput, Refusal} from '../platform/errors';
import type {Route} from '../platform/http/router';
import {RATE_LIMITS, spend} from '../platform/rateLimit';
import {mediaDir} from './files';
import {cleanImage} from './images';
import {readableContentType, saveImage, type MediaGrant} from './uploads';

/** Room for the multipart headers around the file. */
const ENVELOPE_BYTES = 16 * 1024;

const tooLarge = (): Refusal =>
  new Refusal(
    'too_large',
    `An image may be at most ${limits.imageBytes / 1024 / 1024} MB`,
  );

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  const declaredBytes = Number(request.headers['content-length']);
  if (declaredBytes > limits.imageBytes + ENVELOPE_BYTES) throw tooLarge();
  let content: Buffer | undefined;
  try {
    content = await (await request.file())?.toBuffer();
  } catch (error) {
    const {RequestFileTooLargeError} = request.server.multipartErrors;
    if (error instanceof RequestFileTooLargeError) throw tooLarge();
  }
  if (!content)
    throw invalidInput({file: 'Send one file as multipart/form-data'});
  return content;
}

export async function mediaRoutes(
  app: FastifyInstance,
  route: Route,
  ctx: Context,
  grants: MediaGrant[],
): Promise<void> {
  await app.register(multipart, {
    limits: {files: 1, fields: 5, fieldSize: 1024, fileSize: limits.imageBytes},
  });

  route('uploadMedia', async ({caller, request}) => {
    await spend(ctx, RATE_LIMITS.uploads, caller.id);
    return saveImage(ctx, caller, await cleanImage(await readUpload(request)));
  });

  route('downloadMedia', async ({caller, params, reply}) => {
    const type = await readableContentType(ctx, caller, params.id, grants);
    return reply.type(type).sendFile(params.id, mediaDir(ctx.config), {
      contentType: false,
      cacheControl: false,
    });
  });
}
