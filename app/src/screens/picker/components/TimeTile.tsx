import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {ChoiceTile, classes} from '@/components';
import {i18n} from '@/i18n';

interface Props {
  /** Its place in the day. Days that share a time then share its props too. */
  place: number;
  time: string;
  practiceTime: string | undefined;
  wide: boolean;
  selected: boolean;
  onPress: (place: number) => void;
}

export const TimeTile = memo(function TimeTile({
  place,
  time,
  practiceTime,
  wide,
  selected,
  onPress,
}: Props): ReactElement {
  return (
    <View className={classes('p-1', wide ? 'min-w-[33.3%]' : 'min-w-[25%]')}>
      <ChoiceTile
        label={time}
        detail={practiceTime}
        aria-label={
          practiceTime && i18n.t('search:clock.both', {time, practiceTime})
        }
        selected={selected}
        onPress={() => onPress(place)}
      />
    </View>
  );
});
