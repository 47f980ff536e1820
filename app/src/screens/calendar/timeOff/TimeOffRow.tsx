import {DAY_MS, type TimeOff} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useListTimeOffQuery} from '@/api';
import {announce, useWrite} from '@/hooks';
import {RemovableRow} from '../components/RemovableRow';
import {formatDates} from './formatDates';

interface Props {
  timeOff: TimeOff;
  /** Says "Time off", for a list that holds other things too. */
  named?: boolean;
}

export function TimeOffRow({timeOff, named = false}: Props): ReactElement {
  const {t} = useTranslation('calendar');
  const write = useWrite();
  const {id, startDate, endDate} = timeOff;
  const dates = formatDates(startDate, endDate);
  const count = (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS + 1;
  const isOverlapped = useListTimeOffQuery().currentData?.some(
    other =>
      other.id !== id &&
      other.startDate <= endDate &&
      startDate <= other.endDate,
  );
  const summary = t('timeOff.remove', {dates});

  async function remove(): Promise<void> {
    announce(await write('removeTimeOff', {params: {id}}, {summary}), {
      done: t('timeOff.removed'),
    });
  }

  return (
    <RemovableRow
      title={named ? t('timeOff.title') : dates}
      detail={named ? dates : t('timeOff.days', {count})}
      removeLabel={summary}
      question={{
        title: t('timeOff.removeTitle'),
        message: t(
          isOverlapped ? 'timeOff.removeOverlapped' : 'timeOff.removeMessage',
          {dates},
        ),
      }}
      onRemove={remove}
    />
  );
}
