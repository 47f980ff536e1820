import type {
  Appointment,
  AppointmentEvent,
  AppointmentQuery,
  Rebooking,
} from '@physio/contract';
import {baseApi} from '../baseApi';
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
    getAppointment: build.query<Appointment, string>({
      queryFn: id => call('getAppointment', {params: {id}}),
      providesTags: (_result, _error, id) => [{type: 'Appointment', id}],
    }),
    getHistory: build.query<AppointmentEvent[], string>({
      queryFn: id =>
        everyPage(query => call('getHistory', {params: {id}, query})),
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
  useGetHistoryQuery,
  useGetRebookingQuery,
} = appointmentsApi;
