import {z} from 'zod';
import {APP_ROLES, ROLES, type Endpoint} from './endpoint';
import {byId, clientId, idOut} from './fields';

export const MAX_VIDEO_MB = 200;
export const MAX_VIDEO_BYTES = MAX_VIDEO_MB * 1024 * 1024;

export const media = z.object({id: idOut, url: z.string()});
export type Media = z.output<typeof media>;

export const mediaEndpoints = {
  uploadMedia: {
    method: 'POST',
    path: '/media',
    summary:
      'Upload the multipart field `file`: a JPEG, PNG or WebP image, stored as a JPEG, or a specialist’s MP4 or QuickTime video. Metadata is removed.',
    access: APP_ROLES,
    query: z.object({clientId: clientId.optional()}),
    reply: media,
    status: 201,
  },
  downloadMedia: {
    method: 'GET',
    path: '/media/:id',
    summary: 'A file that the caller owns, or that was shared with the caller',
    access: ROLES,
    admitsVisitors: true,
    params: byId,
  },
} as const satisfies Record<string, Endpoint>;
