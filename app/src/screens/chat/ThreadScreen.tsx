import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Page} from '@/components/kit';
import type {ScreenProps} from '@/navigation/routes';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {QueryState} from '@/components/sync/QueryState';
import {ThreadView} from './components/ThreadView';
import {useConversation} from './useConversation';

export function ThreadScreen({
  navigation,
  route,
}: ScreenProps<'Thread'>): ReactElement {
  const {t} = useTranslation('chat');
  const query = useConversation(route.params.threadId);
  const thread = query.currentData?.thread;
  return (
    <Page
      title={thread ? (thread.otherName ?? t('deletedName')) : t('title')}
      onBack={navigation.goBack}
      banner={thread && <OfflineBanner message={t('thread.offline')} />}
      scroll={false}>
      <QueryState query={query}>
        {conversation => (
          <ThreadView
            key={conversation.thread.id}
            conversation={conversation}
          />
        )}
      </QueryState>
    </Page>
  );
}
