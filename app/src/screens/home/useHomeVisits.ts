import type {Appointment} from '@physio/contract';
import {
  firstVisitOf,
  isBooking,
  useListAppointmentsQuery,
  type WriteName,
} from '@/api';
import {phaseOf} from '@/domain/appointment/visitState';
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
  /** Holds to pay, and then visits that the other side cancelled. */
  needAction: Appointment[];
  /** The next visit whose survey is still to be filled in. */
  unsurveyed: Appointment | undefined;
  /** A booking is unsent or unpaid, so there is no call to find a specialist. */
  hasBookingUnderWay: boolean;
  last: Appointment | undefined;
  refresh: () => Promise<unknown>;
}

const isHeld = (visit: Appointment): boolean => phaseOf(visit) === 'held';

export function useHomeVisits(): HomeVisits {
  const now = useServerNow(TICK_MS);
  const upcoming = useListAppointmentsQuery({view: 'upcoming'});
  const needAction = useListAppointmentsQuery({view: 'needs_action'});
  const past = useListAppointmentsQuery({view: 'past', first: RECENT_VISITS});
  useRefetchAtChange(upcoming.currentData);

  const queued = useOutbox();
  const bookings = queued.filter(isBooking);
  const isUnsent = (name: WriteName, {id}: Appointment): boolean =>
    queued.some(
      item =>
        item.name === name &&
        item.status === 'waiting' &&
        item.appointmentId === id,
    );
  const onItsOwnCard = ({id}: Appointment): boolean =>
    bookings.some(item => firstVisitOf(item.reply)?.id === id);

  // A list read from the cache offline can hold what has since run out, or been paid.
  const booked = upcoming.currentData?.filter(
    visit => phaseOf(visit) === 'booked' && Date.parse(visit.end) > now,
  );
  const listed = needAction.currentData ?? [];
  const holds = listed.filter(isHeld);

  return {
    upcoming: {...upcoming, currentData: booked},
    needAction: [
      ...holds.filter(visit => !onItsOwnCard(visit)),
      ...listed.filter(
        visit => phaseOf(visit) === 'off' && !isUnsent('dismissNotice', visit),
      ),
    ],
    unsurveyed: booked?.find(
      visit =>
        visit.actions.includes('fill_survey') && !isUnsent('fillSurvey', visit),
    ),
    hasBookingUnderWay:
      holds.length > 0 || bookings.some(item => item.status === 'waiting'),
    last: past.currentData?.find(
      ({actions, end}) =>
        Date.parse(end) <= now &&
        (actions.includes('book_again') || actions.includes('review')),
    ),
    refresh: () =>
      Promise.all([upcoming, needAction, past].map(query => query.refetch())),
  };
}
