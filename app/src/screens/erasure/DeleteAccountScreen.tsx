import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Page} from '@/components/kit';
import {useOffline} from '@/hooks';
import type {ScreenProps} from '@/navigation/routes';
import {ProofCards} from '@/components/account/ProofCards';
import {DeletionForm} from './components/DeletionForm';
import {Effects} from './components/Effects';

export function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>): ReactElement {
  const {t} = useTranslation('erasure');
  const offline = useOffline();
  return (
    <Page
      title={t('title')}
      onBack={() => navigation.goBack()}
      banner={offline && <Banner tone="warning" message={t('offline')} />}>
      <Effects />
      <ProofCards noPassword={t('needsLink')}>
        {(asksPassword, recheck) => (
          <DeletionForm
            asksPassword={asksPassword}
            disabled={offline}
            onRefused={recheck}
          />
        )}
      </ProofCards>
    </Page>
  );
}
