import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/kit';
import type {BookingFormState} from '@/hooks/calendar/useBookingForm';
import {TimeNotice} from './TimeNotice';

interface Props {
  booking: BookingFormState;
  open: boolean;
}

/** The button that books, under what speaks against the time. */
export function BookingSubmit({booking, open}: Props): ReactElement {
  const {t} = useTranslation('calendar');
  const {patient, time, running} = booking;
  const {chosen, newRecord} = patient;
  const hasPatient = Boolean(chosen ?? newRecord);
  // Still busy while sliding away, or a late second tap would book again.
  const isBusy = running !== undefined || !open;
  // An overlap means nothing while the length is a guess, or when it is with the visit just booked.
  const isFalseAlarm = time.conflicts?.taken && (!hasPatient || isBusy);
  return (
    <>
      {!isFalseAlarm && <TimeNotice time={time} />}
      <Button
        label={
          chosen
            ? t('booking.submit', {name: chosen.displayName})
            : t(newRecord ? 'booking.submitNew' : 'booking.choosePatient')
        }
        disabled={!hasPatient || !time.wanted}
        busy={isBusy}
        onPress={() => void booking.book()}
      />
    </>
  );
}
