import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetPasswordStatusQuery} from '@/api/account/queries';
import {Card, Page, Text} from '@/components';
import type {ScreenProps} from '@/navigation/routes';
import {OfflineBanner} from '../sync/components/OfflineBanner';
import {QueryState} from '../sync/components/QueryState';
import {MailMeALink} from './components/MailMeALink';
import {PasswordForm} from './components/PasswordForm';

export function PasswordScreen({
  navigation,
}: ScreenProps<'Password'>): ReactElement {
  const {t} = useTranslation('account');
  const query = useGetPasswordStatusQuery();
  return (
    <Page
      title={t('settings.password')}
      onBack={() => navigation.goBack()}
      banner={<OfflineBanner />}>
      <QueryState query={query}>
        {({hasPassword, provenByLink}) => (
          <>
            <Card className="gap-3">
              {hasPassword || provenByLink ? (
                <PasswordForm
                  asksCurrent={!provenByLink}
                  onSaved={() => navigation.isFocused() && navigation.goBack()}
                />
              ) : (
                <>
                  <Text>{t('password.none')}</Text>
                  <MailMeALink />
                </>
              )}
            </Card>
            {hasPassword && !provenByLink && (
              <Card>
                <MailMeALink prompt={t('password.forgotten')} />
              </Card>
            )}
          </>
        )}
      </QueryState>
    </Page>
  );
}
