import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, EmptyState, ErrorState, LoadingState} from '@/components/kit';
import {isGone, type QueryResult} from '@/hooks/queryResult';

interface Props<Data> {
  query: QueryResult<Data>;
  /** Leave it out to draw only the states, as for a list's empty view. */
  children?: (data: Data) => ReactNode;
}

/** A query's data, cached or fresh, or else its loading, offline or error state. */
export function QueryState<Data>({query, children}: Props<Data>): ReactElement {
  const {t} = useTranslation(['sync', 'common']);
  const {currentData, error, isFetching} = query;
  const retry = {label: t('common:retry'), onPress: () => void query.refetch()};
  const offline = error?.code === 'unreachable';

  if (currentData !== undefined && !isGone(error))
    return (
      <>
        {error && !offline && !isFetching && (
          <Banner tone="warning" message={t('stale')} action={retry} />
        )}
        {children?.(currentData)}
      </>
    );
  if (offline)
    return (
      <EmptyState
        icon={WifiOff}
        title={t('offline.title')}
        message={t('offline.message')}
        action={{...retry, busy: isFetching}}
      />
    );
  // Trying again would not help, and the server's words say why.
  if (error?.code === 'forbidden')
    return <EmptyState icon={Lock} title={t('gone')} message={error.message} />;
  if (!error || isFetching) return <LoadingState />;
  return (
    <ErrorState
      title={isGone(error) ? t('gone') : undefined}
      message={error.code ? error.message : undefined}
      onRetry={retry.onPress}
    />
  );
}
