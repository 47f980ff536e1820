import type {NotificationEvent} from '@physio/contract';
import {mailedFile} from '../appointments/calendarFile';
import type {Context} from '../platform/context';
import type {Attachment} from '../platform/mail';

/** The news that changes a visit's place in a calendar. */
const WITH_FILE: NotificationEvent<'booking'>[] = [
  'requested',
  'booked',
  'confirmed',
  'scheduled',
  'moved',
  'address_changed',
  'cancelled',
  'declined',
  'unanswered',
  'request_lapsed',
  'payment_expired',
];

/** The calendar file for an inbox entry's mail. It shows the visits as they are now, so a late mail brings nothing stale. */
export async function calendarAttachment(
  ctx: Context,
  notificationId: string,
): Promise<Attachment | undefined> {
  const entry = await ctx.db
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'role', 'emailVerifiedAt', 'refId', 'visitIds'])
    .where('notifications.id', '=', notificationId)
    .where('event', 'in', WITH_FILE)
    .executeTakeFirst();
  if (!entry) return undefined;
  const {userId: id, role, emailVerifiedAt, refId, visitIds} = entry;
  return mailedFile(
    ctx,
    {id, role, isConfirmed: emailVerifiedAt !== null},
    visitIds ?? [refId],
  );
}
