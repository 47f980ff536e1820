import {LOCAL_RECEIPT, type Judgement} from '@physio/contract';
import {cancelFutureVisits} from '../appointments/cancelFuture';
import {requireProfile} from '../diary/editDiary';
import {transact} from '../platform/change';
import type {Caller, Context} from '../platform/context';
import {invalidInput, notFound, Refusal} from '../platform/errors';
import {diaryChanged} from '../scheduling/diaryChanges';
import {recordAdminAction} from './adminRecord';
import {profileChanged, readProfile} from './profiles';

/** Sets what decides whether a specialist can be found and booked. */
export async function setStanding(
  ctx: Context,
  by: Caller,
  specialistId: string,
  {status, subscription, seen}: Judgement,
): Promise<void> {
  await transact(ctx, [specialistId], async change => {
    if (change.isDeleted(specialistId)) throw notFound('specialist');
    const before = await readProfile(change.trx, specialistId);
    if (
      seen &&
      (seen.specialty !== before.specialty || seen.npi !== before.npi)
    ) {
      throw new Refusal(
        'action_not_allowed',
        'The specialty or NPI has changed since you looked. Check the profile again',
      );
    }
    await change.trx
      .updateTable('specialistProfiles')
      .set({status, subscription})
      .where('userId', '=', specialistId)
      .execute();
    if (status === 'rejected') {
      await cancelFutureVisits(change, specialistId, 'specialist_removed', by);
    }
    if (by.role === 'admin') {
      if (status && status !== before.status) {
        const kind = `status_${status}` as const;
        await recordAdminAction(change, by, {kind, specialistId});
      }
      if (subscription && subscription !== before.subscription) {
        const kind = `subscription_${subscription}` as const;
        await recordAdminAction(change, by, {kind, specialistId});
      }
    }
    await diaryChanged(change, specialistId);
    profileChanged(change, specialistId);
  });
}

export async function subscribe(
  ctx: Context,
  specialist: Caller,
  receipt: string,
): Promise<void> {
  if (ctx.config.mode !== 'demo') {
    throw invalidInput({receipt: 'On this server an admin sets subscriptions'});
  }
  if (receipt !== LOCAL_RECEIPT) {
    throw invalidInput({receipt: 'This receipt is not valid'});
  }
  await requireProfile(ctx.db, specialist.id);
  await setStanding(ctx, specialist, specialist.id, {subscription: 'active'});
}
