import {createContext, memo, useContext, type ReactElement} from 'react';
import {View} from 'react-native';
import {classes, Text, Touchable} from '@/components/kit';
import {i18n} from '@/i18n';

interface Clocks {
  time: string;
  /** Given when the practice's clock differs from the device's. */
  practiceTime: string | undefined;
}

/** The day's times, by place. A change of day then rewrites only the digits. */
export const DayTimes = createContext<readonly Clocks[]>([]);

function Digits({
  place,
  clock,
}: {
  place: number;
  clock: keyof Clocks;
}): string | undefined {
  return useContext(DayTimes)[place]?.[clock];
}

export function BestMark({onFill = false}: {onFill?: boolean}): ReactElement {
  return (
    <View
      className={classes(
        'h-1.5 w-1.5 rounded-full',
        onFill ? 'bg-on-fill' : 'bg-success',
      )}
    />
  );
}

interface Props {
  /** Its place in the day. */
  place: number;
  twoClocks: boolean;
  wide: boolean;
  selected: boolean;
  /** With a best time: the id of the line that says what the mark means. */
  bestLegendId: string | undefined;
  onPress: (place: number) => void;
}

export const TimeTile = memo(function TimeTile({
  place,
  twoClocks,
  wide,
  selected,
  bestLegendId,
  onPress,
}: Props): ReactElement {
  const isBest = bestLegendId !== undefined;
  return (
    <View className={classes('p-1', wide ? 'min-w-[33.3%]' : 'min-w-[25%]')}>
      <Touchable
        role="radio"
        aria-checked={selected}
        aria-describedby={bestLegendId}
        accessibilityHint={isBest ? i18n.t('search:picker.best') : undefined}
        className={classes(
          'min-h-11 justify-center rounded-[14px] p-1.5',
          selected ? 'bg-primary' : isBest ? 'bg-success-soft' : 'bg-well',
        )}
        onPress={() => onPress(place)}>
        <Text color={selected ? 'onFill' : 'ink'} className="text-center">
          <Digits place={place} clock="time" />
        </Text>
        {twoClocks && (
          <>
            <Text
              variant="caption"
              color={selected ? 'onFill' : 'muted'}
              className="text-center">
              <Digits place={place} clock="practiceTime" />
            </Text>
            {/* Only a screen reader meets these words, which no change of day redraws. */}
            <Text className="absolute h-px w-px overflow-hidden opacity-0">
              {i18n.t('search:clock.spokenPractice')}
            </Text>
          </>
        )}
        {isBest && (
          <View className="absolute right-2 top-2">
            <BestMark onFill={selected} />
          </View>
        )}
      </Touchable>
    </View>
  );
});
