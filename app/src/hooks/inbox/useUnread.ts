import {MAX_UNREAD_COUNT} from '@physio/contract';
import {useCountUnreadNotificationsQuery} from '@/api/inbox/queries';

/** "3" or "99+". Null when everything is read. */
export function useUnread(): string | null {
  const count = useCountUnreadNotificationsQuery().currentData?.unread;
  if (!count) return null;
  return count < MAX_UNREAD_COUNT ? `${count}` : `${MAX_UNREAD_COUNT - 1}+`;
}
