import {Children, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';

/** Thumbnails side by side. It takes no room while there are none. */
export function PhotoRow({
  children,
}: {
  children: ReactNode;
}): ReactElement | null {
  if (Children.count(children) === 0) return null;
  return <View className="flex-row flex-wrap gap-1.5">{children}</View>;
}
