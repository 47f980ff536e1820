import BellOff from 'lucide-react-native/icons/bell-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/components/kit';
import {push} from '@/lib/push';
import {usePushAccess} from '@/hooks/inbox/usePushAccess';

/** Shows nothing unless the system denies notifications. */
export function NotificationsOffHint(): ReactElement | null {
  const {t} = useTranslation('inbox');
  const {openSettings} = push;
  if (usePushAccess() !== 'denied') return null;
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title={t('access.denied')}
      message={t(openSettings ? 'access.inSystem' : 'access.inBrowser')}
      action={
        openSettings && {
          label: t('access.openSettings'),
          onPress: () => void openSettings('denied'),
        }
      }
    />
  );
}
