import {randomUUID} from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import {sql} from 'kysely';
import sharp from 'sharp';
import {mediaPath, mediaUrl, storeFile} from '../media/files';
import {discardUpload, keepUpload, type VisitorGrant} from '../media/uploads';
import type {Change} from '../platform/change';
import type {Caller} from '../platform/context';
import {visibleTo} from './visibility';

/** A page of Search loads twenty of them, each shown at 80 pt or less. */
const PORTRAIT_PX = 320;

/** Stores a small square copy of an upload, in the upload's place. */
async function makePortrait(
  change: Change,
  owner: Caller,
  uploadId: string,
): Promise<string> {
  const {ctx, trx, now} = change;
  await keepUpload(change, owner, uploadId, 'image');
  const upload = await fs.readFile(mediaPath(ctx.config, uploadId));
  const jpeg = await sharp(upload)
    .resize(PORTRAIT_PX, PORTRAIT_PX, {position: 'attention'})
    .jpeg()
    .toBuffer();
  const id = randomUUID();
  await trx
    .insertInto('media')
    .values({id, ownerId: owner.id, contentType: 'image/jpeg', createdAt: now})
    .execute();
  change.beforeCommit('portrait', () => storeFile(ctx.config, id, jpeg));
  await discardUpload(change, uploadId);
  return mediaUrl(id);
}

/** Returns the profile's new `photoUrl`. */
export async function replacePhoto(
  change: Change,
  owner: Caller,
  earlierUrl: string | null | undefined,
  uploadId: string | null,
): Promise<string | null> {
  if (earlierUrl) await discardUpload(change, path.posix.basename(earlierUrl));
  return uploadId && makePortrait(change, owner, uploadId);
}

export const profilePhotoGrant: VisitorGrant = caller => sql`exists (
  select from specialist_profiles
  where user_id = media.owner_id and photo_url = ${mediaUrl('')} || media.id
    and ${caller?.role === 'admin' ? sql`true` : visibleTo(caller)})`;
