import type {Tone} from '@physio/client';
import type {Appointment, AppRole} from '@physio/contract';

const TONES = {
  awaitingPayment: 'warning',
  awaitingSpecialist: 'warning',
  toConfirm: 'warning',
  toMark: 'warning',
  confirmed: 'success',
  completed: 'info',
  no_show: 'danger',
  cancelled: 'neutral',
  declined: 'neutral',
  expired: 'neutral',
} as const satisfies Record<string, Tone>;

/** An appointment's status, as finely as people tell statuses apart. */
export type Standing = keyof typeof TONES;

export function standingOf(
  {status, paymentStatus, cancelReason, actions}: Appointment,
  viewer: AppRole,
): Standing {
  switch (status) {
    case 'requested':
      if (paymentStatus === 'pending') return 'awaitingPayment';
      return viewer === 'specialist' ? 'toConfirm' : 'awaitingSpecialist';
    case 'confirmed':
      return actions.includes('complete') ? 'toMark' : 'confirmed';
    case 'cancelled':
      if (cancelReason === 'payment_expired' || cancelReason === 'unanswered')
        return 'expired';
      return cancelReason === 'declined' ? 'declined' : 'cancelled';
    default:
      return status;
  }
}

export function toneOf(standing: Standing): Tone {
  return TONES[standing];
}

export type PaymentStanding =
  | 'free'
  | 'atVisit'
  | 'due'
  | 'paid'
  | 'kept'
  | 'refundPending'
  | 'refunded'
  | 'notCharged';

export function paymentStandingOf({
  status,
  paymentMethod,
  paymentStatus,
  refundPending,
}: Appointment): PaymentStanding {
  const cancelled = status === 'cancelled';
  if (paymentMethod === 'free') return 'free';
  if (refundPending) return 'refundPending';
  if (paymentStatus === 'refunded') return 'refunded';
  if (paymentStatus === 'paid') return cancelled ? 'kept' : 'paid';
  if (cancelled) return 'notCharged';
  return paymentMethod === 'at_visit' ? 'atVisit' : 'due';
}

export function otherPartyName(
  appointment: Appointment,
  viewer: AppRole,
): string {
  return viewer === 'patient'
    ? appointment.specialistName
    : appointment.patientName;
}
