import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {formatDate, formatLongDate} from '@/i18n/format';
import {DayButton, type DayChoice} from './DayButton';
import {addDays, clampDay, weekOf, weekStart} from './days';
import {Pager} from './Pager';

/** Any narrower, and a long date would wrap on some days and shift what is below. */
const LONG_DATE_WIDTH = 375;

interface Props extends DayChoice {
  value: string;
  /** A line under the date. */
  detail?: string;
  /** Hears the arrows instead of `onChange`, to land on another day of that week. */
  onWeekChange?: (day: string) => void;
}

/** The chosen day's week. The arrows choose the same weekday a week away. */
export function DayStrip({
  onWeekChange,
  detail,
  ...choice
}: Props): ReactElement {
  const {t} = useTranslation();
  const {width, fontScale} = useWindowDimensions();
  const formatTitle =
    width / fontScale < LONG_DATE_WIDTH ? formatDate : formatLongDate;
  const {value, min, max} = choice;
  const turnTo = onWeekChange ?? choice.onChange;
  const before = clampDay(addDays(value, -7), min, max);
  const after = clampDay(addDays(value, 7), min, max);
  return (
    <View className="gap-2">
      <Pager
        title={formatTitle(value)}
        detail={detail}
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
