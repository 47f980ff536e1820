import type {Appointment, User} from '@physio/contract';
import {accountApi} from '@/api/account/queries';
import {appointmentsApi} from '@/api/appointments/queries';
import {baseApi, type Tag} from '@/api/baseApi';
import {diaryApi} from '@/api/diary/queries';
import {inboxApi} from '@/api/inbox/queries';
import {STALE_TAGS} from '@/api/outbox/staleTags';
import type {OutboxItem} from '@/api/outbox/types';
import {cacheMessage} from './chat';
import {cacheOwnerChanged, persistor, store} from './store';
import {cacheSessionLog} from './workouts';

export function refetch(tags: readonly Tag[]): void {
  store.dispatch(baseApi.util.invalidateTags([...tags]));
}

/** Empties the cache, on disk too, unless it is already this user's. */
export async function giveCacheTo(userId: string | null): Promise<void> {
  if (userId !== null && store.getState().cacheOwner === userId) return;
  store.dispatch(cacheOwnerChanged(userId));
  // This also abandons the reads that are still under way.
  store.dispatch(baseApi.util.resetApiState());
  await persistor.flush();
}

export function cacheUser(value: User): void {
  store.dispatch(
    accountApi.util.upsertQueryEntries([
      {endpointName: 'getMe', arg: undefined, value},
    ]),
  );
}

/** Replaces the visit wherever it is cached, so that no older copy shows offline. */
export function cacheAppointment(value: Appointment): void {
  const {util} = appointmentsApi;
  const lists = util.selectCachedArgsForQuery(
    store.getState(),
    'listAppointments',
  );
  const replaceIn = (visits: Appointment[]): void => {
    const index = visits.findIndex(visit => visit.id === value.id);
    if (index >= 0) visits[index] = value;
  };
  for (const filter of lists)
    store.dispatch(util.updateQueryData('listAppointments', filter, replaceIn));
  store.dispatch(
    util.updateQueryData('listWaitingVisits', undefined, ({pages}) =>
      pages.forEach(page => replaceIn(page.items)),
    ),
  );
  store.dispatch(
    util.upsertQueryEntries([
      {endpointName: 'getAppointment', arg: value.id, value},
    ]),
  );
}

function cacheReply(item: OutboxItem): void {
  if (!item.reply) return;
  switch (item.name) {
    case 'book':
    case 'changeAppointment':
    case 'attachPhoto':
    case 'removePhoto':
      return cacheAppointment(item.reply);
    case 'sendMessage':
      return cacheMessage(item.reply);
    case 'logSession':
      return cacheSessionLog(item.reply);
    case 'updateMe':
      return cacheUser(item.reply);
    case 'putMyProfile':
    case 'setBuffer':
      store.dispatch(
        accountApi.util.upsertQueryEntries([
          {endpointName: 'getMyProfile', arg: undefined, value: item.reply},
        ]),
      );
      return;
    case 'updateNotificationSettings':
      store.dispatch(
        inboxApi.util.upsertQueryEntries([
          {
            endpointName: 'getNotificationSettings',
            arg: undefined,
            value: item.reply,
          },
        ]),
      );
      return;
    case 'putAvailability':
      store.dispatch(
        diaryApi.util.upsertQueryEntries([
          {endpointName: 'getAvailability', arg: undefined, value: item.reply},
        ]),
      );
  }
}

export function cacheOutcome(item: OutboxItem): void {
  cacheReply(item);
  refetch(STALE_TAGS[item.name]);
}
