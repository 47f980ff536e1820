import type {BlockedAccount} from '@physio/contract';
import Ban from 'lucide-react-native/icons/ban';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useListBlockedAccountsInfiniteQuery} from '@/api';
import {
  Button,
  Card,
  EmptyState,
  ListRow,
  Page,
  PageList,
} from '@/components/kit';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {QueryState} from '@/components/sync/QueryState';
import {WaitingWrites} from '@/components/sync/WaitingWrites';
import {announce, useOneAtATime, usePagedRows, useWrite} from '@/hooks';
import {formatDateWithYear} from '@/i18n/format';
import type {ScreenProps} from '@/navigation/routes';

export function BlockedAccountsScreen({
  navigation,
}: ScreenProps<'BlockedAccounts'>): ReactElement {
  const {t} = useTranslation('patients');
  const query = useListBlockedAccountsInfiniteQuery();
  const rows = usePagedRows(query);
  const write = useWrite();
  const [unblocking, start] = useOneAtATime<string>();

  async function unblock({
    id,
    displayName: name,
  }: BlockedAccount): Promise<void> {
    const outcome = await write(
      'unblockAccount',
      {params: {id}},
      {summary: t('blocked.summary', {name})},
    );
    announce(outcome, {done: t('blocked.done', {name})});
  }

  return (
    <Page
      scroll={false}
      title={t('blocked.title')}
      onBack={navigation.goBack}
      banner={<OfflineBanner />}>
      <PageList
        {...rows}
        onRefresh={query.refetch}
        ListHeaderComponent={
          <View className="gap-2">
            <WaitingWrites names={['blockAccount', 'unblockAccount']} />
            <QueryState query={query}>
              {() =>
                rows.data.length === 0 && (
                  <EmptyState
                    icon={Ban}
                    title={t('blocked.empty')}
                    message={t('blocked.about')}
                  />
                )
              }
            </QueryState>
          </View>
        }
        renderItem={({item}) => (
          <Card padding="rows">
            <ListRow
              label={item.displayName}
              detail={t('blocked.since', {
                date: formatDateWithYear(item.blockedAt),
              })}
              trailing={
                <Button
                  variant="tinted"
                  label={t('blocked.unblock')}
                  aria-label={t('blocked.summary', {name: item.displayName})}
                  busy={unblocking === item.id}
                  onPress={() => void start(item.id, () => unblock(item))}
                />
              }
            />
          </Card>
        )}
      />
    </Page>
  );
}
