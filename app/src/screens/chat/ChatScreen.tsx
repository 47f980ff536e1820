import MessageCircle from 'lucide-react-native/icons/message-circle';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useListThreadsInfiniteQuery} from '@/api';
import {Card, EmptyState, Page, PageList} from '@/components/kit';
import {useMe, usePagedRows} from '@/hooks';
import {useOpenTab} from '@/navigation/routes';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {QueryState} from '@/components/sync/QueryState';
import {ThreadRow} from '@/components/chat/ThreadRow';

function NoChats(): ReactElement {
  const {t} = useTranslation('chat');
  const isPatient = useMe().role === 'patient';
  const openTab = useOpenTab();
  const find = {label: t('none.find'), onPress: () => openTab('Search')};
  return (
    <EmptyState
      icon={MessageCircle}
      title={t('none.title')}
      message={t(isPatient ? 'none.patient' : 'none.specialist')}
      action={isPatient ? find : undefined}
    />
  );
}

export function ChatScreen(): ReactElement {
  const {t} = useTranslation('chat');
  const query = useListThreadsInfiniteQuery();
  const rows = usePagedRows(query);
  return (
    <Page title={t('title')} banner={<OfflineBanner />} scroll={false}>
      <QueryState query={query}>
        {() => (
          <PageList
            {...rows}
            renderItem={({item}) => (
              <Card padding="rows">
                <ThreadRow thread={item} />
              </Card>
            )}
            onRefresh={query.refetch}
            ListEmptyComponent={NoChats}
          />
        )}
      </QueryState>
    </Page>
  );
}
