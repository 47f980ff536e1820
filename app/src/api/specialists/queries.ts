import type {
  Page,
  Review,
  SlotList,
  SlotQuery,
  SpecialistDetail,
} from '@physio/contract';
import {baseApi, cursorPaging} from '../baseApi';
import {call} from '../call';

const specialistsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getSpecialist: build.query<SpecialistDetail, string>({
      queryFn: id => call('getSpecialist', {params: {id}}),
      providesTags: (_result, _error, id) => [{type: 'Specialist', id}],
    }),
    getSlots: build.query<SlotList, SlotQuery & {specialistId: string}>({
      queryFn: ({specialistId: id, ...query}) =>
        call('getSlots', {params: {id}, query}),
      providesTags: (_result, _error, {specialistId: id}) => [
        {type: 'Slots', id},
      ],
    }),
    listReviews: build.infiniteQuery<Page<Review>, string, string>({
      infiniteQueryOptions: cursorPaging,
      queryFn: ({queryArg: id, pageParam: cursor}) =>
        call('listReviews', {params: {id}, query: {cursor}}),
      providesTags: ['Reviews'],
    }),
  }),
});

export const {
  useGetSpecialistQuery,
  useGetSlotsQuery,
  useListReviewsInfiniteQuery,
} = specialistsApi;
