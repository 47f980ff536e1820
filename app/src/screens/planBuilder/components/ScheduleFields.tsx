import type {PlanInput} from '@physio/contract';
import type {ReactElement} from 'react';
import {useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  FormDateField,
  FormMultiChipGroup,
  Section,
  weekdayOptions,
} from '@/components/kit';
import type {PlanValues} from '../planForm';

interface Props {
  control: Control<PlanValues, unknown, PlanInput>;
  today: string;
}

export function ScheduleFields({control, today}: Props): ReactElement {
  const {t} = useTranslation('plans');
  const startDate = useWatch({control, name: 'startDate'});
  return (
    <Section title={t('builder.schedule')}>
      <FormMultiChipGroup
        control={control}
        name="weekdays"
        label={t('builder.weekdays')}
        compact
        options={weekdayOptions()}
      />
      <View className="flex-row flex-wrap gap-2">
        <FormDateField
          control={control}
          name="startDate"
          label={t('builder.startDate')}
          min={today}
          className="min-w-40 flex-1"
        />
        <FormDateField
          control={control}
          name="endDate"
          label={t('builder.endDate')}
          min={startDate || today}
          className="min-w-40 flex-1"
        />
      </View>
    </Section>
  );
}
