import {limits} from '@physio/contract';
import {sql} from 'kysely';
import {isShutOut} from '../access/shutOut';
import {discardUpload, keepUpload, type MediaGrant} from '../media/uploads';
import type {Caller, Context} from '../platform/context';
import {found, Refusal} from '../platform/errors';
import {requireAllowed} from './lifecycle';
import {recordEvent} from './store';
import {withOwnVisit} from './withOwnVisit';

export async function attachPhoto(
  ctx: Context,
  by: Caller,
  appointmentId: string,
  mediaId: string,
): Promise<void> {
  await withOwnVisit(ctx, by, appointmentId, async (change, visit) => {
    const {trx, now} = change;
    const photos = await trx
      .selectFrom('surveyPhotos')
      .select('mediaId')
      .where('appointmentId', '=', visit.bookingId)
      .execute();
    if (photos.some(photo => photo.mediaId === mediaId)) return;
    requireAllowed({action: 'edit_photos'}, visit, by.role, now);
    const survey = await trx
      .selectFrom('injurySurveys')
      .select('appointmentId')
      .where('appointmentId', '=', visit.bookingId)
      .executeTakeFirst();
    if (!survey)
      throw new Refusal(
        'action_not_allowed',
        'Fill in the survey before you add photos to it',
      );
    if (photos.length >= limits.surveyPhotos) {
      throw new Refusal(
        'limit_reached',
        `A survey takes at most ${limits.surveyPhotos} photos`,
      );
    }
    await keepUpload(change, by, mediaId, 'image');
    await trx
      .insertInto('surveyPhotos')
      .values({appointmentId: visit.bookingId, mediaId, addedAt: now})
      .execute();
    await recordEvent(change, [visit], {kind: 'photo_added', by});
  });
}

export async function removePhoto(
  ctx: Context,
  by: Caller,
  appointmentId: string,
  mediaId: string,
): Promise<void> {
  await withOwnVisit(ctx, by, appointmentId, async (change, visit) => {
    requireAllowed({action: 'edit_photos'}, visit, by.role, change.now);
    const photo = await change.trx
      .deleteFrom('surveyPhotos')
      .where('appointmentId', '=', visit.bookingId)
      .where('mediaId', '=', mediaId)
      .returning('mediaId')
      .executeTakeFirst();
    await discardUpload(change, found(photo, 'photo').mediaId);
    await recordEvent(change, [visit], {kind: 'photo_removed', by});
  });
}

export const surveyPhotoGrant: MediaGrant = caller => sql`exists (
  select from survey_photos join appointments on appointments.id = appointment_id
  where media_id = media.id and specialist_id = ${caller.id}
    and not ${isShutOut(caller.id)})`;
