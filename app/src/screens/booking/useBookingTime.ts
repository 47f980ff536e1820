import {MINUTE_MS, type Rebooking} from '@physio/contract';
import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';
import {useGetSlotsQuery} from '@/api';
import {offsetAt} from '@/domain/picker/practiceClock';
import {useDiaryWatch, type QueryResult} from '@/hooks';
import {useWaitlist} from '@/hooks/waitlist/useWaitlist';
import type {Routes} from '@/navigation/routes';

interface BookingTime {
  /** Empty while there is nothing to suggest. */
  starts: string[];
  practiceOffsetMin: number | undefined;
  /** Someone else has taken the single time since it was chosen. */
  isGone: boolean;
  /** Set while the waitlist holds the time for this patient. */
  heldUntil: string | undefined;
  choose: (start: string) => void;
}

/** The times that the booking is for: the picker's, a course's, or one of the `suggested`. */
export function useBookingTime(
  {specialistId, serviceId, start: picked, starts: ofCourse}: Routes['Booking'],
  patientId: string | undefined,
  suggested: QueryResult<Rebooking> | undefined,
): BookingTime {
  const [chosen, choose] = useState<string>();
  const first = suggested?.currentData?.suggestions[0]?.start;
  // Once fresh, the default is pinned: a live update must not change what a tap books.
  if (chosen === undefined && first !== undefined && !suggested?.isFetching)
    choose(first);
  const single = chosen ?? picked ?? first;
  const starts = ofCourse?.split(',') ?? (single === undefined ? [] : [single]);
  const [start] = starts;

  useDiaryWatch(specialistId);
  const slots = useGetSlotsQuery(
    start === undefined
      ? skipToken
      : {
          specialistId,
          serviceId,
          patientId,
          from: start,
          to: new Date(Date.parse(start) + MINUTE_MS).toISOString(),
        },
  ).currentData;
  const waitlist = useWaitlist();
  const heldUntil = waitlist?.find(
    entry =>
      entry.specialistId === specialistId && entry.offer?.start === start,
  )?.offer?.expiresAt;

  return {
    starts,
    practiceOffsetMin:
      start && slots ? offsetAt(slots.offsets, start) : undefined,
    isGone:
      !ofCourse &&
      waitlist !== undefined &&
      !heldUntil &&
      slots?.slots.length === 0 &&
      slots.best.length === 0,
    heldUntil,
    choose,
  };
}
