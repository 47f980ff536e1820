import type {Appointment} from '@physio/contract';

export type Outcome =
  | 'paid'
  | 'confirmed'
  | 'requested'
  | 'unpaid'
  | 'expired'
  | 'lateCharge'
  | 'cancelled'
  | 'over';

/** What came of a booking, as it stands now. */
export function outcomeOf({
  status,
  paymentStatus,
  cancelReason,
  refundPending,
}: Appointment): Outcome {
  switch (status) {
    case 'requested':
      return paymentStatus === 'pending' ? 'unpaid' : 'requested';
    case 'confirmed':
      return paymentStatus === 'paid' ? 'paid' : 'confirmed';
    case 'cancelled':
      if (cancelReason !== 'payment_expired') return 'cancelled';
      return refundPending || paymentStatus === 'refunded'
        ? 'lateCharge'
        : 'expired';
    default:
      return 'over';
  }
}
