import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {WhomToAsk} from '@/components/account/WhomToAsk';
import {Card, Segmented, Text} from '@/components/kit';
import {AccessForm, type AccessMode, type Purpose} from './AccessForm';

const MODES = ['signIn', 'signUp'] as const;

interface Props {
  intro: string;
  opensOn: AccessMode;
  purpose?: Purpose;
}

export function AccessCard({intro, opensOn, purpose}: Props): ReactElement {
  const {t} = useTranslation('account');
  const [mode, setMode] = useState(opensOn);
  return (
    <Card padding="none" className="gap-3 p-4">
      <Text variant="detail" className="text-center">
        {intro}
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
      <AccessForm mode={mode} purpose={purpose} />
      <WhomToAsk />
    </Card>
  );
}
