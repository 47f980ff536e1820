import {zodResolver} from '@hookform/resolvers/zod';
import {extraHoursInput} from '@physio/contract';
import type {ReactElement} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useListTimeOffQuery} from '@/api';
import {ClockNote} from '@/components/calendar/ClockNote';
import {EditSheet} from '@/components/calendar/EditSheet';
import {WindowFields} from '@/components/calendar/WindowFields';
import {Banner, FormDateField} from '@/components/kit';
import {formatDatedWindow} from '@/domain/calendar/wallClock';
import {useWrite} from '@/hooks';
import type {SheetProps} from '@/hooks/calendar/useSheetFor';
import {timeOffOn} from '../day/ofDay';
import {ModeField} from './ModeField';

const EVENING = {startTime: '17:00', endTime: '19:00'};

interface Props extends SheetProps<string> {
  today: string;
}

export function ExtraHoursSheet({
  subject: day,
  today,
  ...sheet
}: Props): ReactElement {
  const {t} = useTranslation('calendar');
  const write = useWrite();
  const timeOff = useListTimeOffQuery().currentData ?? [];
  const form = useForm({
    resolver: zodResolver(extraHoursInput),
    defaultValues: {date: day, ...EVENING},
  });
  const {control} = form;
  const date = useWatch({control, name: 'date'});

  return (
    <EditSheet
      {...sheet}
      form={form}
      title={t('extra.title')}
      message={t('extra.note')}
      submitLabel={t('extra.submit')}
      done={t('extra.done')}
      send={body =>
        write(
          'addExtraHours',
          {body},
          {summary: t('extra.summary', {when: formatDatedWindow(body)})},
        )
      }>
      <ClockNote clock="practice" />
      <FormDateField
        control={control}
        name="date"
        label={t('form.date')}
        min={today}
      />
      <WindowFields control={control} startName="startTime" endName="endTime" />
      <ModeField control={control} name="mode" />
      {timeOffOn(date, timeOff).length > 0 && (
        <Banner tone="warning" message={t('extra.duringTimeOff')} />
      )}
    </EditSheet>
  );
}
