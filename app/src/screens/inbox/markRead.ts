import type {Failure} from '@physio/client';
import type {InboxReading} from '@physio/contract';
import {call} from '@/api';
import {refetch} from '@/store/cache';

/** Not queued: an entry that stays unread offline has lost nothing. */
export async function markRead(
  body: InboxReading,
): Promise<Failure | undefined> {
  const {error} = await call('readNotifications', {body});
  if (!error) refetch(['Inbox']);
  return error;
}
