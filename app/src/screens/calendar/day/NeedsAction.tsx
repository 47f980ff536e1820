import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useListAppointmentsQuery} from '@/api';
import {Button, Card, GrowingList, Text} from '@/components';
import {useRefetchAtChange} from '@/hooks';
import {NeedsActionRow} from './NeedsActionRow';

/** More would push the day itself off the screen. */
const ROWS_AT_FIRST = 2;

/** Requests to answer and then past visits to mark. Nothing while there are none. */
export function NeedsAction(): ReactElement | null {
  const {t} = useTranslation('calendar');
  const visits =
    useListAppointmentsQuery({view: 'needs_action'}).currentData ?? [];
  const [expanded, setExpanded] = useState(false);
  useRefetchAtChange(visits);
  if (visits.length === 0) return null;

  const requests = visits.filter(visit => visit.status === 'requested');
  const toMark = visits.filter(visit => visit.status !== 'requested');
  const counts = [
    requests.length > 0 && t('attention.requests', {count: requests.length}),
    toMark.length > 0 && t('attention.toMark', {count: toMark.length}),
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
          <Text variant="label">{counts.filter(Boolean).join(' • ')}</Text>
        </View>
        {visits.length > ROWS_AT_FIRST && (
          <Button
            variant="ghost"
            className="-mr-2"
            label={
              expanded
                ? t('attention.showFewer')
                : t('attention.showAll', {count: visits.length})
            }
            onPress={() => setExpanded(!expanded)}
          />
        )}
      </View>
      <GrowingList
        items={[...requests, ...toMark].slice(
          0,
          expanded ? undefined : ROWS_AT_FIRST,
        )}
        renderItem={visit => <NeedsActionRow key={visit.id} visit={visit} />}
      />
    </Card>
  );
}
