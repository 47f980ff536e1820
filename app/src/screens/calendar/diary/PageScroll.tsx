import type {ReactElement, ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {usePageInset, usePullToRefresh} from '@/components/kit';

interface Props {
  onRefresh: () => unknown;
  children: ReactNode;
}

/** The part that scrolls, on a page whose top stays in place. */
export function PageScroll({onRefresh, children}: Props): ReactElement {
  return (
    <ScrollView
      className="flex-1"
      refreshControl={usePullToRefresh(onRefresh)}
      contentContainerStyle={{gap: 8, paddingBottom: usePageInset()}}>
      {children}
    </ScrollView>
  );
}
