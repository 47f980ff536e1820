import type {SurveyInput} from '@physio/contract';
import dayjs from 'dayjs';
import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ChipGroup, DateField, dayOf} from '@/components/kit';

const QUICK_CHOICES = [
  ['today', 0, 'day'],
  ['yesterday', 1, 'day'],
  ['week', 1, 'week'],
  ['month', 1, 'month'],
  ['year', 1, 'year'],
] as const;

interface Props {
  control: Control<SurveyInput>;
  today: string;
}

/** Few people know the date, so rough answers come first. */
export function OnsetField({control, today}: Props): ReactElement {
  const {t} = useTranslation('booking');
  const {field, fieldState} = useController({control, name: 'onsetDate'});
  return (
    <>
      <ChipGroup
        label={t('survey.onset')}
        options={QUICK_CHOICES.map(([name, amount, unit]) => ({
          label: t(`survey.since.${name}`),
          value: dayOf(dayjs(today).subtract(amount, unit).toDate()),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
      <DateField
        label={t('survey.onsetDate')}
        max={today}
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
    </>
  );
}
