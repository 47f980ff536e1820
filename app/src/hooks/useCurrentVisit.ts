import type {Appointment} from '@physio/contract';
import {useEffect, useMemo, useReducer} from 'react';
import {serverNow} from '@/api';
import {withHoldExpired} from '@/domain/appointment/visitState';

/** The visit, with its hold ended at the right moment even if the server cannot be asked. */
export function useCurrentVisit<Visit extends Appointment | undefined>(
  visit: Visit,
): Appointment | Visit {
  const endsAt = Date.parse(visit?.holdExpiresAt ?? '');
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const isOver = endsAt <= serverNow();

  useEffect(() => {
    if (!(endsAt > serverNow())) return undefined;
    const timer = setTimeout(redraw, endsAt - serverNow() + 1);
    return () => clearTimeout(timer);
  });

  return useMemo(
    () => (visit && isOver ? withHoldExpired(visit) : visit),
    [visit, isOver],
  );
}
