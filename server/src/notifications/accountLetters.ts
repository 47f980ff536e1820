import {screenPath, type NotificationEvent} from '@physio/contract';
import {sql} from 'kysely';
import type {Config} from '../platform/config';
import type {Db} from '../platform/database/schema';
import type {Letter} from './letter';

type AccountEvent = NotificationEvent<'account'>;

export const ACCOUNT_LETTERS: Record<AccountEvent, Letter> = {
  prices_to_check: {
    subject: 'Please check your prices',
    path: screenPath('Services'),
    paragraphs: [
      'Devices read the prices of some of your services differently, so those services are archived. Enter each price again under Services, and patients can book it again.',
    ],
  },
  profile_verified: {
    subject: 'Your profile is verified',
    path: screenPath('Services'),
    paragraphs: [
      'An administrator has verified your profile. Services, in the app, shows whether anything else is needed before patients can book you.',
    ],
  },
  profile_rejected: {
    subject: 'Your profile was not approved',
    path: screenPath('Services'),
    paragraphs: [
      'An administrator did not approve your profile. Patients cannot find or book you, and any coming visits are cancelled and refunded.',
      'Services, in the app, says what to do. Correct your profile and it is checked again.',
    ],
  },
  profile_pending: {
    subject: 'Your profile is being checked again',
    paragraphs: [
      'Until an administrator has verified your profile, patients cannot find or book you. Booked visits stay.',
    ],
  },
  subscription_started: {
    subject: 'Your subscription is active',
    paragraphs: [
      'Your subscription is active. Services, in the app, shows whether anything else is needed before patients can book you.',
    ],
  },
  subscription_lapsed: {
    subject: 'Your subscription has lapsed',
    path: screenPath('Subscription'),
    paragraphs: [
      'Your subscription is no longer active, so patients cannot find or book you. Booked visits stay. To renew it, open Settings and then Subscription in the app.',
    ],
  },
  email_corrected: {
    subject: 'This is now your Physio Booking address',
    paragraphs: [
      'An administrator has made this the address of a Physio Booking account. Sign in with it from now on. The app will ask for a code to confirm it.',
    ],
  },
  email_freed: {
    subject: 'This address was taken off a Physio Booking account',
    paragraphs: [
      'An administrator has taken this address off a Physio Booking account. It no longer signs in to that account or gets its mail, and can be used for a new one.',
    ],
  },
  link_issued: {
    subject: 'A sign-in link was issued for your account',
    paragraphs: [
      'An administrator has issued a one-time link that signs in to your Physio Booking account. Changing your password ends it, and signs out every other device.',
    ],
  },
};

/** Completes a sentence that begins "Ask". */
export function whomToAsk({contact}: Config): string {
  return contact ?? 'whoever runs this service';
}

/** For a row of `notifications`. A rejection and its entry are written at one instant. */
export const REJECTION_REASON = sql<string | null>`
  case when notifications.event = 'profile_rejected' then (
    select reason from admin_actions
    where specialist_id = notifications.user_id and at = notifications.sent_at
      and kind = 'status_rejected'
    order by id desc limit 1
  ) end`;

/** Nothing once newer news of the same thing exists, so that no retry undoes it. */
export async function accountLetter(
  db: Db,
  notificationId: string,
): Promise<Letter | undefined> {
  const entry = await db
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'userId')
    .select(['event', 'emailVerifiedAt', REJECTION_REASON.as('reason')])
    .where('notifications.id', '=', notificationId)
    // An event's first word names what it is about.
    .where(
      sql<boolean>`not exists (
        select from notifications newer
        where newer.user_id = notifications.user_id and newer.seq > notifications.seq
          and split_part(newer.event, '_', 1) = split_part(notifications.event, '_', 1))`,
    )
    .$narrowType<{event: AccountEvent}>()
    .executeTakeFirst();
  if (!entry) return undefined;
  const letter = ACCOUNT_LETTERS[entry.event];
  // A reason may name someone, and an unconfirmed address may be a stranger's.
  if (!entry.reason || !entry.emailVerifiedAt) return letter;
  const reason = `The reason given:\n${entry.reason}`;
  return {...letter, paragraphs: [...letter.paragraphs, reason]};
}
