import type {Appointment} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useListWaitingVisitsInfiniteQuery} from '@/api';
import {Card, ShowAllButton, Text} from '@/components/kit';
import {usePagedRows, useRefetchAtChange} from '@/hooks';
import {joinParts} from '@/i18n/format';
import {NeedsActionRow} from './NeedsActionRow';

/** More would push the day itself off the screen. */
const ROWS_AT_FIRST = 2;

function renderRow(visit: Appointment): ReactElement {
  return <NeedsActionRow key={visit.id} visit={visit} />;
}

/** Requests to answer and then past visits to mark. Nothing while there are none. */
export function NeedsAction(): ReactElement | null {
  const {t} = useTranslation('calendar');
  const query = useListWaitingVisitsInfiniteQuery();
  const rows = usePagedRows(query);
  useRefetchAtChange(rows.data);
  const waiting = query.currentData?.pages[0]?.waiting;
  if (!waiting || rows.data.length === 0) return null;

  const {requests, toMark} = waiting;
  const counts = [
    requests > 0 && t('attention.requests', {count: requests}),
    toMark > 0 && t('attention.toMark', {count: toMark}),
  ];

  return (
    <Card
      role="region"
      aria-label={t('attention.title')}
      padding="none"
      className="gap-1 px-3.5 py-2">
      <View className="min-h-9 flex-row flex-wrap items-center justify-end">
        <View className="flex-auto">
          <Text role="heading" aria-level={2} variant="strong">
            {t('attention.title')}
          </Text>
          <Text variant="label">{joinParts(...counts)}</Text>
        </View>
        <ShowAllButton
          className="-mr-2"
          label={t('attention.showAll', {count: requests + toMark})}
          hidden={rows.data.length <= ROWS_AT_FIRST}
          title={t('attention.title')}
          rows={rows}
          renderRow={renderRow}
        />
      </View>
      {rows.data.slice(0, ROWS_AT_FIRST).map(renderRow)}
    </Card>
  );
}
