import type {
  Appointment,
  Availability,
  Course,
  ShownNotificationSettings,
  SpecialistProfile,
  User,
} from '@physio/contract';
import {accountApi} from '@/api/account/queries';
import {appointmentsApi} from '@/api/appointments/queries';
import {baseApi, type Tag} from '@/api/baseApi';
import {coursesApi} from '@/api/courses/queries';
import {diaryApi} from '@/api/diary/queries';
import {inboxApi} from '@/api/inbox/queries';
import {cacheOwnerChanged, persistor, store} from './store';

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

export function cacheCourse(value: Course): void {
  value.appointments.forEach(cacheAppointment);
  store.dispatch(
    coursesApi.util.upsertQueryEntries([
      {endpointName: 'getCourse', arg: value.id, value},
    ]),
  );
}

export function cacheProfile(value: SpecialistProfile): void {
  store.dispatch(
    accountApi.util.upsertQueryEntries([
      {endpointName: 'getMyProfile', arg: undefined, value},
    ]),
  );
}

export function cacheSettings(value: ShownNotificationSettings): void {
  store.dispatch(
    inboxApi.util.upsertQueryEntries([
      {endpointName: 'getNotificationSettings', arg: undefined, value},
    ]),
  );
}

export function cacheAvailability(value: Availability): void {
  store.dispatch(
    diaryApi.util.upsertQueryEntries([
      {endpointName: 'getAvailability', arg: undefined, value},
    ]),
  );
}
