import dayjs from 'dayjs';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatDayNumber, formatLongDate, formatWeekday} from '@/i18n/format';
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

interface FaceProps {
  day: string;
  name: string;
  showWeekday: boolean;
  selected: boolean;
  disabled: boolean;
  dimmed: boolean;
  isToday: boolean;
  marked: boolean;
  alsoMarked: boolean;
  onChange: (day: string) => void;
}

/** Takes plain values, so that choosing a day redraws only two of them. */
const DayFace = memo(function DayFace({
  day,
  name,
  showWeekday,
  selected,
  disabled,
  dimmed,
  isToday,
  marked,
  alsoMarked,
  onChange,
}: FaceProps): ReactElement {
  const color = dimmed ? 'muted' : 'ink';
  const surface = dimmed ? 'bg-transparent' : 'bg-well';
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={name}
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
          isToday && !selected ? 'border-accent' : 'border-transparent',
        )}>
        <Text
          color={selected ? 'onFill' : color}
          weight={dimmed ? 'regular' : 'medium'}
          maxFontSizeMultiplier={1.4}>
          {formatDayNumber(day)}
        </Text>
      </View>
      <View className="h-1.5 flex-row gap-[3px]">
        {marked && <View className="w-1.5 rounded-full bg-accent" />}
        {alsoMarked && (
          <View className="w-1.5 rounded-full border border-success" />
        )}
      </View>
    </Touchable>
  );
});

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
  const disabled = clampDay(day, min, max) !== day;
  const name = [
    formatLongDate(day),
    day === today && t('today'),
    describe?.(day),
  ];
  return (
    <DayFace
      day={day}
      name={name.filter(Boolean).join(', ')}
      showWeekday={showWeekday}
      selected={day === value}
      disabled={disabled}
      dimmed={disabled || isDimmed?.(day) === true}
      isToday={day === today}
      marked={isMarked?.(day) === true}
      alsoMarked={isAlsoMarked?.(day) === true}
      onChange={onChange}
    />
  );
}
