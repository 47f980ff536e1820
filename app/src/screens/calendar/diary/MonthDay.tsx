import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {classes, Text, Touchable} from '@/components/kit';
import {describeLoad} from '@/domain/calendar/describeEntry';
import {fullnessOf, isClosed, type DiaryDay} from '@/domain/calendar/diaryDay';
import {formatDayNumber, formatLongDate, formatNumber} from '@/i18n/format';
import {MOST_TEXT_SCALE} from './entryLook';

interface Props {
  date: string;
  /** Undefined until the month has loaded. */
  day: DiaryDay | undefined;
  today: string;
  selected: boolean;
  onPress: () => void;
}

/** A date with its count of visits and a bar for how full it is. Time off says so, and a closed day is bare. */
export function MonthDay({
  date,
  day,
  today,
  selected,
  onPress,
}: Props): ReactElement {
  const {t} = useTranslation(['calendar', 'common']);
  const isOff = Boolean(day?.timeOff.length);
  const works = day !== undefined && !isClosed(day);
  const fullness = day ? fullnessOf(day, today) : 0;
  const name = [
    formatLongDate(date),
    date === today && t('common:today'),
    day && describeLoad([day]),
    fullness > 0 && t('diary.full', {percent: Math.round(fullness * 100)}),
  ];
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={name.filter(Boolean).join(', ')}
      className="w-full px-0.5"
      onPress={onPress}>
      <View
        className={classes(
          'h-[60px] items-center rounded-xl border-2 px-0.5 pt-0.5',
          isOff ? 'bg-warning-soft' : works ? 'bg-well' : 'bg-transparent',
          date === today ? 'border-accent' : 'border-transparent',
        )}>
        <Text
          color={works ? 'ink' : 'muted'}
          weight={works ? 'medium' : 'regular'}
          maxFontSizeMultiplier={MOST_TEXT_SCALE}>
          {formatDayNumber(date)}
        </Text>
        <Text
          variant="caption"
          color={isOff ? 'warning' : 'accentText'}
          maxFontSizeMultiplier={MOST_TEXT_SCALE}>
          {day?.visitCount
            ? formatNumber(day.visitCount)
            : isOff
              ? t('diary.off')
              : ''}
        </Text>
        {works && !isOff && (
          <View className="absolute inset-x-1 bottom-1.5 h-1.5 overflow-hidden rounded-full bg-line">
            <View
              className="h-full bg-accent"
              style={{width: `${fullness * 100}%`}}
            />
          </View>
        )}
      </View>
    </Touchable>
  );
}
