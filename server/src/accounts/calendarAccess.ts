import {notify} from '../notifications/notify';
import type {Change} from '../platform/change';
import {rooms} from '../platform/live';

/** Has the user's devices read the feed and the outside calendars again. */
export function calendarsChanged(change: Change, userId: string): void {
  change.afterCommit(`calendars:${userId}`, () =>
    change.ctx.live.to(rooms.user(userId)).emit('calendars:changed'),
  );
}

/** False if the user had no feed. */
export async function deleteFeed(
  change: Change,
  userId: string,
): Promise<boolean> {
  const {numDeletedRows} = await change.trx
    .deleteFrom('calendarFeeds')
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (numDeletedRows > 0) calendarsChanged(change, userId);
  return numDeletedRows > 0;
}

/** Whoever held a session may know the feed's address. Its owner is told, or their calendar would go stale unnoticed. */
export async function endFeedWithSessions(
  change: Change,
  userId: string,
): Promise<void> {
  if (await deleteFeed(change, userId))
    await notify(change, {
      kind: 'calendar',
      event: 'feed_ended',
      userId,
      refId: userId,
      byMail: true,
    });
}
