import {
  LOCAL_RECEIPT,
  type ProfileStatus,
  type SubscriptionState,
} from '@physio/contract';
import {cancelAndRefund, visitsAhead} from '../appointments/cancel';
import {requireProfile} from '../diary/editDiary';
import {transact} from '../platform/change';
import type {Caller, Context} from '../platform/context';
import {found, invalidInput} from '../platform/errors';
import {diaryChanged} from '../scheduling/diaryChanges';
import {profileChanged} from './profiles';

interface Standing {
  status?: ProfileStatus;
  subscription?: SubscriptionState;
}

/** Sets what decides whether a specialist can be found and booked. */
export async function setStanding(
  ctx: Context,
  by: Caller,
  specialistId: string,
  standing: Standing,
): Promise<void> {
  await transact(ctx, [specialistId], async change => {
    const profile = await change.trx
      .updateTable('specialistProfiles')
      .set(standing)
      .where('userId', '=', specialistId)
      .returning('userId')
      .executeTakeFirst();
    found(profile, 'specialist');
    if (standing.status === 'rejected') {
      const visits = await visitsAhead(change, specialistId);
      const future = visits.filter(visit => visit.startsAt > change.now);
      await cancelAndRefund(change, future, 'specialist_removed', by);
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
