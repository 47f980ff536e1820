import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';

/** Gestures in a browser need no root of the library's, which can then load with the sheets. */
export function GestureRoot({children}: PropsWithChildren): ReactElement {
  return <View className="flex-1">{children}</View>;
}
