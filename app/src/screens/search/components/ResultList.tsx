import {
  HOUR_MS,
  limits,
  MINUTE_MS,
  windowsOf,
  type SearchResult,
  type SuitableTimes,
} from '@physio/contract';
import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Card, dayOf, PageList, Text} from '@/components/kit';
import {QueryState} from '@/components/sync/QueryState';
import {suitsStart} from '@/domain/picker/suitableTimes';
import {useServerNow} from '@/hooks';
import {useAppNavigation} from '@/navigation/routes';
import {refetch} from '@/store/cache';
import {useFreshResults} from '../useFreshResults';
import type {SearchResults} from '../useSearchResults';
import {ResultCard} from './ResultCard';

interface Props {
  search: SearchResults;
  times: SuitableTimes;
  header: ReactElement;
  noMatches: ReactElement;
}

export function ResultList({
  search,
  times,
  header,
  noMatches,
}: Props): ReactElement {
  const {t} = useTranslation(['search', 'common']);
  const {rows, query, findsNobody} = search;
  const navigation = useAppNavigation();
  const now = useServerNow(MINUTE_MS);
  useFreshResults(now);

  const open = useCallback(
    ({id, earliestService}: SearchResult) =>
      navigation.navigate('Specialist', {
        specialistId: id,
        serviceId: earliestService?.id,
      }),
    [navigation],
  );
  const book = useCallback(
    (specialistId: string, serviceId: string, start: string) =>
      navigation.navigate('Booking', {specialistId, serviceId, start}),
    [navigation],
  );

  function timeHolds({earliestSlot}: SearchResult): boolean {
    const start = new Date(earliestSlot ?? 0);
    return (
      start.getTime() >= now + limits.minNoticeHours * HOUR_MS &&
      (!search.isStandIn || suitsStart(windowsOf(times), start.getTime()))
    );
  }

  const hasFailed =
    query.error && query.error.code !== 'unreachable' && rows.data.length > 0;
  return (
    <PageList
      {...rows}
      renderItem={({item}) =>
        'heading' in item ? (
          <Card padding="rows">
            <Text
              role="heading"
              aria-level={2}
              variant="strong"
              className="py-1.5">
              {t(`results.section.${item.heading}`)}
            </Text>
          </Card>
        ) : (
          <ResultCard
            result={item}
            today={dayOf(now)}
            timeHolds={timeHolds(item)}
            onOpen={open}
            onBook={book}
          />
        )
      }
      ListHeaderComponent={header}
      ListEmptyComponent={<QueryState query={query} />}
      ListFooterComponent={
        hasFailed && !query.isFetching ? (
          <Banner
            tone="warning"
            message={t('results.failed')}
            action={{
              label: t('common:retry'),
              onPress: () => void query.refetch(),
            }}
          />
        ) : findsNobody ? (
          noMatches
        ) : (
          rows.ListFooterComponent
        )
      }
      onRefresh={() => {
        refetch(['Search']);
        return query.refetch();
      }}
    />
  );
}
