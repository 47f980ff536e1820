import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDiaryEdit, type SendEdit} from '@/components/calendar/useDiaryEdit';
import {practiceDateOf} from '@/domain/calendar/dayOff';
import type {Diary} from '@/domain/calendar/diaryDay';
import {contains} from '@/domain/calendar/stretches';
import {wholeDay} from '@/domain/calendar/wallClock';
import {useOutbox, useWrite} from '@/hooks';
import {rangeAround} from '@/hooks/calendar/useMonth';
import {formatDate} from '@/i18n/format';
import {timeOffOn} from '../day/ofDay';
import {useAddTimeOff} from './useAddTimeOff';

interface DayOff {
  take: () => void;
  /** It is being saved, or waits in the outbox. */
  busy: boolean;
  sheet: ReactElement;
}

/** Closes the hours that a day shows. Where those are not one date of the practice's, a block closes them. */
export function useTakeDayOff(day: string, diary: Diary): DayOff {
  const {t} = useTranslation('calendar');
  const editor = useDiaryEdit();
  const write = useWrite();
  const addTimeOff = useAddTimeOff();
  const {from, to} = rangeAround(day);
  const date = practiceDateOf(day, diary, {start: from, end: to});
  const shown = wholeDay(day);
  const isWaiting = useOutbox({
    names: ['addTimeOff', 'addBlock'],
    status: 'waiting',
  }).some(item =>
    item.name === 'addBlock'
      ? contains(item.request.body, shown)
      : date !== undefined && timeOffOn(date, [item.request.body]).length > 0,
  );

  const send: SendEdit = edit =>
    date
      ? addTimeOff({startDate: date, endDate: date}, edit)
      : write(
          'addBlock',
          {body: {...shown, label: t('timeOff.dayOff'), ...edit}},
          {summary: t('timeOff.summary', {dates: formatDate(day)})},
        );

  return {
    take: () => void editor.save(send, {done: t('timeOff.done')}),
    busy:
      editor.busy ||
      isWaiting ||
      diary.blocks.some(block => contains(block, shown)),
    sheet: editor.sheet,
  };
}
