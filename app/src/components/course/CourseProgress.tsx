import type {ReactElement} from 'react';
import {View} from 'react-native';
import {classes} from '@/components/kit';

/** One dash for each visit: those before this one full, and this one half. The words beside it say the same. */
export function CourseProgress({
  number,
  size,
}: {
  number: number;
  size: number;
}): ReactElement {
  return (
    <View aria-hidden className="flex-row gap-[3px]">
      {Array.from({length: size}, (_, index) => (
        <View
          key={index}
          className={classes(
            'h-1.5 flex-1 rounded-full',
            index < number ? 'bg-accent' : 'bg-well',
            index === number - 1 && 'opacity-40',
          )}
        />
      ))}
    </View>
  );
}
