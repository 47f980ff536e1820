import {screenPath} from '@physio/contract';
import Repeat from 'lucide-react-native/icons/repeat';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, ListRow} from '@/components/kit';
import {openInPhoneApp} from '@/navigation/linkSource';
import {useAskForAccount} from '@/navigation/routes';

/** What lies beyond a single visit in this browser. */
export function VisitorOptions({
  specialistId,
}: {
  specialistId: string;
}): ReactElement {
  const {t} = useTranslation(['search', 'account']);
  const askForAccount = useAskForAccount();
  return (
    <Card padding="rows">
      <ListRow
        icon={Repeat}
        label={t('visitor.more')}
        detail={t('visitor.moreDetail')}
        onPress={() => askForAccount('signUp')}
      />
      {openInPhoneApp && (
        <ListRow
          icon={Smartphone}
          label={t('account:link.phoneApp')}
          detail={t('visitor.phoneAppDetail')}
          onPress={() =>
            openInPhoneApp?.(screenPath('Specialist', {specialistId}))
          }
        />
      )}
    </Card>
  );
}
