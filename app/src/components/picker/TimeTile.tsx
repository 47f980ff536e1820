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

function Time({place}: Pick<Props, 'place'>): string | undefined {
  return useContext(DayTimes)[place]?.time;
}

function PracticeTime({
  place,
  selected,
}: Pick<Props, 'place' | 'selected'>): ReactElement {
  const time = useContext(DayTimes)[place]?.practiceTime;
  return (
    <Text
      variant="caption"
      color={selected ? 'onFill' : 'muted'}
      aria-label={i18n.t('search:clock.atPractice', {time})}
      className="text-center">
      {time}
    </Text>
  );
}

interface Props {
  /** Its place in the day. */
  place: number;
  twoClocks: boolean;
  wide: boolean;
  selected: boolean;
  onPress: (place: number) => void;
}

export const TimeTile = memo(function TimeTile({
  place,
  twoClocks,
  wide,
  selected,
  onPress,
}: Props): ReactElement {
  return (
    <View className={classes('p-1', wide ? 'min-w-[33.3%]' : 'min-w-[25%]')}>
      <Touchable
        role="radio"
        aria-checked={selected}
        className={classes(
          'min-h-11 justify-center rounded-[14px] p-1.5',
          selected ? 'bg-primary' : 'bg-well',
        )}
        onPress={() => onPress(place)}>
        <Text color={selected ? 'onFill' : 'ink'} className="text-center">
          <Time place={place} />
        </Text>
        {twoClocks && <PracticeTime place={place} selected={selected} />}
      </Touchable>
    </View>
  );
});
