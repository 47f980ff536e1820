import type {Appointment, DiaryView} from '@physio/contract';
import {skipToken} from '@reduxjs/toolkit/query';
import {useMemo} from 'react';
import {useGetDiaryQuery, useListAppointmentsQuery} from '@/api';
import {addDays, monthStart, weekStart} from '@/components/kit';
import {instantAt} from '@/domain/calendar/wallClock';
import {useMe, useRefetchAtChange, type QueryResult} from '@/hooks';

export interface Month extends DiaryView {
  visits: Appointment[];
}

const NO_DIARY: DiaryView = {
  free: [],
  hours: [],
  blocks: [],
  busy: [],
  offers: [],
  timeOff: [],
  offsets: [],
};

/** The day's month, widened to whole weeks so that any week strip is covered. */
export function datesAround(day: string): {from: string; to: string} {
  const lastDay = addDays(monthStart(day, 1), -1);
  return {from: weekStart(monthStart(day)), to: addDays(weekStart(lastDay), 6)};
}

/** The same days as a half-open range of instants. */
export function rangeAround(day: string): {from: string; to: string} {
  const {from, to} = datesAround(day);
  return {from: instantAt(from), to: instantAt(addDays(to, 1))};
}

/** The visits around a day and, for a specialist, the rest of the diary. */
export function useMonth(day: string): QueryResult<Month> {
  const hasDiary = useMe().role === 'specialist';
  const range = rangeAround(day);
  const visits = useListAppointmentsQuery(range);
  const diary = useGetDiaryQuery(hasDiary ? range : skipToken);
  useRefetchAtChange(visits.currentData);

  const view = hasDiary ? diary.currentData : NO_DIARY;
  const listed = visits.currentData;
  return {
    currentData: useMemo(
      () => listed && view && {...view, visits: listed},
      [listed, view],
    ),
    error: visits.error ?? diary.error,
    isFetching: visits.isFetching || diary.isFetching,
    refetch: () => Promise.all([visits.refetch(), hasDiary && diary.refetch()]),
  };
}

/** Reads every month that can hold a booking, so that each is there offline. */
export function useMonthsAhead(today: string): void {
  useMonth(today);
  useMonth(monthStart(today, 1));
  useMonth(monthStart(today, 2));
}
