import {useMemo} from 'react';
import {useListMyServicesQuery} from '@/api';
import type {Diary} from '@/domain/calendar/diaryDay';
import {unsentTimes} from '@/domain/calendar/unsentTimes';
import type {QueryResult} from '@/hooks/queryResult';
import {useOutbox} from '@/hooks/useOutbox';
import {useMonth} from './useMonth';

/** The specialist's diary around a day, with what waits in the outbox. */
export function useDiary(day: string): QueryResult<Diary> {
  const month = useMonth(day);
  const services = useListMyServicesQuery().currentData;
  const waiting = useOutbox({status: 'waiting'});
  const {currentData} = month;
  const waitingIds = waiting.map(item => item.clientId).join();
  const diary = useMemo(
    () =>
      currentData && {
        ...currentData,
        unsent: unsentTimes(waiting, services ?? []),
        changingIds: waiting.flatMap(item =>
          item.name === 'changeAppointment' ? [item.request.params.id] : [],
        ),
      },
    // oxlint-disable-next-line react/exhaustive-deps -- `waiting` is a new array on every render.
    [currentData, services, waitingIds],
  );
  return {...month, currentData: diary};
}
