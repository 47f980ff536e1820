import {zodResolver} from '@hookform/resolvers/zod';
import {timeOffInput} from '@physio/contract';
import {useEffect, useRef, type ReactElement} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ClockNote} from '@/components/calendar/ClockNote';
import {EditSheet} from '@/components/calendar/EditSheet';
import {FormDateField} from '@/components/kit';
import type {SheetProps} from '@/hooks/calendar/useSheetFor';
import {useAddTimeOff} from './useAddTimeOff';

export function TimeOffSheet({
  subject: today,
  ...sheet
}: SheetProps<string>): ReactElement {
  const {t} = useTranslation('calendar');
  const addTimeOff = useAddTimeOff();
  const form = useForm({
    resolver: zodResolver(timeOffInput),
    defaultValues: {startDate: today, endDate: today},
  });
  const {control, getValues, setValue} = form;
  const startDate = useWatch({control, name: 'startDate'});

  // The last day follows the first, both ways, until it has been chosen itself.
  const followed = useRef(today);
  useEffect(() => {
    const endDate = getValues('endDate');
    if (endDate !== followed.current && endDate >= startDate) return;
    followed.current = startDate;
    setValue('endDate', startDate);
  }, [startDate, getValues, setValue]);

  return (
    <EditSheet
      {...sheet}
      form={form}
      title={t('timeOff.add')}
      message={t('timeOff.note')}
      submitLabel={t('timeOff.submit')}
      done={t('timeOff.done')}
      send={addTimeOff}>
      <ClockNote clock="practice" />
      <FormDateField
        control={control}
        name="startDate"
        label={t('timeOff.first')}
        min={today}
      />
      <FormDateField
        control={control}
        name="endDate"
        label={t('timeOff.last')}
        min={startDate || today}
      />
    </EditSheet>
  );
}
