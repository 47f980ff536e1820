import {useEffect, useRef} from 'react';
import {call} from '@/api';
import {useMe, useOffline} from '@/hooks';
import {useForegroundCount} from '@/hooks/useForegroundCount';
import {deviceTimeZone} from '@/lib/locale';

/**
 * Tells the server the device's zone, past the outbox, as nobody asked for it.
 * Once each time in front, or two devices in two zones would never agree.
 */
export function useDeviceZone(): void {
  const stored = useMe().timeZone;
  const offline = useOffline();
  const foregrounds = useForegroundCount();
  const toldAt = useRef<number>(undefined);

  useEffect(() => {
    const timeZone = deviceTimeZone();
    if (offline || timeZone === stored || toldAt.current === foregrounds)
      return;
    toldAt.current = foregrounds;
    void call('updateMe', {body: {timeZone}}).then(({error}) => {
      if (error?.code === 'unreachable') toldAt.current = undefined;
    });
  }, [stored, offline, foregrounds]);
}
