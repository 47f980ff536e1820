import {useEffect} from 'react';

export function useKeepAwake(): void {
  useEffect(() => {
    let lock: Promise<WakeLockSentinel | undefined> | undefined;
    const request = (): void => {
      // Missing without HTTPS, and refused on a low battery.
      if (!document.hidden && 'wakeLock' in navigator)
        lock = navigator.wakeLock.request('screen').catch(() => undefined);
    };
    request();
    // The browser drops the lock whenever the page is hidden.
    document.addEventListener('visibilitychange', request);
    return () => {
      document.removeEventListener('visibilitychange', request);
      void lock?.then(held => held?.release());
    };
  }, []);
}
