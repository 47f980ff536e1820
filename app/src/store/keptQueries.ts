import {DAY_MS} from '@physio/contract';
import {QueryStatus, type InfiniteData} from '@reduxjs/toolkit/query';
import type {baseApi} from '@/api/baseApi';
import {
  KEPT_CONVERSATIONS,
  shortened,
  type Conversation,
} from '@/api/chat/conversation';
import {isGone} from '@/api/http/replies';

export type Queries = ReturnType<typeof baseApi.reducer>['queries'];

/**
 * How many results of each read stay for use offline, in order of importance.
 * Free times are absent: an old list would offer times that are gone.
 */
const KEPT_RESULTS: Record<string, number> = {
  getMe: 1,
  getMyProfile: 1,
  getFeatures: 1,
  listMyServices: 1,
  getAvailability: 1,
  listTimeOff: 1,
  listExtraHours: 1,
  getBookability: 3,
  listDependants: 1,
  listWaitlist: 1,
  listMyPlans: 1,
  listExercises: 1,
  listPatients: 1,
  listPlanSchedules: 3,
  getPatient: 10,
  listActivePlans: 10,
  listEndedPlans: 10,
  getPlan: 10,
  listSessionLogs: 10,
  listPatientSurveys: 10,
  listAppointments: 24,
  listWaitingVisits: 1,
  getUnreadChats: 1,
  listThreads: 1,
  getConversation: KEPT_CONVERSATIONS,
  findThread: 30,
  getNotificationSettings: 1,
  getCalendarFeed: 1,
  listBusyCalendars: 1,
  countUnreadNotifications: 1,
  listNotifications: 1,
  getAppointment: 40,
  getCourse: 3,
  getDiary: 24,
  listDiaryVisits: 22,
  searchSpecialists: 5,
  searchOwnSpecialists: 2,
  findOwnCity: 1,
  getSpecialist: 20,
  getHistory: 20,
  listReviews: 5,
};
const KEPT_MS = 60 * DAY_MS;
// Android reads at most 2 MB from one storage row.
export const KEPT_CHARS = 1_000_000;

// Every page that is kept is fetched again when its list is next shown.
const KEPT_PAGES = 5;

function keptPart(name: string, data: object): object {
  if (name === 'getConversation') return shortened(data as Conversation);
  const {pages, pageParams} = data as InfiniteData<unknown, string>;
  return 'pages' in data && pages.length > KEPT_PAGES
    ? {
        pages: pages.slice(0, KEPT_PAGES),
        pageParams: pageParams.slice(0, KEPT_PAGES),
      }
    : data;
}

const sizes = new WeakMap<object, number>();

function sizeOf(data: object): number {
  const size = sizes.get(data) ?? JSON.stringify(data).length;
  sizes.set(data, size);
  return size;
}

/** The newest results that fit, each as if its last fetch had succeeded. */
export function keptQueries(queries: Queries): Queries {
  const oldest = Date.now() - KEPT_MS;
  const newestFirst = Object.entries(queries)
    .flatMap(([key, entry]) =>
      entry?.data && !isGone(entry.error)
        ? [{key, entry, at: entry.fulfilledTimeStamp ?? 0}]
        : [],
    )
    .filter(({at}) => at > oldest)
    .sort((a, b) => b.at - a.at);
  const kept: Queries = {};
  let room = KEPT_CHARS;
  for (const [name, count] of Object.entries(KEPT_RESULTS)) {
    const results = newestFirst.filter(it => it.entry.endpointName === name);
    for (const {key, entry} of results.slice(0, count)) {
      const data = keptPart(name, entry.data as object);
      const size = sizeOf(data);
      if (size > room) continue;
      room -= size;
      kept[key] = {
        ...entry,
        data,
        status: QueryStatus.fulfilled,
        error: undefined,
      } as Queries[string];
    }
  }
  return kept;
}
