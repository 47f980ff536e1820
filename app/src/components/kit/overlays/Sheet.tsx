import {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {PINNED_TEXT_SCALE, TextScaleLimit} from '../Text';
import {SheetFrame, SheetHeading, type SheetProps} from './SheetFrame';

interface Props extends SheetProps {
  /** Keeps the full height, for content that grows and shrinks as one types. */
  tall?: boolean;
  /** Stays in view below the content of a tall sheet. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({children, footer, ...sheet}: Props): ReactElement {
  const {bottom} = useSafeAreaInsets();
  const floor = bottom + 16;
  return (
    <SheetFrame {...sheet}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          className="gap-3 px-5"
          style={{paddingBottom: footer ? 12 : floor}}>
          <SheetHeading {...sheet} />
          {children}
        </View>
      </BottomSheetScrollView>
      {footer ? (
        <View
          className="gap-2 border-t border-neutral-soft px-5 pt-3"
          style={{paddingBottom: floor}}>
          <TextScaleLimit value={PINNED_TEXT_SCALE}>{footer}</TextScaleLimit>
        </View>
      ) : null}
    </SheetFrame>
  );
}
