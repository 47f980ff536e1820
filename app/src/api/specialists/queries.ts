import type {
  OpenedLink,
  Page,
  Review,
  SlotList,
  SlotQuery,
  SpecialistDetail,
} from '@physio/contract';
import type {UnknownAction} from '@reduxjs/toolkit';
import {takeEarlyLink} from '@/lib/earlyLink';
import {baseApi, cursorPaging} from '../baseApi';
import {call, isVisitor} from '../call';

type SlotRange = Pick<SlotQuery, 'from' | 'to'>;

const specialistsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getSpecialist: build.query<SpecialistDetail, string>({
      queryFn: id => call('getSpecialist', {params: {id}}),
      providesTags: (_result, _error, id) => [{type: 'Specialist', id}],
    }),
    openBookingLink: build.query<OpenedLink, {code: string} & SlotRange>({
      async queryFn({code, ...range}, {dispatch}) {
        const early = await takeEarlyLink();
        const result =
          early && isVisitor()
            ? {data: early}
            : await call('openBookingLink', {params: {code}, query: range});
        if (result.data) dispatch(cacheOpenedLink(result.data, range));
        return result;
      },
      providesTags: ['Specialist'],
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

/** The profile that opens next then shows its times at once. */
function cacheOpenedLink(
  {specialist, times}: OpenedLink,
  range: SlotRange,
): UnknownAction {
  const specialistId = specialist.id;
  return specialistsApi.util.upsertQueryEntries([
    {endpointName: 'getSpecialist', arg: specialistId, value: specialist},
    ...(times
      ? [
          {
            endpointName: 'getSlots',
            arg: {specialistId, serviceId: times.serviceId, ...range},
            value: times,
          } as const,
        ]
      : []),
  ]);
}

export const {
  useOpenBookingLinkQuery,
  useGetSpecialistQuery,
  useGetSlotsQuery,
  useListReviewsInfiniteQuery,
} = specialistsApi;
