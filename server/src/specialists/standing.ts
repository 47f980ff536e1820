import {
  LOCAL_RECEIPT,
  type Judgement,
  type NotificationEvent,
  type SpecialistProfile,
  type SubscriptionState,
} from '@physio/contract';
import {accountChanged} from '../accounts/accountChanged';
import {HAS_EMAIL} from '../accounts/emails';
import {cancelFutureVisits} from '../appointments/cancelFuture';
import {requireProfile} from '../diary/editDiary';
import {notify} from '../notifications/notify';
import {transact, type Change} from '../platform/change';
import type {Caller, Context} from '../platform/context';
import type {Db} from '../platform/database/schema';
import {invalidInput, notFound, Refusal} from '../platform/errors';
import {diaryChanged} from '../scheduling/diaryChanges';
import {archiveActivePlans} from '../workouts/planEndings';
import {recordAdminAction} from './adminRecord';
import {readProfile} from './profiles';
import {writeSearchTerms} from './searchTerms';

function requireAsSeen(
  profile: SpecialistProfile,
  {
    specialty,
    npi,
    displayName = profile.displayName,
  }: NonNullable<Judgement['seen']>,
): void {
  if (
    specialty !== profile.specialty ||
    npi !== profile.npi ||
    displayName !== profile.displayName
  ) {
    throw new Refusal(
      'action_not_allowed',
      'The name, specialty or NPI has changed since you looked. Check the profile again',
    );
  }
}

async function requireEmail(db: Db, specialistId: string): Promise<void> {
  await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', specialistId)
    .where(HAS_EMAIL)
    .executeTakeFirstOrThrow(
      () =>
        new Refusal(
          'action_not_allowed',
          'Nobody can sign in to this account. Give it an e-mail address first',
        ),
    );
}

function tell(
  change: Change,
  userId: string,
  event: NotificationEvent<'account'>,
): Promise<void> {
  return notify(change, {
    kind: 'account',
    event,
    userId,
    refId: userId,
    byMail: true,
  });
}

async function setStatus(
  change: Change,
  admin: Caller,
  before: SpecialistProfile,
  {status, reason}: Judgement,
): Promise<void> {
  const hasNewReason = reason && reason !== before.rejectionReason;
  if (!status || (status === before.status && !hasNewReason)) return;
  const specialistId = before.id;
  if (status === 'verified') await requireEmail(change.trx, specialistId);
  await change.trx
    .updateTable('specialistProfiles')
    .set({
      status,
      ...(status === 'verified' && {
        shutOut: false,
        rejectionReason: null,
        formerName: null,
      }),
      ...(status === 'rejected' && {
        shutOut: true,
        rejectionReason: reason || null,
      }),
    })
    .where('userId', '=', specialistId)
    .execute();
  if (status === 'rejected') {
    await cancelFutureVisits(change, specialistId, 'specialist_removed', admin);
    await archiveActivePlans(change, specialistId);
  }
  await recordAdminAction(change, admin, {
    kind: `status_${status}`,
    specialistId,
    reason: reason || null,
  });
  await tell(change, specialistId, `profile_${status}`);
}

async function setSubscription(
  change: Change,
  by: Caller,
  before: SpecialistProfile,
  subscription: SubscriptionState | undefined,
): Promise<void> {
  if (!subscription || subscription === before.subscription) return;
  const specialistId = before.id;
  await change.trx
    .updateTable('specialistProfiles')
    .set({subscription})
    .where('userId', '=', specialistId)
    .execute();
  if (before.subscription === 'active') {
    await tell(change, specialistId, 'subscription_lapsed');
  }
  if (by.role !== 'admin') return;
  const kind = `subscription_${subscription}` as const;
  await recordAdminAction(change, by, {kind, specialistId});
  if (subscription === 'active') {
    await tell(change, specialistId, 'subscription_started');
  }
}

/** Sets what decides whether a specialist can be found and booked. */
export async function setStanding(
  ctx: Context,
  by: Caller,
  specialistId: string,
  judgement: Judgement,
): Promise<void> {
  await transact(ctx, [specialistId], async change => {
    if (change.isDeleted(specialistId)) throw notFound('specialist');
    const before = await readProfile(change.trx, specialistId);
    if (judgement.seen) requireAsSeen(before, judgement.seen);
    await setStatus(change, by, before, judgement);
    await setSubscription(change, by, before, judgement.subscription);
    // A new name reaches Search here, since it always needs verifying.
    await writeSearchTerms(change.trx, [specialistId]);
    await diaryChanged(change, specialistId);
    accountChanged(change, specialistId);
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
