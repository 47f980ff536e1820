import type {Appointment} from '@physio/contract';
import {skipToken} from '@reduxjs/toolkit/query';
import {useGetCourseQuery} from '@/api';
import {phaseOf} from '@/domain/appointment/visitState';

/** The starts that were booked in one step with a visit, and that one payment covers. Undefined until they are known. */
export function useBookedStarts(
  visit: Appointment | undefined,
): string[] | undefined {
  const course = useGetCourseQuery(visit?.course?.id ?? skipToken).currentData;
  if (!visit?.course) return visit && [visit.start];
  return course?.appointments
    .filter(
      each => each.bookingId === visit.bookingId && phaseOf(each) !== 'off',
    )
    .map(each => each.start);
}
