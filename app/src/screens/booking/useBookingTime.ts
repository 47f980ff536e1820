import {MINUTE_MS, type Rebooking} from '@physio/contract';
import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';
import {useGetRebookingQuery, useGetSlotsQuery} from '@/api';
import type {QueryResult} from '@/hooks';
import type {Routes} from '@/navigation/routes';
import {offsetAt} from '@/domain/picker/practiceClock';

interface BookingTime {
  /** Undefined while there is nothing to suggest. */
  start: string | undefined;
  practiceOffsetMin: number | undefined;
  /** Set when the patient came with no time, to book a visit again. */
  rebooking: QueryResult<Rebooking> | undefined;
  choose: (start: string) => void;
}

/** The time that the booking is for: the picker's, or one of the suggestions. */
export function useBookingTime({
  specialistId,
  serviceId,
  start: picked,
  againFromId,
}: Routes['Booking']): BookingTime {
  const suggestFrom = picked === undefined ? againFromId : undefined;
  const rebooking = useGetRebookingQuery(suggestFrom ?? skipToken);
  const [chosen, choose] = useState<string>();
  const first = rebooking.currentData?.suggestions[0]?.start;
  // Once fresh, the default is pinned: a live update must not change what a tap books.
  if (chosen === undefined && first !== undefined && !rebooking.isFetching)
    choose(first);
  const start = chosen ?? picked ?? first;

  const slots = useGetSlotsQuery(
    start === undefined
      ? skipToken
      : {
          specialistId,
          serviceId,
          from: start,
          to: new Date(Date.parse(start) + MINUTE_MS).toISOString(),
        },
  ).currentData;

  return {
    start,
    practiceOffsetMin:
      start && slots ? offsetAt(slots.offsets, start) : undefined,
    rebooking: suggestFrom === undefined ? undefined : rebooking,
    choose,
  };
}
