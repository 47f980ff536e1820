import type {AppRole} from '@physio/contract';
import Link from 'lucide-react-native/icons/link';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {call, useGetCalendarFeedQuery} from '@/api';
import {Button, Section, showToast, Text, useConfirm} from '@/components/kit';
import {QueryState} from '@/components/sync/QueryState';
import {useOffline, useOneAtATime} from '@/hooks';
import {settle} from '../settle';
import {FeedLink} from './FeedLink';

export function Feed({reader}: {reader: AppRole}): ReactElement {
  const {t} = useTranslation('calendars');
  const query = useGetCalendarFeedQuery();
  const offline = useOffline();
  const confirm = useConfirm();
  const [running, start] = useOneAtATime<'make' | 'revoke'>();

  async function revoke(): Promise<void> {
    const agreed = await confirm({
      title: t('feed.question.title'),
      message: t('feed.question.message'),
      confirmLabel: t('feed.question.confirm'),
      cancelLabel: t('feed.question.keep'),
      danger: true,
    });
    if (!agreed) return;
    await start('revoke', async () => {
      const {error} = await settle(call('revokeCalendarFeed', {}));
      if (!error) showToast(t('feed.revoked'));
    });
  }

  return (
    <QueryState query={query}>
      {({url}) => (
        <Section title={t('feed.title')} note={t(`feed.about.${reader}`)}>
          {url && <FeedLink url={url} />}
          <Text variant="detail">{t('feed.privacy')}</Text>
          {url ? (
            <Button
              variant="dangerTinted"
              label={t('feed.revoke')}
              busy={running === 'revoke'}
              disabled={offline}
              onPress={() => void revoke()}
            />
          ) : (
            <Button
              icon={Link}
              label={t('feed.make')}
              busy={running === 'make'}
              disabled={offline}
              onPress={() =>
                void start('make', () => settle(call('makeCalendarFeed', {})))
              }
            />
          )}
        </Section>
      )}
    </QueryState>
  );
}
