import type {Service} from '@physio/contract';
import {baseApi} from '../baseApi';
import {call, everyPage} from '../call';

const servicesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listMyServices: build.query<Service[], void>({
      queryFn: () => everyPage(query => call('listMyServices', {query})),
      providesTags: ['Services'],
    }),
  }),
});

export const {useListMyServicesQuery} = servicesApi;
