import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '@/components/kit';
import type {Minutes} from '@/domain/calendar/timeline';
import {formatHour} from '@/i18n/format';

interface Props extends Minutes {
  pointsPerMin: number;
  /** The room for the times, left of the lines. */
  gutter: number;
}

export const HourLines = memo(function HourLines({
  from,
  to,
  pointsPerMin,
  gutter,
}: Props): ReactElement {
  const hours = Array.from(
    {length: (to - from) / 60 + 1},
    (_, index) => from + index * 60,
  );
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      {hours.map(minute => (
        <View
          key={minute}
          className="absolute inset-x-0 h-4 flex-row items-center"
          style={{top: (minute - from) * pointsPerMin - 8}}>
          <Text
            variant="tiny"
            numberOfLines={1}
            allowFontScaling={false}
            style={{width: gutter}}>
            {formatHour((minute / 60) % 24)}
          </Text>
          <View className="h-px flex-1 bg-neutral-soft" />
        </View>
      ))}
    </View>
  );
});
