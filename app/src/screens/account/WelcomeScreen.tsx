import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/components/kit';
import {AccessCard} from './components/AccessCard';
import {EntrancePage} from './components/EntrancePage';

export function WelcomeScreen({expired}: {expired: boolean}): ReactElement {
  const {t} = useTranslation('account');
  return (
    <EntrancePage>
      {expired && <Banner message={t('welcome.expired')} />}
      <AccessCard intro={t('welcome.tagline')} opensOn="signIn" />
    </EntrancePage>
  );
}
