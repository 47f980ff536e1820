import type {Failure} from '@physio/client';
import {useRef, useState} from 'react';
import {v4 as uuid} from 'uuid';
import {payForAppointment, useOneAtATime} from '@/hooks';

/** After these, nobody knows yet whether the card was charged. */
const UNANSWERED: readonly Failure['code'][] = [
  'unreachable',
  'payment_unsettled',
  'unavailable',
  'internal_error',
];

interface Payment {
  /** `getToken` gives null when there is nothing to pay with. */
  pay: (getToken: () => Promise<string | null>) => void;
  busy: boolean;
  failure: Failure | undefined;
}

export function usePayment(appointmentId: string): Payment {
  const [busy = false, start] = useOneAtATime<boolean>();
  const [failure, setFailure] = useState<Failure>();
  const unanswered = useRef<{token: string; clientId: string}>(undefined);

  async function charge(token: string): Promise<void> {
    const earlier = unanswered.current;
    const clientId = earlier?.token === token ? earlier.clientId : uuid();
    const {error} = await payForAppointment(appointmentId, token, clientId);
    unanswered.current =
      error && UNANSWERED.includes(error.code) ? {token, clientId} : undefined;
    setFailure(error);
  }

  return {
    busy,
    failure,
    pay: getToken =>
      void start(true, async () => {
        setFailure(undefined);
        const token = await getToken();
        if (token !== null) await charge(token);
      }),
  };
}
