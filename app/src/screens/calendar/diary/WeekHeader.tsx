import type {ReactElement} from 'react';
import {View} from 'react-native';
import {classes, Text, Touchable} from '@/components/kit';
import {describeLoad} from '@/domain/calendar/describeEntry';
import type {DiaryDay} from '@/domain/calendar/diaryDay';
import {i18n} from '@/i18n';
import {formatDayNumber, formatWeekday, joinParts} from '@/i18n/format';
import {MOST_TEXT_SCALE} from './entryLook';
import {GUTTER} from './Timeline';

interface Props {
  days: readonly DiaryDay[];
  today: string;
  onPress: (day: string) => void;
}

/** The days above their columns. Each opens its day. */
export function WeekHeader({days, today, onPress}: Props): ReactElement {
  return (
    <View className="flex-row bg-card px-2 pt-1">
      <View style={{width: GUTTER}} />
      {days.map((each, index) => {
        const {day} = each;
        const isToday = day === today;
        const weekday = formatWeekday(new Date(day).getUTCDay(), 'short');
        const off =
          each.timeOff.length > 0 && ` ${i18n.t('calendar:diary.off')}`;
        return (
          <Touchable
            key={index}
            aria-label={joinParts(
              `${weekday} ${formatDayNumber(day)}${off || ''}`,
              describeLoad([each]),
            )}
            aria-current={isToday ? 'date' : undefined}
            className={classes(
              'min-h-11 flex-1 items-center justify-center rounded-xl',
              isToday && 'bg-tint',
            )}
            onPress={() => onPress(day)}>
            <Text
              aria-hidden
              variant="caption"
              color={isToday ? 'accentText' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={MOST_TEXT_SCALE}>
              {weekday}
            </Text>
            <Text
              aria-hidden
              numberOfLines={1}
              variant="strong"
              color={isToday ? 'accentText' : 'ink'}
              maxFontSizeMultiplier={MOST_TEXT_SCALE}>
              {formatDayNumber(day)}
              {off && (
                <Text
                  variant="tiny"
                  color="warning"
                  maxFontSizeMultiplier={MOST_TEXT_SCALE}>
                  {off}
                </Text>
              )}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
