import {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SheetFrame, SheetHeading, type SheetProps} from './SheetFrame';

interface Props extends SheetProps {
  /** Keeps the full height, for content that grows and shrinks as one types. */
  tall?: boolean;
  children: ReactNode;
}

export function Sheet({children, ...sheet}: Props): ReactElement {
  const {bottom} = useSafeAreaInsets();
  return (
    <SheetFrame {...sheet}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View className="gap-3 px-5" style={{paddingBottom: bottom + 16}}>
          <SheetHeading {...sheet} />
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}
