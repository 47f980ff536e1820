import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useListSessionLogsInfiniteQuery} from '@/api/workouts/queries';
import {Badge, Card, Text} from '@/components/kit';
import {formatDate, joinParts} from '@/i18n/format';
import {PagedSection} from './PagedSection';

export function SessionLogs({patientId}: {patientId: string}): ReactElement {
  const {t} = useTranslation('plans');
  const query = useListSessionLogsInfiniteQuery({patientId});
  return (
    <PagedSection
      title={t('logs.title')}
      empty={t('logs.empty')}
      more={t('logs.more')}
      shown={7}
      query={query}>
      {({
        id,
        date,
        planTitle,
        completedItems,
        totalItems,
        pain,
        difficulty,
      }) => (
        <Card
          key={id}
          accessible
          surface="well"
          padding="none"
          className="px-3.5 py-2.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="strong">{formatDate(date)}</Text>
            <Badge
              tone={completedItems === totalItems ? 'success' : 'warning'}
              label={t('logs.count', {completedItems, totalItems})}
            />
          </View>
          <Text variant="detail" color="ink">
            {joinParts(
              t('pain.score', {pain}),
              t('logs.difficulty', {difficulty}),
            )}
          </Text>
          <Text variant="detail">{planTitle}</Text>
        </Card>
      )}
    </PagedSection>
  );
}
