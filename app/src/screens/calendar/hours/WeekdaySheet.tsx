import {zodResolver} from '@hookform/resolvers/zod';
import {
  availabilityInput,
  weekday as weekdayNumber,
  type AvailabilityRule,
  type DiaryEdit,
} from '@physio/contract';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useFieldArray, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {z} from 'zod';
import type {Outcome} from '@/api';
import {ClockNote} from '@/components/calendar/ClockNote';
import {EditSheet} from '@/components/calendar/EditSheet';
import {WindowFields} from '@/components/calendar/WindowFields';
import {
  Banner,
  Button,
  FormMultiChipGroup,
  IconButton,
  weekdayOptions,
} from '@/components/kit';
import type {SheetProps} from '@/hooks/calendar/useSheetFor';
import {formatWeekday} from '@/i18n/format';
import {ModeField} from './ModeField';
import {nextWindow, windowsOn, withWindows} from './weeklyHours';

const weekdayForm = z.object({
  windows: availabilityInput.shape.rules,
  copyTo: z.array(weekdayNumber),
});

interface Props extends SheetProps<number> {
  /** The whole week's. */
  rules: AvailabilityRule[];
  send: (
    rules: AvailabilityRule[],
    edit: DiaryEdit,
  ) => Promise<Outcome<unknown>>;
}

export function WeekdaySheet({
  subject: weekday,
  rules,
  send,
  ...sheet
}: Props): ReactElement {
  const {t} = useTranslation(['calendar', 'common']);
  const current = windowsOn(rules, weekday);
  // A closed day is tapped to open it, so it starts with hours to adjust.
  const first = current.length > 0 ? current : [nextWindow([])];
  const form = useForm({
    resolver: zodResolver(weekdayForm),
    defaultValues: {
      windows: first.map(times => ({weekday, ...times})),
      copyTo: [],
    },
  });
  const {control} = form;
  const {fields, append, remove} = useFieldArray({control, name: 'windows'});
  const otherDays = weekdayOptions().filter(({value}) => value !== weekday);

  return (
    <EditSheet
      {...sheet}
      form={form}
      title={t('hours.day', {weekday: formatWeekday(weekday)})}
      submitLabel={t('hours.submit')}
      done={t('hours.done')}
      send={({windows, copyTo}, edit) =>
        send(withWindows(rules, [weekday, ...copyTo], windows), edit)
      }>
      <ClockNote clock="practice" />
      {fields.map(({id}, index) => {
        const name = t('hours.window', {number: index + 1});
        return (
          <View key={id} role="group" aria-label={name} className="gap-2">
            <View className="-mr-2.5 flex-row">
              <View className="flex-1">
                <WindowFields
                  control={control}
                  startName={`windows.${index}.startTime`}
                  endName={`windows.${index}.endTime`}
                />
              </View>
              <View className="pt-[26px]">
                <IconButton
                  variant="plain"
                  color="muted"
                  icon={Trash}
                  label={t('about', {
                    action: t('common:remove'),
                    subject: name,
                  })}
                  onPress={() => remove(index)}
                />
              </View>
            </View>
            <ModeField control={control} name={`windows.${index}.mode`} />
          </View>
        );
      })}
      {fields.length === 0 && (
        <Banner tone="neutral" message={t('hours.closedNote')} />
      )}
      <Button
        variant="tinted"
        icon={Plus}
        className="self-start"
        label={t('hours.addWindow')}
        onPress={() =>
          append(
            {weekday, ...nextWindow(form.getValues('windows'))},
            {shouldFocus: false},
          )
        }
      />
      <FormMultiChipGroup
        control={control}
        name="copyTo"
        label={t('hours.copy')}
        hint={t('hours.copyHint')}
        options={otherDays}
      />
    </EditSheet>
  );
}
