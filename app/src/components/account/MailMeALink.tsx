import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '@/components/kit';
import {useMe} from '@/hooks';
import {MailLinkButton} from './MailLinkButton';

/** Lets the signed-in user prove who they are without a password. */
export function MailMeALink({prompt}: {prompt?: string}): ReactElement {
  const {t} = useTranslation('account');
  const {email} = useMe();
  return (
    <MailLinkButton
      prompt={prompt}
      getAddress={() => email}
      fallback={<Text variant="detail">{t('link.noMail')}</Text>}
    />
  );
}
