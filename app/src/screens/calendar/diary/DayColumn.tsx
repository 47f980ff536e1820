import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '@/components/kit';
import type {DiaryDay} from '@/domain/calendar/diaryDay';
import {placeEntries, type Minutes} from '@/domain/calendar/timeline';
import {i18n} from '@/i18n';
import {formatLongDate} from '@/i18n/format';
import {EntryBox, type OnEntryPress} from './EntryBox';
import {MOST_TEXT_SCALE} from './entryLook';

interface Props {
  day: DiaryDay;
  drawn: Minutes;
  pointsPerMin: number;
  width: number;
  isWide: boolean;
  onPress: OnEntryPress;
}

/** One day's entries. They stand in time order, which is how a browser's screen reader lists them. */
export const DayColumn = memo(function DayColumn({
  day,
  drawn,
  pointsPerMin,
  width,
  isWide,
  onPress,
}: Props): ReactElement {
  return (
    <View
      role="region"
      aria-label={i18n.t('calendar:day.agenda', {
        date: formatLongDate(day.day),
      })}
      style={{width}}>
      {day.timeOff.length > 0 && (
        <View className="absolute inset-y-0 left-0 right-0.5 rounded-md bg-well p-1">
          <Text
            variant="tiny"
            color="ink"
            weight="medium"
            maxFontSizeMultiplier={MOST_TEXT_SCALE}>
            {i18n.t('calendar:diary.off')}
          </Text>
        </View>
      )}
      {placeEntries(day.entries, drawn).map((placed, index) => (
        // By position, so that another week redraws these boxes instead of making new ones.
        <EntryBox
          key={index}
          placed={placed}
          top={drawn.from}
          pointsPerMin={pointsPerMin}
          columnWidth={width}
          isWide={isWide}
          onPress={onPress}
        />
      ))}
    </View>
  );
});
