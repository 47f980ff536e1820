import type {
  Appointment,
  AppointmentEvent,
  AppointmentPage,
  AppointmentQuery,
  Page,
  Rebooking,
} from '@physio/contract';
import {baseApi, cursorPaging} from '../baseApi';
import {call, everyPage} from '../call';

type Filter = Pick<AppointmentQuery, 'from' | 'to' | 'view'>;

export const appointmentsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** Every page of a range or a view, unless `first` says how many to take. */
    listAppointments: build.query<Appointment[], Filter & {first?: number}>({
      async queryFn({first, ...filter}) {
        if (first === undefined)
          return everyPage(page =>
            call('listAppointments', {query: {...filter, ...page}}),
          );
        const query = {...filter, limit: first};
        const page = await call('listAppointments', {query});
        return page.error ? page : {data: page.data.items};
      },
      providesTags: ['AppointmentList'],
    }),
    /** A specialist's requests to answer, and then visits to mark. */
    listWaitingVisits: build.infiniteQuery<AppointmentPage, void, string>({
      infiniteQueryOptions: cursorPaging,
      queryFn: ({pageParam: cursor}) =>
        call('listAppointments', {query: {view: 'needs_action', cursor}}),
      providesTags: ['AppointmentList'],
    }),
    getAppointment: build.query<Appointment, string>({
      queryFn: id => call('getAppointment', {params: {id}}),
      providesTags: (_result, _error, id) => [{type: 'Appointment', id}],
    }),
    getHistory: build.infiniteQuery<Page<AppointmentEvent>, string, string>({
      infiniteQueryOptions: cursorPaging,
      queryFn: ({queryArg: id, pageParam: cursor}) =>
        call('getHistory', {params: {id}, query: {cursor}}),
      providesTags: (_result, _error, id) => [{type: 'Appointment', id}],
    }),
    getRebooking: build.query<Rebooking, string>({
      queryFn: id => call('getRebooking', {params: {id}}),
      providesTags: ['Rebooking'],
    }),
  }),
});

export const {
  useListAppointmentsQuery,
  useListWaitingVisitsInfiniteQuery,
  useGetHistoryInfiniteQuery,
  useGetRebookingQuery,
} = appointmentsApi;
