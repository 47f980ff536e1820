import {zodResolver} from '@hookform/resolvers/zod';
import {
  DAY_PARTS,
  DAY_PART_HOURS,
  suitableTimes,
  type DayPart,
  type SuitableTimes,
} from '@physio/contract';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  FormMultiChipGroup,
  weekdayOptions,
} from '@/components/kit';
import {useRefusal, useWrite} from '@/hooks';
import {formatClock} from '@/i18n/format';
import {
  ANY_TIME,
  describeTimes,
  isAnyTime,
  tidyTimes,
} from '@/domain/picker/suitableTimes';
import {useSuitableTimes} from '@/hooks/picker/useSuitableTimes';

interface Props {
  onSaved: () => void;
}

const startOf = (part: DayPart): string =>
  formatClock(`${DAY_PART_HOURS[part].from}:00`.padStart(5, '0'));

export function SuitableTimesForm({onSaved}: Props): ReactElement {
  const {t} = useTranslation(['search', 'common']);
  const saved = useSuitableTimes();
  const write = useWrite();
  const form = useForm({
    resolver: zodResolver(suitableTimes),
    defaultValues: saved,
  });
  const refusal = useRefusal(form);
  const {isSubmitting} = form.formState;

  async function save(times: SuitableTimes): Promise<void> {
    const outcome = await write(
      'updateMe',
      {body: {suitableTimes: tidyTimes(times)}},
      {summary: t('suitable.summary', {times: describeTimes(times)})},
    );
    if (outcome.status === 'refused') refusal.show(outcome.error);
    else onSaved();
  }
  const submit = (): void => void form.handleSubmit(save)();

  return (
    <>
      <FormMultiChipGroup
        control={form.control}
        name="weekdays"
        label={t('suitable.weekdays')}
        compact
        options={weekdayOptions()}
      />
      <FormMultiChipGroup
        control={form.control}
        name="dayParts"
        label={t('suitable.dayParts')}
        hint={t('suitable.hours', {
          afternoon: startOf('afternoon'),
          evening: startOf('evening'),
        })}
        options={DAY_PARTS.map(value => ({
          value,
          label: t(`dayPart.${value}`),
        }))}
      />
      {refusal.message !== undefined && (
        <Banner tone="danger" message={refusal.message} />
      )}
      <Button label={t('common:save')} busy={isSubmitting} onPress={submit} />
      {!isAnyTime(saved) && (
        <Button
          variant="ghost"
          label={t('suitable.clear')}
          disabled={isSubmitting}
          onPress={() => {
            form.reset(ANY_TIME);
            submit();
          }}
        />
      )}
    </>
  );
}
