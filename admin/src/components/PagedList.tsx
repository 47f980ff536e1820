import type {Page} from '@physio/contract';
import {Fragment, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

interface Props<Item> {
  query: {
    data?: {pages: Page<Item>[]};
    currentData?: {pages: Page<Item>[]};
    error?: {message?: string};
    isFetching: boolean;
    hasNextPage: boolean;
    fetchNextPage: () => unknown;
    refetch: () => unknown;
  };
  empty: string;
  children: (item: Item) => ReactNode;
}

export function PagedList<Item extends {id: string | number}>({
  query,
  empty,
  children,
}: Props<Item>): ReactElement {
  const {t} = useTranslation(['office', 'common']);
  const {data, currentData, error, isFetching, hasNextPage} = query;
  // The last results stay while a new search loads, and so does an open dialog.
  const shown = isFetching ? data : currentData;
  const items = shown?.pages.flatMap(page => page.items) ?? [];
  return (
    <>
      {items.map(item => (
        <Fragment key={item.id}>{children(item)}</Fragment>
      ))}
      {items.length === 0 && (isFetching || !error) && (
        <p className="card empty">{isFetching ? t('common:loading') : empty}</p>
      )}
      {error && !isFetching && (
        <div className="banner row danger" role="alert">
          <span className="grow">{error.message}</span>
          <button className="ghost" onClick={() => query.refetch()}>
            {t('common:retry')}
          </button>
        </div>
      )}
      {hasNextPage && (
        <button
          className="on-page"
          disabled={isFetching}
          onClick={() => query.fetchNextPage()}>
          {t('more')}
        </button>
      )}
    </>
  );
}
