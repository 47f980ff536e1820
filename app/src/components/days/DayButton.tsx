import dayjs from 'dayjs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatLongDate, formatWeekday} from '@/i18n/format';
import {classes} from '../classes';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {clampDay, dayOf} from './days';

/** What DayStrip and MonthCalendar both take. Every day is 'YYYY-MM-DD'. */
export interface DayChoice {
  value: string | null;
  onChange: (day: string) => void;
  min?: string;
  max?: string;
  today?: string;
  /** Puts a dot under the day. */
  isMarked?: (day: string) => boolean;
  /** Puts a hollow dot there, for a second kind of entry. */
  isAlsoMarked?: (day: string) => boolean;
  /** Greys a day that can still be chosen. */
  isDimmed?: (day: string) => boolean;
  /** Words for the dot or the grey, read after the date: "3 free times". */
  describe?: (day: string) => string | undefined;
}

interface Props extends DayChoice {
  day: string;
  showWeekday?: boolean;
}

export function DayButton({
  day,
  showWeekday = false,
  value,
  onChange,
  min,
  max,
  today = dayOf(),
  isMarked,
  isAlsoMarked,
  isDimmed,
  describe,
}: Props): ReactElement {
  const {t} = useTranslation();
  const selected = day === value;
  const disabled = clampDay(day, min, max) !== day;
  const dimmed = disabled || isDimmed?.(day) === true;
  const color = dimmed ? 'muted' : 'ink';
  const surface = dimmed ? 'bg-transparent' : 'bg-well';
  const name = [
    formatLongDate(day),
    day === today && t('today'),
    describe?.(day),
  ];

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={name.filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={() => onChange(day)}
      className="w-full items-center gap-[3px] rounded-2xl">
      {showWeekday && (
        <Text
          variant="caption"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}>
          {formatWeekday(dayjs(day).day(), 'short')}
        </Text>
      )}
      <View
        className={classes(
          'h-[38px] w-[38px] items-center justify-center rounded-full border-2',
          selected ? 'bg-primary' : surface,
          day === today && !selected ? 'border-accent' : 'border-transparent',
        )}>
        <Text
          color={selected ? 'onFill' : color}
          weight={dimmed ? 'regular' : 'medium'}
          maxFontSizeMultiplier={1.4}>
          {dayjs(day).date()}
        </Text>
      </View>
      <View className="h-1.5 flex-row gap-[3px]">
        {isMarked?.(day) && <View className="w-1.5 rounded-full bg-accent" />}
        {isAlsoMarked?.(day) && (
          <View className="w-1.5 rounded-full border border-success" />
        )}
      </View>
    </Touchable>
  );
}
