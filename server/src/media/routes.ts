import multipart from '@fastify/multipart';
import {limits, MAX_VIDEO_BYTES, type Media} from '@physio/contract';
import type {FastifyInstance} from 'fastify';
import type {Caller, Context} from '../platform/context';
import type {Route} from '../platform/http/router';
import {RATE_LIMITS, spend} from '../platform/rateLimit';
import {mediaDir} from './files';
import {cleanImage} from './images';
import {
  tooLarge,
  withIncomingFile,
  type IncomingFile,
  type SizeLimit,
} from './incoming';
import {
  readableContentType,
  saveImage,
  saveVideo,
  type MediaGrants,
} from './uploads';
import {cleanVideo, startsLikeVideo} from './videos';

const IMAGE_LIMIT: SizeLimit = {subject: 'An image', bytes: limits.imageBytes};
const VIDEO_LIMIT: SizeLimit = {subject: 'A video', bytes: MAX_VIDEO_BYTES};

const takesVideos = ({role}: Caller): boolean => role === 'specialist';

/** The file is part of the request, so a clientId cannot stand for two files. */
function senderOf({digest}: IncomingFile, caller: Caller): Caller {
  const {receipt} = caller;
  return {
    ...caller,
    receipt: receipt && {...receipt, fingerprint: receipt.fingerprint + digest},
  };
}

async function saveUpload(
  ctx: Context,
  owner: Caller,
  {path, bytes, head, declaredType}: IncomingFile,
): Promise<Media> {
  // The content is checked either way. A WebM file is told why it is no video.
  const isVideo = startsLikeVideo(head) || declaredType.startsWith('video/');
  if (isVideo && takesVideos(owner))
    return saveVideo(ctx, owner, path, await cleanVideo(path));
  if (bytes > IMAGE_LIMIT.bytes) throw tooLarge(IMAGE_LIMIT);
  return saveImage(ctx, owner, await cleanImage(path));
}

export async function mediaRoutes(
  app: FastifyInstance,
  route: Route,
  ctx: Context,
  grants: MediaGrants,
): Promise<void> {
  await app.register(multipart, {
    limits: {files: 1, fields: 5, fieldSize: 1024},
  });

  route('uploadMedia', async ({caller, request}) => {
    await spend(ctx, RATE_LIMITS.uploads, caller.id);
    const limit = takesVideos(caller) ? VIDEO_LIMIT : IMAGE_LIMIT;
    return withIncomingFile(ctx, request, limit, file =>
      saveUpload(ctx, senderOf(file, caller), file),
    );
  });

  route('downloadMedia', async ({caller, params, reply}) => {
    const type = await readableContentType(ctx, caller, params.id, grants);
    return reply.type(type).sendFile(params.id, mediaDir(ctx.config), {
      contentType: false,
      cacheControl: false,
    });
  });
}
