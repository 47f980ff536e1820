import type {
  AppointmentPage,
  AppointmentQuery,
  AvailabilityRule,
  BlockedAccount,
  DiaryView,
  ExtraHours,
  NextVisitOptions,
  Obstacle,
  Page,
  TimeOff,
} from '@physio/contract';
import {baseApi, cursorPaging} from '../baseApi';
import {call, everyPage} from '../call';

export const diaryApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getAvailability: build.query<{rules: AvailabilityRule[]}, void>({
      queryFn: () => call('getAvailability', {}),
      providesTags: ['Diary'],
    }),
    listTimeOff: build.query<TimeOff[], void>({
      queryFn: () => everyPage(query => call('listTimeOff', {query})),
      providesTags: ['Diary'],
    }),
    listExtraHours: build.query<ExtraHours[], void>({
      queryFn: () => everyPage(query => call('listExtraHours', {query})),
      providesTags: ['Diary'],
    }),
    getDiary: build.query<DiaryView, {from: string; to: string}>({
      queryFn: query => call('getDiary', {query}),
      providesTags: ['Diary'],
    }),
    /** The specialist's coming, past or unpaid visits, or those of one patient. */
    listDiaryVisits: build.infiniteQuery<
      AppointmentPage,
      Pick<AppointmentQuery, 'view' | 'patientId'>,
      string
    >({
      infiniteQueryOptions: cursorPaging,
      queryFn: ({queryArg: filter, pageParam: cursor}) =>
        call('listAppointments', {query: {...filter, cursor}}),
      providesTags: ['AppointmentList'],
    }),
    getNextVisitOptions: build.query<NextVisitOptions, string>({
      queryFn: id => call('getNextVisitOptions', {params: {id}}),
      providesTags: ['Diary'],
      keepUnusedDataFor: 0,
    }),
    listBlockedAccounts: build.infiniteQuery<
      Page<BlockedAccount>,
      void,
      string
    >({
      infiniteQueryOptions: cursorPaging,
      queryFn: ({pageParam: cursor}) =>
        call('listBlockedAccounts', {query: {cursor}}),
      providesTags: ['Blocked'],
    }),
    getBookability: build.query<{obstacles: Obstacle[]}, {serviceId?: string}>({
      queryFn: query => call('getBookability', {query}),
      providesTags: ['Diary', 'Services', 'Account'],
    }),
  }),
});

export const {
  useGetAvailabilityQuery,
  useListTimeOffQuery,
  useListExtraHoursQuery,
  useGetDiaryQuery,
  useGetBookabilityQuery,
  useGetNextVisitOptionsQuery,
  useListBlockedAccountsInfiniteQuery,
  useListDiaryVisitsInfiniteQuery,
} = diaryApi;
