import {MINUTE_MS, type InboxEntry} from '@physio/contract';
import Bell from 'lucide-react-native/icons/bell';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useListNotificationsInfiniteQuery} from '@/api/inbox/queries';
import {dayOf, EmptyState, IconButton, Page, PageList} from '@/components/kit';
import {usePagedRows, useServerNow} from '@/hooks';
import type {ScreenProps} from '@/navigation/routes';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {QueryState} from '@/components/sync/QueryState';
import {EntryCard} from './components/EntryCard';
import {UnreadBar} from './components/UnreadBar';
import {markRead} from './markRead';
import {openSubject} from '@/hooks/inbox/openSubject';

export function InboxScreen({navigation}: ScreenProps<'Inbox'>): ReactElement {
  const {t} = useTranslation('inbox');
  const today = dayOf(useServerNow(MINUTE_MS));
  const query = useListNotificationsInfiniteQuery();
  const rows = usePagedRows(query);
  const [newest] = rows.data;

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
        {...rows}
        renderItem={({item}) => (
          <EntryCard entry={item} today={today} onOpen={open} />
        )}
        ListHeaderComponent={
          <QueryState query={query}>
            {() =>
              newest ? (
                <UnreadBar until={newest.sentAt} />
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
        onRefresh={query.refetch}
      />
    </Page>
  );
}
