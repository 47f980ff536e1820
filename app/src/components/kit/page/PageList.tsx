import type {ReactElement, Ref} from 'react';
import {FlatList, type FlatListProps} from 'react-native';
import {useKeyboardHeight} from '../keyboard';
import {CARD_GAP, usePageInset} from './insets';
import {usePullToRefresh, type Refresh} from './usePullToRefresh';

interface Props<Item> extends Omit<
  FlatListProps<Item>,
  'onRefresh' | 'refreshing'
> {
  onRefresh?: Refresh;
  ref?: Ref<FlatList<Item>>;
}

/** A virtualised list of cards, for a Page with `scroll={false}`. */
export function PageList<Item>({
  onRefresh,
  ...list
}: Props<Item>): ReactElement {
  const paddingBottom = Math.max(
    usePageInset(),
    useKeyboardHeight() + CARD_GAP,
  );
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      refreshControl={refreshControl}
      contentContainerStyle={{gap: CARD_GAP, paddingBottom}}
      {...list}
    />
  );
}
