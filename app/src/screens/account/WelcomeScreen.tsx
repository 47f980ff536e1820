import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {WhomToAsk} from '@/components/account/WhomToAsk';
import {Banner, Card, Segmented, Text} from '@/components/kit';
import {AccessForm, type AccessMode} from './components/AccessForm';
import {EntrancePage} from './components/EntrancePage';

const MODES = ['signIn', 'signUp'] as const;

export function WelcomeScreen({expired}: {expired: boolean}): ReactElement {
  const {t} = useTranslation('account');
  const [mode, setMode] = useState<AccessMode>('signIn');
  return (
    <EntrancePage>
      {expired && <Banner message={t('welcome.expired')} />}
      <Card padding="none" className="gap-3 p-4">
        <Text variant="detail" className="text-center">
          {t('welcome.tagline')}
        </Text>
        <Segmented
          role="tab"
          label={t('welcome.modes')}
          options={MODES.map(value => ({
            value,
            label: t(`welcome.mode.${value}`),
          }))}
          value={mode}
          onChange={setMode}
        />
        <AccessForm mode={mode} />
        <WhomToAsk />
      </Card>
    </EntrancePage>
  );
}
