import type {Appointment} from '@physio/contract';
import {useState, type ReactElement} from 'react';
import {serverNow} from '@/api';
import {addDays, dayOf} from '@/components/kit';
import {instantAt, timeOn} from '@/domain/calendar/wallClock';
import {patientFrom} from '@/domain/patients/describePatient';
import {useOffline} from '@/hooks';
import type {BookingDraft} from '@/hooks/calendar/useBookingForm';
import {useSheetFor} from '@/hooks/calendar/useSheetFor';
import {BookedNotice} from './BookedNotice';
import {BookingSheet} from './BookingSheet';
import {BookNextSheet} from './BookNextSheet';

export interface BookingSheets {
  book: (draft: BookingDraft) => void;
  /** Offers the visit's time in the coming weeks. */
  bookNext: (visit: Appointment) => void;
  /** Shows a practice record's booking once it is made. */
  notice: ReactElement | null;
  dismissNotice: () => void;
  /** Render it once. */
  sheets: ReactElement;
}

/** The first of the visit's weekday and time that lies a whole number of weeks later, and after today. */
function weeksLater({start}: Appointment): string {
  const today = dayOf(serverNow());
  let day = addDays(dayOf(start), 7);
  while (day <= today) day = addDays(day, 7);
  return instantAt(day, timeOn(dayOf(start), start));
}

/** The specialist's ways to book, for any screen. */
export function useBookingSheets(): BookingSheets {
  const offline = useOffline();
  const booking = useSheetFor<BookingDraft>();
  const next = useSheetFor<Appointment>();
  const [bookedId, setBookedId] = useState<string>();
  const onBooked = (visit: Appointment): void =>
    setBookedId(visit.accountId ? undefined : visit.id);

  const dismissNotice = (): void => setBookedId(undefined);

  function bookAfter(visit: Appointment): void {
    next.props?.onClose();
    booking.show({
      asksTime: true,
      start: weeksLater(visit),
      patient: patientFrom({
        id: visit.patientId,
        kind: visit.patientKind,
        accountName: visit.accountName,
        displayName: visit.patientName,
        phone: visit.otherPhone,
        lastServiceId: visit.serviceId,
        [Date.parse(visit.start) > serverNow() ? 'nextVisitAt' : 'lastVisitAt']:
          visit.start,
      }),
    });
  }

  const nextProps = next.props;
  return {
    book: booking.show,
    // The suggestions come from the server.
    bookNext: offline ? bookAfter : next.show,
    notice: bookedId ? (
      <BookedNotice visitId={bookedId} onDismiss={dismissNotice} />
    ) : null,
    dismissNotice,
    sheets: (
      <>
        {nextProps && (
          <BookNextSheet
            key={`next-${next.key}`}
            {...nextProps}
            onBooked={onBooked}
            onOtherTime={() => bookAfter(nextProps.subject)}
          />
        )}
        {booking.props && (
          <BookingSheet
            key={booking.key}
            {...booking.props}
            onBooked={onBooked}
          />
        )}
      </>
    ),
  };
}
