import type {DiaryEdit, TimeOff} from '@physio/contract';
import {useTranslation} from 'react-i18next';
import type {Outcome} from '@/api';
import {useWrite} from '@/hooks';
import {formatDates} from './formatDates';

export function useAddTimeOff(): (
  dates: Omit<TimeOff, 'id'>,
  edit: DiaryEdit,
) => Promise<Outcome<TimeOff>> {
  const {t} = useTranslation('calendar');
  const write = useWrite();
  return ({startDate, endDate}, edit) =>
    write(
      'addTimeOff',
      {body: {startDate, endDate, ...edit}},
      {
        summary: t('timeOff.summary', {
          dates: formatDates(startDate, endDate),
        }),
      },
    );
}
