import Phone from 'lucide-react-native/icons/phone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '@/components/kit';
import {dial} from '@/hooks/dial';

export function PhoneRow({phone}: {phone: string | null}): ReactElement | null {
  const {t} = useTranslation('appointment');
  if (!phone) return null;
  return (
    <ListRow
      icon={Phone}
      label={phone}
      detail={t('phone.tap')}
      onPress={() => dial(phone)}
    />
  );
}
