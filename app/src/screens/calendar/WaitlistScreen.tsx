import Hourglass from 'lucide-react-native/icons/hourglass';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useListWaitlistInfiniteQuery} from '@/api';
import {useBookingSheets} from '@/components/calendar/booking/useBookingSheets';
import {Banner, EmptyState, Page, PageList} from '@/components/kit';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {QueryState} from '@/components/sync/QueryState';
import {WaitingWrites} from '@/components/sync/WaitingWrites';
import {usePagedRows} from '@/hooks';
import type {ScreenProps} from '@/navigation/routes';
import {WaitlistRow} from './visits/WaitlistRow';

/** Who waits for a time with the specialist, longest waiting first. */
export function WaitlistScreen({
  navigation,
}: ScreenProps<'Waitlist'>): ReactElement {
  const {t} = useTranslation('calendar');
  const query = useListWaitlistInfiniteQuery();
  const rows = usePagedRows(query);
  const {book, notice, sheets} = useBookingSheets();
  return (
    <Page
      scroll={false}
      title={t('waitlist.title')}
      onBack={navigation.goBack}
      banner={
        <>
          <OfflineBanner />
          {notice}
        </>
      }>
      <PageList
        {...rows}
        onRefresh={query.refetch}
        ListHeaderComponent={
          <View className="gap-2">
            <WaitingWrites names={['withdrawOffer', 'book']} />
            <QueryState query={query}>
              {() =>
                rows.data.length === 0 ? (
                  <EmptyState
                    icon={Hourglass}
                    title={t('waitlist.empty')}
                    message={t('waitlist.about')}
                  />
                ) : (
                  <Banner message={t('waitlist.about')} />
                )
              }
            </QueryState>
          </View>
        }
        renderItem={({item}) => (
          <WaitlistRow entry={item} onBook={start => book({start})} />
        )}
      />
      {sheets}
    </Page>
  );
}
