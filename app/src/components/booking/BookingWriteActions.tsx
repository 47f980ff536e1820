import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {firstVisitOf, isBooking, type OutboxItem} from '@/api';
import {Button} from '@/components/kit';
import {dismissWrite, useAppointment} from '@/hooks';
import {useShowBooked} from '@/hooks/booking/useShowBooked';
import {RefusedBooking} from './RefusedBooking';

interface Props {
  item: OutboxItem;
}

/** For the outbox's card of a booking, once the server has answered it. */
export function BookingWriteActions({item}: Props): ReactElement | null {
  const {t} = useTranslation('booking');
  const showBooked = useShowBooked();
  const reply = isBooking(item) ? firstVisitOf(item.reply) : undefined;
  // The reply is as old as the delivery, and the hold may have ended since.
  const booked = useAppointment(reply?.id).currentData ?? reply;
  if (!isBooking(item)) return null;
  const {status, mayHaveArrived} = item;
  if (status === 'refused' && !mayHaveArrived)
    return <RefusedBooking item={item} />;
  if (!booked) return null;
  const isUnpaid = booked.actions.includes('pay');
  return (
    <Button
      variant={isUnpaid ? 'filled' : 'tinted'}
      label={t(isUnpaid ? 'queued.pay' : 'outcome.details')}
      onPress={() => {
        showBooked(booked);
        void dismissWrite(item);
      }}
    />
  );
}
