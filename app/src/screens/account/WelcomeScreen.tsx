import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner, Card, Page, Segmented, Text} from '@/components';
import {AccessForm, type AccessMode} from './components/AccessForm';

const MODES = ['signIn', 'signUp'] as const;

export function WelcomeScreen({expired}: {expired: boolean}): ReactElement {
  const {t} = useTranslation(['account', 'common']);
  const [mode, setMode] = useState<AccessMode>('signIn');
  return (
    <Page>
      <View className="gap-2 px-2">
        <Text
          role="heading"
          variant="display"
          color="onPage"
          maxFontSizeMultiplier={1.3}
          className="mb-5 text-center">
          {t('common:appName')}
        </Text>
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
        </Card>
      </View>
    </Page>
  );
}
