import {BottomSheetFlatList} from '@gorhom/bottom-sheet';
import type {ReactElement} from 'react';
import {View, type FlatListProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CARD_GAP} from '../page/insets';
import {SheetFrame, SheetHeading, type SheetProps} from './SheetFrame';
import {Toaster} from './toast';

/** The rows at hand, and how a list that pages gets more. */
export interface Rows<Item> extends Pick<
  FlatListProps<Item>,
  'onEndReached' | 'ListFooterComponent'
> {
  data: readonly Item[];
}

interface Props<Item> extends SheetProps {
  rows: Rows<Item>;
  renderRow: (item: Item, index: number) => ReactElement;
  /** Scrolls above the rows. */
  children?: ReactElement;
}

/** A tall sheet with a virtualised list. It covers the page's toasts, so it has its own. */
export function ListSheet<Item>({
  rows,
  renderRow,
  children,
  ...sheet
}: Props<Item>): ReactElement {
  const {bottom} = useSafeAreaInsets();
  return (
    <SheetFrame tall overlay={<Toaster />} {...sheet}>
      <View className="px-5 pb-3">
        <SheetHeading {...sheet} />
      </View>
      <BottomSheetFlatList<Item>
        {...rows}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          gap: CARD_GAP,
          paddingHorizontal: 20,
          paddingBottom: bottom + 16,
        }}
        ListHeaderComponent={children}
        renderItem={({item, index}) => renderRow(item, index)}
      />
    </SheetFrame>
  );
}
