import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {IconButton} from '../IconButton';
import {Text} from '../Text';

interface Arrow {
  label: string;
  disabled: boolean;
  onPress: () => void;
}

interface Props {
  title: string;
  previous: Arrow;
  next: Arrow;
}

export function Pager({title, previous, next}: Props): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      <IconButton variant="well" icon={ChevronLeft} {...previous} />
      <Text aria-live="polite" variant="strong" className="flex-1 text-center">
        {title}
      </Text>
      <IconButton variant="well" icon={ChevronRight} {...next} />
    </View>
  );
}
