import type {Failure} from '@physio/client';
import type {InboxReading} from '@physio/contract';
import {call} from '@/api';
import {INBOX_STALE_TAGS} from '@/api/inbox/cacheRules';
import {refetch} from '@/store/cache';

/** Not queued: an entry that stays unread offline has lost nothing. */
export async function markRead(
  body: InboxReading,
): Promise<Failure | undefined> {
  const {error} = await call('readNotifications', {body});
  if (!error) refetch(INBOX_STALE_TAGS.readNotifications);
  return error;
}
