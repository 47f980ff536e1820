import {zodResolver} from '@hookform/resolvers/zod';
import type {Stretch} from '@physio/contract';
import type {ReactElement} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ChipGroup, FormTextField} from '@/components/kit';
import {useWrite} from '@/hooks';
import {
  formatDateTimeRange,
  formatDuration,
  formatLongDate,
} from '@/i18n/format';
import {ClockNote} from '../components/ClockNote';
import {EditSheet} from '../components/EditSheet';
import {WindowFields} from '../components/WindowFields';
import type {SheetProps} from '@/hooks/calendar/useSheetFor';
import {addMinutes, timeOn} from '@/domain/calendar/wallClock';
import {blockForm, stretchOf} from './blockForm';

const LENGTHS_MIN = [30, 45, 60, 90];
const LUNCH = {startTime: '12:00', endTime: '13:00'};

export interface BlockDraft {
  day: string;
  /** The free time that was tapped. */
  stretch?: Stretch;
}

export function BlockSheet({
  subject: {day, stretch},
  ...sheet
}: SheetProps<BlockDraft>): ReactElement {
  const {t} = useTranslation('calendar');
  const write = useWrite();
  const times = stretch
    ? {startTime: timeOn(day, stretch.start), endTime: timeOn(day, stretch.end)}
    : LUNCH;
  const form = useForm({
    resolver: zodResolver(blockForm),
    defaultValues: {date: day, label: '', ...times},
  });
  const {control} = form;
  const [startTime, endTime] = useWatch({
    control,
    name: ['startTime', 'endTime'],
  });

  return (
    <EditSheet
      {...sheet}
      form={form}
      title={t('block.add')}
      message={t('block.message', {date: formatLongDate(day)})}
      submitLabel={t('block.submit')}
      done={t('block.done')}
      rename={path => path.replace(/^(start|end)$/, '$1Time')}
      send={(values, edit) => {
        const {start, end} = stretchOf(values, stretch);
        const summary = t('block.summary', {
          when: formatDateTimeRange(start, end),
        });
        return write(
          'addBlock',
          {body: {start, end, label: values.label, ...edit}},
          {summary},
        );
      }}>
      <ClockNote clock="device" />
      <WindowFields control={control} startName="startTime" endName="endTime" />
      {startTime !== '' && (
        <ChipGroup
          hideLabel
          label={t('block.length')}
          options={LENGTHS_MIN.map(value => ({
            value,
            label: formatDuration(value),
          }))}
          value={LENGTHS_MIN.find(
            minutes => addMinutes(startTime, minutes) === endTime,
          )}
          onChange={minutes =>
            form.setValue('endTime', addMinutes(startTime, minutes), {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      )}
      <FormTextField
        control={control}
        name="label"
        label={t('block.label')}
        hint={t('block.labelHint')}
        placeholder={t('block.labelExample')}
      />
    </EditSheet>
  );
}
