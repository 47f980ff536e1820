import {MINUTE_MS, type InboxEntry} from '@physio/contract';
import Bell from 'lucide-react-native/icons/bell';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useListNotificationsInfiniteQuery} from '@/api/inbox/queries';
import {
  dayOf,
  EmptyState,
  IconButton,
  LoadingState,
  Page,
  PageList,
} from '@/components';
import {useServerNow} from '@/hooks';
import type {ScreenProps} from '@/navigation/routes';
import {uniqueItems} from '../search/uniqueItems';
import {OfflineBanner} from '../sync/components/OfflineBanner';
import {QueryState} from '../sync/components/QueryState';
import {EntryCard} from './components/EntryCard';
import {UnreadBar} from './components/UnreadBar';
import {markRead} from './markRead';
import {openSubject} from './openSubject';

export function InboxScreen({navigation}: ScreenProps<'Inbox'>): ReactElement {
  const {t} = useTranslation('inbox');
  const today = dayOf(useServerNow(MINUTE_MS));
  const query = useListNotificationsInfiniteQuery();
  const entries = uniqueItems(query.currentData?.pages);

  const open = useCallback(
    (entry: InboxEntry) => {
      if (!entry.readAt) void markRead({id: entry.id});
      openSubject(navigation, entry);
    },
    [navigation],
  );

  return (
    <Page
      title={t('title')}
      onBack={() => navigation.goBack()}
      actions={
        <IconButton
          icon={SlidersHorizontal}
          label={t('settings.open')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
      banner={<OfflineBanner />}
      scroll={false}>
      <PageList
        data={entries}
        keyExtractor={entry => entry.id}
        renderItem={({item}) => (
          <EntryCard entry={item} today={today} onOpen={open} />
        )}
        ListHeaderComponent={
          <QueryState query={query}>
            {() =>
              entries[0] ? (
                <UnreadBar until={entries[0].sentAt} />
              ) : (
                <EmptyState
                  icon={Bell}
                  title={t('empty.title')}
                  message={t('empty.message')}
                />
              )
            }
          </QueryState>
        }
        ListFooterComponent={query.isFetchingNextPage ? <LoadingState /> : null}
        onEndReached={() => {
          if (query.hasNextPage && !query.isFetching)
            void query.fetchNextPage();
        }}
        onRefresh={query.refetch}
      />
    </Page>
  );
}
