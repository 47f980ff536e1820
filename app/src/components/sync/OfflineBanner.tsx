import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/components/kit';
import {useOffline} from '@/hooks';

/** For a Page's `banner`. It shows nothing while the server answers. */
export function OfflineBanner({
  message,
}: {
  message?: string;
}): ReactElement | null {
  const {t} = useTranslation('sync');
  if (!useOffline()) return null;
  return (
    <Banner
      tone="warning"
      icon={WifiOff}
      message={message ?? t('offline.banner')}
    />
  );
}
