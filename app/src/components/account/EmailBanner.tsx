import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/components/kit';
import {awaitsEmail} from '@/domain/account/awaitsEmail';
import {useMe} from '@/hooks';
import {useAddressConfirmation} from './useAddressConfirmation';

/** The way back to the code for someone who put it off. */
export function EmailBanner(): ReactElement {
  const {t} = useTranslation('account');
  const me = useMe();
  const {confirm, sheet} = useAddressConfirmation('account');
  const state = me.email === null ? 'missing' : 'unconfirmed';
  return (
    <>
      {awaitsEmail(me) && (
        <Banner
          tone="warning"
          message={t(`email.${state}.message`)}
          action={{
            label: t(`email.${state}.action`),
            onPress: () => void confirm(),
          }}
        />
      )}
      {sheet}
    </>
  );
}
