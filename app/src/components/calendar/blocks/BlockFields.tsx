import {zodResolver} from '@hookform/resolvers/zod';
import type {Block, Stretch} from '@physio/contract';
import type {ReactElement} from 'react';
import {useForm, useWatch, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {
  addDays,
  ChipGroup,
  FormDateField,
  FormSelectField,
  FormTextField,
  SwitchRow,
} from '@/components/kit';
import {
  blockForm,
  blockValues,
  type BlockValues,
} from '@/domain/calendar/blockForm';
import {describeRepeat} from '@/domain/calendar/describeEntry';
import {addMinutes} from '@/domain/calendar/wallClock';
import {formatDuration} from '@/i18n/format';
import {ClockNote} from '../ClockNote';
import {WindowFields} from '../WindowFields';

const LENGTHS_MIN = [30, 45, 60, 90];
const EVERY_WEEKS = [0, 1, 2, 3, 4];

export type BlockForm = UseFormReturn<
  z.input<typeof blockForm>,
  unknown,
  BlockValues
>;

export function useBlockForm(block: Stretch & Partial<Block>): BlockForm {
  return useForm({
    resolver: zodResolver(blockForm),
    defaultValues: blockValues(block),
  });
}

/** Maps the server's field paths to the form's. */
export function blockFieldOf(path: string): string {
  return path.replace(/^(start|end)$/, '$1Time').replace('repeat.', '');
}

export function BlockFields({form}: {form: BlockForm}): ReactElement {
  const {t} = useTranslation('calendar');
  const {control, setValue} = form;
  const [date, startTime, endTime, everyWeeks, until, scope] = useWatch({
    control,
    name: ['date', 'startTime', 'endTime', 'everyWeeks', 'until', 'scope'],
  });
  const typed = {shouldDirty: true, shouldValidate: true};

  return (
    <>
      <ClockNote clock="device" />
      <FormTextField
        control={control}
        name="label"
        label={t('block.label')}
        placeholder={t('block.labelExample')}
      />
      <FormDateField control={control} name="date" label={t('form.date')} />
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
            setValue('endTime', addMinutes(startTime, minutes), typed)
          }
        />
      )}
      {scope !== 'one' && (
        <FormSelectField
          control={control}
          name="everyWeeks"
          label={t('block.repeat')}
          options={EVERY_WEEKS.map(value => ({
            value,
            label:
              value === 0
                ? t('block.once')
                : describeRepeat({everyWeeks: value}),
          }))}
        />
      )}
      {scope !== 'one' && everyWeeks > 0 && (
        <>
          <SwitchRow
            label={t('block.ends')}
            value={until !== null}
            onChange={ends =>
              setValue(
                'until',
                ends ? addDays(date, 4 * 7 * everyWeeks) : null,
                typed,
              )
            }
          />
          {until !== null && (
            <FormDateField
              control={control}
              name="until"
              label={t('block.until')}
              min={date}
            />
          )}
        </>
      )}
    </>
  );
}
