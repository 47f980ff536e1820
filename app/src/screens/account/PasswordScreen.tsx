import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Page} from '@/components/kit';
import type {ScreenProps} from '@/navigation/routes';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {PasswordForm} from './components/PasswordForm';
import {ProofCards} from '@/components/account/ProofCards';

export function PasswordScreen({
  navigation,
}: ScreenProps<'Password'>): ReactElement {
  const {t} = useTranslation('account');
  return (
    <Page
      title={t('settings.password')}
      onBack={() => navigation.goBack()}
      banner={<OfflineBanner />}>
      <ProofCards noPassword={t('password.none')}>
        {asksPassword => (
          <PasswordForm
            asksCurrent={asksPassword}
            onSaved={() => navigation.isFocused() && navigation.goBack()}
          />
        )}
      </ProofCards>
    </Page>
  );
}
