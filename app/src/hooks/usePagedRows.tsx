import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {uniqueItems} from '@/api/uniqueItems';
import {Banner, LoadingState, type Rows} from '@/components/kit';
import type {PagedQuery} from './queryResult';

/** Spread onto a list, it reads the next page whenever the end comes near. */
export function usePagedRows<Item extends object>(
  query: PagedQuery<Item>,
): Rows<Item> {
  const {t} = useTranslation();
  const {currentData, error, hasNextPage, isFetching, fetchNextPage} = query;
  const data = useMemo(() => uniqueItems(currentData?.pages), [currentData]);
  // A list reports each end once, maybe during a refetch or with no connection.
  const [endReachedAt, setEndReachedAt] = useState<number>();
  const wantsMore = endReachedAt === data.length && hasNextPage && !isFetching;

  useEffect(() => {
    if (wantsMore && !error) fetchNextPage();
  }, [wantsMore, error, fetchNextPage]);

  return {
    data,
    onEndReached: () => setEndReachedAt(data.length),
    ListFooterComponent: query.isFetchingNextPage ? (
      <LoadingState />
    ) : wantsMore && error ? (
      <Banner
        tone="warning"
        message={t('moreFailed')}
        action={{label: t('retry'), onPress: () => void fetchNextPage()}}
      />
    ) : null,
  };
}
