import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetFeaturesQuery} from '@/api';
import {Text} from '@/components/kit';

/** Names the operator's contact, for someone who cannot get into their account. */
export function WhomToAsk(): ReactElement {
  const {t} = useTranslation('account');
  const contact = useGetFeaturesQuery().currentData?.contact;
  return (
    <Text selectable variant="detail" className="text-center">
      {t('help.lockedOut', {contact: contact ?? t('help.anyone')})}
    </Text>
  );
}
