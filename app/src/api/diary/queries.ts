import type {
  AvailabilityRule,
  DiaryView,
  ExtraHours,
  Obstacle,
  TimeOff,
} from '@physio/contract';
import {baseApi} from '../baseApi';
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
} = diaryApi;
