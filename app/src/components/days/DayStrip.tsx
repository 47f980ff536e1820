import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatLongDate} from '@/i18n/format';
import {DayButton, type DayChoice} from './DayButton';
import {addDays, clampDay, weekOf, weekStart} from './days';
import {Pager} from './Pager';

interface Props extends DayChoice {
  value: string;
  /** Hears the arrows instead of `onChange`, to land on another day of that week. */
  onWeekChange?: (day: string) => void;
}

/** The chosen day's week. The arrows choose the same weekday a week away. */
export function DayStrip({onWeekChange, ...choice}: Props): ReactElement {
  const {t} = useTranslation();
  const {value, min, max} = choice;
  const turnTo = onWeekChange ?? choice.onChange;
  const before = clampDay(addDays(value, -7), min, max);
  const after = clampDay(addDays(value, 7), min, max);
  return (
    <View className="gap-2">
      <Pager
        title={formatLongDate(value)}
        previous={{
          label: t('days.previousWeek'),
          disabled: weekStart(before) >= weekStart(value),
          onPress: () => turnTo(before),
        }}
        next={{
          label: t('days.nextWeek'),
          disabled: weekStart(after) <= weekStart(value),
          onPress: () => turnTo(after),
        }}
      />
      <View
        role="radiogroup"
        aria-label={t('days.group')}
        className="-mx-2 flex-row">
        {weekOf(value).map(day => (
          <View key={day} className="flex-1">
            <DayButton showWeekday day={day} {...choice} />
          </View>
        ))}
      </View>
    </View>
  );
}
