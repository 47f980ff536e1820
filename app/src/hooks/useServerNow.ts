import {useEffect, useState} from 'react';
import {serverClockAhead, serverNow} from '@/api/http/serverClock';

/** The server's time in milliseconds, renewed at the given pace. */
export function useServerNow(everyMs: number): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const renew = (): void => setNow(serverNow());
    const timer = setInterval(renew, everyMs);
    const unsubscribe = serverClockAhead.subscribe(renew);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [everyMs]);
  return now;
}
