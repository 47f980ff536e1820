import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmailConfirmation} from '@/components/account/EmailConfirmation';
import {Button, Card, Page, Text} from '@/components/kit';
import {useMe} from '@/hooks';
import {SignOutButton} from './components/SignOutButton';

/** The step between signing up and onboarding. */
export function ConfirmEmailScreen({
  onPutOff,
}: {
  onPutOff: () => void;
}): ReactElement {
  const {t} = useTranslation('account');
  const {role} = useMe();
  return (
    <Page title={t('email.title')} actions={<SignOutButton />}>
      <Card className="gap-3">
        <EmailConfirmation />
        <Button variant="ghost" label={t('email.later')} onPress={onPutOff} />
        <Text variant="detail" className="text-center">
          {t(role === 'patient' ? 'email.why.booking' : 'email.why.review')}
        </Text>
      </Card>
    </Page>
  );
}
