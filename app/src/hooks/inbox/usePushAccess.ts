import {useEffect} from 'react';
import {useForegroundCount} from '@/hooks/useForegroundCount';
import {useObservable} from '@/hooks/useObservable';
import type {PushAccess} from '@/lib/push/types';
import {pushAccess, refreshPushAccess} from '@/store/reminders';

/** Read again on return, since the system's settings are another app. */
export function usePushAccess(): PushAccess | null {
  const foregrounds = useForegroundCount();
  useEffect(() => void refreshPushAccess(), [foregrounds]);
  return useObservable(pushAccess);
}
