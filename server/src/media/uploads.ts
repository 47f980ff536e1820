import {randomUUID} from 'node:crypto';
import {DAY_MS, type Media} from '@physio/contract';
import {sql, type RawBuilder} from 'kysely';
import {signedOut} from '../accounts/sessions';
import {transactOnce, type Change} from '../platform/change';
import {later} from '../platform/clock';
import type {Caller, Context} from '../platform/context';
import type {Db} from '../platform/database/schema';
import {found, Refusal} from '../platform/errors';
import {unlessFilesAreHeld} from './fileHold';
import {adoptFile, mediaUrl, removeFile, storeFile} from './files';
import {deleteAbandoned} from './incoming';

/** Long enough for a phone that went offline between upload and use. */
const UNUSED_UPLOAD_MS = 7 * DAY_MS;
/** For each owner. One more pushes out the oldest, which spares the disk. */
const UNUSED_VIDEOS = 5;

/** A condition on `media` under which this caller may download the file. */
export type MediaGrant = (caller: Caller) => RawBuilder<boolean>;

/** A grant that is also asked about a visitor. */
export type VisitorGrant = (caller: Caller | null) => RawBuilder<boolean>;

export interface MediaGrants {
  signedIn: MediaGrant[];
  anyone: VisitorGrant;
}

async function addUnused(
  {trx, now}: Change,
  owner: Caller,
  contentType: string,
): Promise<Media> {
  const id = randomUUID();
  await trx
    .insertInto('media')
    .values({
      id,
      ownerId: owner.id,
      contentType,
      createdAt: now,
      discardAt: later(now, UNUSED_UPLOAD_MS),
    })
    .execute();
  return {id, url: mediaUrl(id)};
}

export function saveImage(
  ctx: Context,
  owner: Caller,
  jpeg: Buffer,
): Promise<Media> {
  return transactOnce(ctx, owner, [], async change => {
    const upload = await addUnused(change, owner, 'image/jpeg');
    await storeFile(ctx.config, upload.id, jpeg);
    return upload;
  });
}

/** Anyone can register as a specialist, and videos would soon fill the disk. */
async function requireVerified(db: Db, specialist: Caller): Promise<void> {
  const profile = await db
    .selectFrom('specialistProfiles')
    .select('status')
    .where('userId', '=', specialist.id)
    .executeTakeFirst();
  if (profile?.status !== 'verified') {
    throw new Refusal(
      'action_not_allowed',
      'You can add videos once your profile is verified',
    );
  }
}

export function saveVideo(
  ctx: Context,
  owner: Caller,
  path: string,
  contentType: string,
): Promise<Media> {
  return transactOnce(ctx, owner, [], async change => {
    await requireVerified(change.trx, owner);
    await sql`
      update media set discard_at = ${change.now} where id in (
        select id from media
        where owner_id = ${owner.id} and content_type like 'video/%'
          and discard_at > ${change.now}
        order by discard_at desc offset ${UNUSED_VIDEOS - 1})
    `.execute(change.trx);
    const upload = await addUnused(change, owner, contentType);
    await adoptFile(ctx.config, upload.id, path);
    return upload;
  });
}

/** Puts an upload to use. Only its owner can, and only once. */
export async function keepUpload(
  {trx, now}: Change,
  owner: Caller,
  id: string,
  kind: 'image' | 'video',
): Promise<void> {
  const upload = await trx
    .updateTable('media')
    .set({discardAt: null})
    .where('id', '=', id)
    .where('ownerId', '=', owner.id)
    .where('contentType', 'like', `${kind}/%`)
    .where('discardAt', '>', now)
    .returning('id')
    .executeTakeFirst();
  found(upload, `unused ${kind}`);
}

/** Out of reach at once. Due work then deletes the file. */
export async function discardUpload(
  {trx, now}: Change,
  id: string,
): Promise<void> {
  await trx
    .updateTable('media')
    .set({discardAt: now})
    .where('id', '=', id)
    .execute();
}

export async function deleteDiscarded(ctx: Context): Promise<boolean> {
  await deleteAbandoned(ctx);
  return unlessFilesAreHeld(ctx.config, () => deleteBatch(ctx));
}

function deleteBatch(ctx: Context): Promise<boolean> {
  return ctx.db.transaction().execute(async trx => {
    const files = await trx
      .selectFrom('media')
      .select('id')
      .where('discardAt', '<=', ctx.clock.now())
      .limit(50)
      .forUpdate()
      .skipLocked()
      .execute();
    for (const {id} of files) {
      await removeFile(ctx.config, id);
      await trx.deleteFrom('media').where('id', '=', id).execute();
    }
    return files.length > 0;
  });
}

export async function readableContentType(
  {db, clock}: Context,
  caller: Caller | null,
  id: string,
  {signedIn, anyone}: MediaGrants,
): Promise<string> {
  const file = await db
    .selectFrom('media')
    .select('contentType')
    .where('id', '=', id)
    .where(sql<boolean>`(discard_at is null or discard_at > ${clock.now()})`)
    .where(eb =>
      eb.or([
        ...(caller
          ? [
              eb('ownerId', '=', caller.id),
              ...signedIn.map(grant => grant(caller)),
            ]
          : []),
        anyone(caller),
      ]),
    )
    .executeTakeFirst();
  if (!file && !caller) throw signedOut();
  return found(file, 'file').contentType;
}
