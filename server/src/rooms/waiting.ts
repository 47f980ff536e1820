import {MINUTE_MS, roomLimits} from '@physio/contract';
import {readVisit} from '../appointments/store';
import {inboxChanged, notify} from '../notifications/notify';
import {aboutVisit} from '../notifications/visitNotices';
import {transact, type Change} from '../platform/change';
import {later} from '../platform/clock';
import type {Context} from '../platform/context';
import {rooms} from '../platform/live';
import type {Seat} from './tickets';

/** Removes the user's unread news that someone waits, with its mail if that has not gone. */
async function withdraw(
  change: Change,
  userId: string,
  appointmentId: string,
): Promise<void> {
  const {numDeletedRows} = await change.trx
    .deleteFrom('notifications')
    .where('userId', '=', userId)
    .where('refId', '=', appointmentId)
    .where('event', '=', 'waiting_in_call')
    .where('readAt', 'is', null)
    .executeTakeFirst();
  if (numDeletedRows > 0) inboxChanged(change, userId);
}

/** Tells the other party that this seat's owner is alone in the room. */
export function announceWait(
  ctx: Context,
  {userId, otherUserId, appointmentId}: Seat,
): Promise<void> {
  return transact(ctx, [otherUserId], async change => {
    const visit = await readVisit(change.trx, appointmentId);
    // Someone who comes early is no reason for a mail.
    const dueFrom = visit.startsAt > change.now ? visit.startsAt : change.now;
    await withdraw(change, otherUserId, appointmentId);
    await notify(change, {
      ...aboutVisit(visit),
      kind: 'booking',
      event: 'waiting_in_call',
      userId: otherUserId,
      fromId: userId,
      byMail: true,
      mailAt: later(dueFrom, roomLimits.mailAfterMin * MINUTE_MS),
    });
    change.afterCommit('room:waiting', () =>
      ctx.live.to(rooms.user(otherUserId)).emit('room:waiting'),
    );
  });
}

/** Call it when the user who was told comes, or the one who waited goes. */
export function endWait(
  ctx: Context,
  toldUserId: string,
  appointmentId: string,
): Promise<void> {
  return transact(ctx, [toldUserId], change =>
    withdraw(change, toldUserId, appointmentId),
  );
}
