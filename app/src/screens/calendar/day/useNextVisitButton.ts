import type {Appointment} from '@physio/contract';
import {skipToken} from '@reduxjs/toolkit/query';
import {useTranslation} from 'react-i18next';
import {useListAppointmentsQuery} from '@/api';
import {dayOf, type ButtonProps} from '@/components/kit';
import type {QueryResult} from '@/hooks';
import {rangeAround} from '@/hooks/calendar/useMonth';
import {formatDate} from '@/i18n/format';
import {isCancelled} from './ofDay';
import type {ShownDay} from './shownDay';

/** Leads to the first later day with a visit, in the shown month or beyond. */
export function useNextVisitButton({
  day,
  month,
  onDayChange,
}: Pick<ShownDay, 'day' | 'onDayChange'> & {
  month: QueryResult<{visits: readonly Appointment[]}>;
}): ButtonProps | undefined {
  const {t} = useTranslation('calendar');
  const isLater = (visit: Appointment): boolean =>
    !isCancelled(visit) && dayOf(visit.start) > day;
  const inMonth = month.currentData?.visits.find(isLater);
  const beyond = useListAppointmentsQuery(
    inMonth
      ? skipToken
      : {view: 'upcoming', from: rangeAround(day).to, first: 1},
  );
  const next = (inMonth ?? beyond.currentData?.[0])?.start;
  if (next === undefined) return undefined;
  return {
    label: t('day.nextVisit', {date: formatDate(next)}),
    onPress: () => onDayChange(dayOf(next)),
  };
}
