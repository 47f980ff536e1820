import type {Tone} from '@physio/client';
import type {Appointment} from '@physio/contract';

const STATES = {
  unpaid: {tone: 'warning', phase: 'held'},
  paymentUnsettled: {tone: 'warning', phase: 'held'},
  requested: {tone: 'warning', phase: 'booked'},
  toConfirm: {tone: 'warning', phase: 'booked'},
  confirmed: {tone: 'success', phase: 'booked'},
  toMark: {tone: 'warning', phase: 'booked'},
  completed: {tone: 'info', phase: 'over'},
  no_show: {tone: 'danger', phase: 'over'},
  cancelled: {tone: 'neutral', phase: 'off'},
  declined: {tone: 'neutral', phase: 'off'},
  unanswered: {tone: 'neutral', phase: 'off'},
  holdExpired: {tone: 'neutral', phase: 'off'},
} as const satisfies Record<string, {tone: Tone; phase: string}>;

/** A visit's status, as finely as people tell statuses apart. Screens go by this alone. */
export type VisitState = keyof typeof STATES;
export type VisitPhase = (typeof STATES)[VisitState]['phase'];

export function stateOf(
  visit: Pick<
    Appointment,
    'status' | 'paymentStatus' | 'chargeState' | 'cancelReason' | 'actions'
  >,
): VisitState {
  const {status, paymentStatus, cancelReason, actions} = visit;
  switch (status) {
    case 'requested':
      if (paymentStatus !== 'pending')
        return actions.includes('confirm') ? 'toConfirm' : 'requested';
      return visit.chargeState === 'unsettled' ? 'paymentUnsettled' : 'unpaid';
    case 'confirmed':
      return actions.includes('complete') ? 'toMark' : 'confirmed';
    case 'cancelled':
      if (cancelReason === 'payment_expired') return 'holdExpired';
      return cancelReason === 'declined' || cancelReason === 'unanswered'
        ? cancelReason
        : 'cancelled';
    default:
      return status;
  }
}

export function toneOf(visit: Appointment): Tone {
  return STATES[stateOf(visit)].tone;
}

/** `held` until it is paid, `booked` until it is marked, then `over`, or `off` if it fell through. */
export function phaseOf(visit: Appointment): VisitPhase {
  return STATES[stateOf(visit)].phase;
}

/** A copy that was cached before its hold ran out, as the server would give it now. */
export function withHoldExpired(visit: Appointment): Appointment {
  return {
    ...visit,
    status: 'cancelled',
    cancelReason: 'payment_expired',
    paymentStatus: 'none',
    holdExpiresAt: null,
    actions: visit.actions.includes('pay') ? ['book_again'] : [],
  };
}
