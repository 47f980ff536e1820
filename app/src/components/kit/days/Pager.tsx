import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {IconButton} from '../IconButton';
import {Text} from '../Text';

interface Arrow {
  label: string;
  disabled: boolean;
  onPress: () => void;
}

interface Props {
  title: string;
  /** A second, smaller line. */
  detail?: string;
  previous: Arrow;
  next: Arrow;
}

/** The title changes with every day chosen, and the arrows seldom. */
const ArrowButton = memo(IconButton);

export function Pager({title, detail, previous, next}: Props): ReactElement {
  const back = useLatestCallback(previous.onPress);
  const forward = useLatestCallback(next.onPress);
  return (
    <View className="flex-row items-center gap-1">
      <ArrowButton
        repeatable
        variant="well"
        icon={ChevronLeft}
        {...previous}
        onPress={back}
      />
      <View aria-live="polite" className="flex-1">
        <Text variant="strong" className="text-center">
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="label" className="text-center">
            {detail}
          </Text>
        )}
      </View>
      <ArrowButton
        repeatable
        variant="well"
        icon={ChevronRight}
        {...next}
        onPress={forward}
      />
    </View>
  );
}
