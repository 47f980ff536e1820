import {useState, type ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {useColors} from '@/themes';

export type Refresh = () => unknown;

/** Spins until what `onRefresh` returns has settled, and never for a background fetch. */
export function usePullToRefresh(
  onRefresh: Refresh | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={refreshing}
      tintColor={colors.onPage}
      colors={[colors.primary]}
      onRefresh={() => {
        setRefreshing(true);
        void Promise.allSettled([onRefresh()]).then(() => setRefreshing(false));
      }}
    />
  );
}
