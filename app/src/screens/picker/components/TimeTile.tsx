import {createContext, memo, useContext, type ReactElement} from 'react';
import {View} from 'react-native';
import {ChoiceTile, classes} from '@/components';
import {i18n} from '@/i18n';

/** The day's times, by place. A change of day then rewrites only the digits. */
export const DayTimes = createContext<readonly string[]>([]);

function TimeAt({place}: {place: number}): string | undefined {
  return useContext(DayTimes)[place];
}

interface Props {
  /** Its place in the day. */
  place: number;
  /** Given when the practice's clock differs from the device's. */
  clocks: {time: string; practiceTime: string} | undefined;
  wide: boolean;
  selected: boolean;
  onPress: (place: number) => void;
}

export const TimeTile = memo(function TimeTile({
  place,
  clocks,
  wide,
  selected,
  onPress,
}: Props): ReactElement {
  return (
    <View className={classes('p-1', wide ? 'min-w-[33.3%]' : 'min-w-[25%]')}>
      <ChoiceTile
        label={<TimeAt place={place} />}
        detail={clocks?.practiceTime}
        aria-label={clocks && i18n.t('search:clock.both', clocks)}
        selected={selected}
        onPress={() => onPress(place)}
      />
    </View>
  );
});
