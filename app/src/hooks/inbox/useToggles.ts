import type {ShownNotificationSettings} from '@physio/contract';
import {useGetNotificationSettingsQuery} from '@/api/inbox/queries';
import {withUnsentToggles} from '@/domain/inbox/unsentChanges';
import type {Toggles} from '@/domain/inbox/wantedReminders';
import {useMe, type QueryResult} from '@/hooks';
import {useObservable} from '@/hooks/useObservable';
import {outbox} from '@/store/sync';

/** The user's switches, with the changes that are still on their way. */
export function useToggles(): QueryResult<Toggles & ShownNotificationSettings> {
  const {pushEnabled} = useMe();
  const query = useGetNotificationSettingsQuery();
  const items = useObservable(outbox.items);
  const saved = query.currentData && {...query.currentData, pushEnabled};
  return {...query, currentData: saved && withUnsentToggles(saved, items)};
}
