import type {BusyCalendar, Page} from '@physio/contract';
import {baseApi} from '../baseApi';
import {call} from '../call';

const calendarsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getCalendarFeed: build.query<{url: string | null}, void>({
      queryFn: () => call('getCalendarFeed', {}),
      providesTags: ['Calendars'],
    }),
    listBusyCalendars: build.query<Page<BusyCalendar>, void>({
      queryFn: () => call('listBusyCalendars', {}),
      providesTags: ['Calendars'],
    }),
  }),
});

export const {useGetCalendarFeedQuery, useListBusyCalendarsQuery} =
  calendarsApi;
