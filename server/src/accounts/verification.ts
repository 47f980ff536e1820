import type {Change} from '../platform/change';
import {diaryChanged} from '../scheduling/diaryChanges';

/** Takes a verified specialist out of Search until an admin has looked again. */
export async function withdrawVerification(
  change: Change,
  userId: string,
): Promise<void> {
  const {numUpdatedRows} = await change.trx
    .updateTable('specialistProfiles')
    .set({status: 'pending'})
    .where('userId', '=', userId)
    .where('status', '=', 'verified')
    .executeTakeFirst();
  if (numUpdatedRows > 0) await diaryChanged(change, userId);
}

/** A new name needs a new check. It may also be what a rejection asked for. */
export async function reviewNewName(
  change: Change,
  userId: string,
  formerName: string,
): Promise<void> {
  const profile = change.trx
    .updateTable('specialistProfiles')
    .where('userId', '=', userId);
  await profile.set({formerName}).where('status', '=', 'verified').execute();
  await profile
    .set({status: 'pending'})
    .where('status', '=', 'rejected')
    .execute();
  await withdrawVerification(change, userId);
}
