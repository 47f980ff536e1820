import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useListWaitingVisitsInfiniteQuery} from '@/api';
import {Card, Icon, Text} from '@/components/kit';
import {useRefetchAtChange} from '@/hooks';
import {joinParts} from '@/i18n/format';
import {useAppNavigation} from '@/navigation/routes';

/** Requests to answer and visits to mark, folded into one row. Nothing while there are none. */
export function WaitingRow(): ReactElement | null {
  const {t} = useTranslation('calendar');
  const navigation = useAppNavigation();
  const firstPage = useListWaitingVisitsInfiniteQuery().currentData?.pages[0];
  useRefetchAtChange(firstPage?.items);
  const {requests = 0, toMark = 0} = firstPage?.waiting ?? {};
  if (requests + toMark === 0) return null;
  return (
    <Card
      padding="rows"
      className="min-h-11 flex-row items-center gap-2"
      onPress={() => navigation.navigate('Visits', {view: 'waiting'})}>
      <Text variant="detail" color="ink" weight="medium" className="flex-1">
        {joinParts(
          requests > 0 && t('attention.requests', {count: requests}),
          toMark > 0 && t('attention.toMark', {count: toMark}),
        )}
      </Text>
      <Icon icon={ChevronRight} color="muted" />
    </Card>
  );
}
