import {useEffect, useState} from 'react';
import {serverNow} from '@/api';

/** The server's time in milliseconds, renewed at the given pace. */
export function useServerNow(everyMs: number): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}
