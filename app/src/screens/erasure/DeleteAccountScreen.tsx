import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetPasswordStatusQuery} from '@/api/account/queries';
import {Banner, Card, Page, Text} from '@/components';
import {useOffline} from '@/hooks';
import type {ScreenProps} from '@/navigation/routes';
import {MailMeALink} from '../account/components/MailMeALink';
import {QueryState} from '../sync/components/QueryState';
import {DeletionForm} from './components/DeletionForm';
import {Effects} from './components/Effects';

export function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>): ReactElement {
  const {t} = useTranslation('erasure');
  const query = useGetPasswordStatusQuery();
  const offline = useOffline();
  return (
    <Page
      title={t('title')}
      onBack={() => navigation.goBack()}
      banner={offline && <Banner tone="warning" message={t('offline')} />}>
      <Effects />
      <QueryState query={query}>
        {({hasPassword, provenByLink}) => (
          <>
            <Card className="gap-3">
              {hasPassword || provenByLink ? (
                <DeletionForm
                  asksPassword={!provenByLink}
                  disabled={offline}
                  onRefused={() => void query.refetch()}
                />
              ) : (
                <>
                  <Text>{t('needsLink')}</Text>
                  <MailMeALink />
                </>
              )}
            </Card>
            {hasPassword && !provenByLink && (
              <Card>
                <MailMeALink prompt={t('forgotten')} />
              </Card>
            )}
          </>
        )}
      </QueryState>
    </Page>
  );
}
