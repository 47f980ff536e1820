import {DAY_MS, type Appointment} from '@physio/contract';
import {useEffect} from 'react';
import {serverNow} from '@/api';
import {refetch} from '@/store/cache';

// Lets the server's clock pass the moment first.
const GRACE_MS = 500;

/** Reads visits again when time alone changes one: a hold ends, a deadline passes. */
export function useRefetchAtChange(
  visits: readonly (Appointment | undefined)[] = [],
): void {
  const moments = visits.flatMap(visit => visit?.changesAt ?? []).join();
  useEffect(() => {
    const waits = moments
      .split(',')
      .map(moment => Date.parse(moment) - serverNow() + GRACE_MS)
      // Timers overflow after some weeks, and coming to the foreground refetches anyway.
      .filter(wait => wait > 0 && wait < DAY_MS);
    if (waits.length === 0) return;
    const timer = setTimeout(
      () => refetch(['Appointment', 'AppointmentList', 'Diary']),
      Math.min(...waits),
    );
    return () => clearTimeout(timer);
  }, [moments]);
}
