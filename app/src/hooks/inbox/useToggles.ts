import type {ShownNotificationSettings} from '@physio/contract';
import {useGetNotificationSettingsQuery} from '@/api/inbox/queries';
import {useMe, type QueryResult} from '@/hooks';
import {useObservable} from '@/hooks/useObservable';
import {outbox} from '@/store/sync';
import type {Toggles} from '@/domain/inbox/wantedReminders';

/** The user's switches, with the changes that are still on their way. */
export function useToggles(): QueryResult<Toggles & ShownNotificationSettings> {
  const {pushEnabled} = useMe();
  const query = useGetNotificationSettingsQuery();
  const unsent = useObservable(outbox.items).flatMap(item =>
    item.status === 'waiting' &&
    (item.name === 'updateMe' || item.name === 'updateNotificationSettings')
      ? [item.request.body]
      : [],
  );
  const saved = query.currentData && {...query.currentData, pushEnabled};
  return {...query, currentData: saved && Object.assign(saved, ...unsent)};
}
