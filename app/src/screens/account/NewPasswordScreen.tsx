import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, Card, Page, Text} from '@/components/kit';
import {leaveLink} from '@/store/signInLink';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {PasswordForm} from './components/PasswordForm';

/** Follows a sign-in by link, for someone who had a password. */
export function NewPasswordScreen({dropped}: {dropped: boolean}): ReactElement {
  const {t} = useTranslation('account');
  return (
    <Page title={t('password.offerTitle')} banner={<OfflineBanner />}>
      <Card className="gap-3">
        {dropped && (
          <Banner
            title={t('password.droppedTitle')}
            message={t('password.dropped')}
          />
        )}
        <Text>{t(dropped ? 'password.offerAnew' : 'password.offer')}</Text>
        <PasswordForm asksCurrent={false} onSaved={leaveLink} />
        <Button
          variant="ghost"
          label={t('password.skip')}
          onPress={leaveLink}
        />
      </Card>
    </Page>
  );
}
