import {useContext, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {useIsNarrow} from './useIsNarrow';
import {TextScaleLimit} from './Text';

const NARROW_SCALE = 1.5;

/** The words beside a row's picture. On a narrow phone they stop growing before they would break apart. */
export function RowText({children}: {children: ReactNode}): ReactElement {
  const outer = useContext(TextScaleLimit);
  const limit = useIsNarrow() ? NARROW_SCALE : undefined;
  return (
    <View className="flex-1">
      <TextScaleLimit value={outer ?? limit}>{children}</TextScaleLimit>
    </View>
  );
}
