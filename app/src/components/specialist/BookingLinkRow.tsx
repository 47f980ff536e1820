import QrCode from 'lucide-react-native/icons/qr-code';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, ListRow} from '@/components/kit';
import {useMe} from '@/hooks';
import {useAppNavigation} from '@/navigation/routes';

/** Leads a specialist to their own booking link. */
export function BookingLinkRow(): ReactElement {
  const {t} = useTranslation('search');
  const navigation = useAppNavigation();
  const specialistId = useMe().id;
  return (
    <Card padding="rows">
      <ListRow
        icon={QrCode}
        label={t('link.own')}
        detail={t('link.ownDetail')}
        onPress={() => navigation.navigate('ShareLink', {specialistId})}
      />
    </Card>
  );
}
