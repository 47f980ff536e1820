import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Icon, Text} from '@/components/kit';

interface Props {
  title: string;
  message: string;
  /** The buttons that take the step. */
  children: ReactNode;
}

/** One thing that is still needed before patients can book. */
export function Step({title, message, children}: Props): ReactElement {
  return (
    <View className="flex-row gap-2.5 border-t border-neutral-soft pt-3">
      <Icon icon={CircleDashed} color="warning" />
      <View className="flex-1">
        <Text>{title}</Text>
        <Text variant="detail">{message}</Text>
        <View className="mt-2 flex-row flex-wrap gap-2">{children}</View>
      </View>
    </View>
  );
}
