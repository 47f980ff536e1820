import type {ReactElement} from 'react';
import {useOutbox, useServerNow} from '@/hooks';
import {useWaitlist} from '@/hooks/waitlist/useWaitlist';
import {OfferCard} from './OfferCard';

const TICK_MS = 10_000;

/** The account's open offers, or those for one visit. */
export function Offers({
  appointmentId,
}: {
  appointmentId?: string;
}): ReactElement {
  const now = useServerNow(TICK_MS);
  const answered = useOutbox({
    names: ['acceptOffer', 'declineOffer'],
    status: 'waiting',
  }).map(item => item.request.params.id);
  const entries = (useWaitlist() ?? []).filter(
    entry =>
      !answered.includes(entry.id) &&
      (!appointmentId || entry.appointmentId === appointmentId),
  );
  return (
    <>
      {entries.map(
        entry =>
          entry.offer &&
          Date.parse(entry.offer.expiresAt) > now && (
            <OfferCard
              key={entry.id}
              entry={entry}
              offer={entry.offer}
              now={now}
            />
          ),
      )}
    </>
  );
}
