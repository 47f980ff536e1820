import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '@/components/kit';
import {useMe} from '@/hooks';
import {EmailBanner} from './EmailBanner';
import {MailLinkButton} from './MailLinkButton';
import {WhomToAsk} from './WhomToAsk';

/** Lets the signed-in user prove who they are without a password. */
export function MailMeALink({prompt}: {prompt?: string}): ReactElement {
  const {t} = useTranslation('account');
  const {email, needsCode} = useMe();
  if (email === null || needsCode)
    return (
      <>
        <Text variant="detail" className="mb-2">
          {t('link.confirmFirst')}
        </Text>
        <EmailBanner />
      </>
    );
  return (
    <MailLinkButton
      prompt={prompt}
      getAddress={() => email}
      fallback={<WhomToAsk />}
    />
  );
}
