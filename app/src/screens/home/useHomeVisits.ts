import type {Appointment} from '@physio/contract';
import {useListAppointmentsQuery} from '@/api';
import {
  useOutbox,
  useRefetchAtChange,
  useServerNow,
  type QueryResult,
} from '@/hooks';

const TICK_MS = 30_000;
// A missed or unmarked visit may hide the last one that can be booked again.
const RECENT_VISITS = 5;

interface HomeVisits {
  /** Without unpaid holds, which are not visits yet. */
  upcoming: QueryResult<Appointment[]>;
  needAction: Appointment[];
  /** A booking is unsent or unpaid, so there is no call to find a specialist. */
  isBooking: boolean;
  last: Appointment | undefined;
  refresh: () => Promise<unknown>;
}

function isHold({actions}: Appointment): boolean {
  return actions.includes('pay');
}

export function useHomeVisits(): HomeVisits {
  const now = useServerNow(TICK_MS);
  const upcoming = useListAppointmentsQuery({view: 'upcoming'});
  const needAction = useListAppointmentsQuery({view: 'needs_action'});
  const past = useListAppointmentsQuery({view: 'past', first: RECENT_VISITS});
  useRefetchAtChange(upcoming.currentData);

  // A list read from the cache offline can hold what has since run out.
  const current = ({end, holdExpiresAt}: Appointment): boolean =>
    Date.parse(holdExpiresAt ?? end) > now;
  const delivered = useOutbox({names: ['book'], status: 'done'});
  const unsent = useOutbox({names: ['book'], status: 'waiting'});
  const onItsOwnCard = (visit: Appointment): boolean =>
    isHold(visit) && delivered.some(({reply}) => reply?.id === visit.id);

  return {
    upcoming: {
      ...upcoming,
      currentData: upcoming.currentData?.filter(
        visit =>
          current(visit) && visit.status !== 'cancelled' && !isHold(visit),
      ),
    },
    // Holds come first, as they run out within minutes.
    needAction: (needAction.currentData ?? [])
      // A hold that was just paid stays in the cached list until it is read again.
      .filter(visit => isHold(visit) || visit.status === 'cancelled')
      .filter(visit => current(visit) && !onItsOwnCard(visit))
      .sort((a, b) => Number(isHold(b)) - Number(isHold(a))),
    isBooking:
      unsent.length > 0 ||
      (upcoming.currentData ?? []).some(
        visit => isHold(visit) && current(visit),
      ),
    last: past.currentData?.find(visit => visit.actions.includes('book_again')),
    refresh: () =>
      Promise.all([upcoming, needAction, past].map(query => query.refetch())),
  };
}
