import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {OutboxItem} from '@/api';
import {Button} from '@/components';
import {dismissWrite} from '@/hooks';
import {useShowBooked} from '../useShowBooked';
import {RefusedBooking} from './RefusedBooking';

interface Props {
  item: OutboxItem;
}

/** For the outbox's card of a booking, once the server has answered it. */
export function BookingWriteActions({item}: Props): ReactElement | null {
  const {t} = useTranslation('booking');
  const showBooked = useShowBooked();
  if (item.name !== 'book') return null;
  const {reply, status, mayHaveArrived} = item;
  if (status === 'refused' && !mayHaveArrived)
    return <RefusedBooking item={item} />;
  if (!reply) return null;
  return (
    <Button
      variant="tinted"
      label={t(
        reply.actions.includes('pay') ? 'queued.pay' : 'outcome.details',
      )}
      onPress={() => {
        showBooked(reply);
        void dismissWrite(item);
      }}
    />
  );
}
