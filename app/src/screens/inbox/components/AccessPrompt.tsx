import BellRing from 'lucide-react-native/icons/bell-ring';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/components/kit';
import {push} from '@/lib/push';
import {askForPushAccess} from '@/store/reminders';
import {usePushAccess} from '@/hooks/inbox/usePushAccess';

/** What still stands between the user and punctual reminders, short of a denial. */
export function AccessPrompt(): ReactElement | null {
  const {t} = useTranslation('inbox');
  const access = usePushAccess();
  if (access === 'unavailable')
    return <Banner message={t('access.unavailable')} />;
  if (access !== 'unasked' && access !== 'inexact') return null;
  const allow = (): void =>
    void (access === 'unasked'
      ? askForPushAccess()
      : push.openSettings?.(access));
  return (
    <Banner
      icon={BellRing}
      message={t(`access.${access}`)}
      action={{label: t('access.allow'), onPress: allow}}
    />
  );
}
