import type {Appointment} from '@physio/contract';
import {i18n} from '@/i18n';
import {formatPrice, joinParts} from '@/i18n/format';
import {phaseOf} from './visitState';

export type MoneyState =
  | 'free'
  | 'atVisit'
  | 'due'
  | 'unsettled'
  | 'paid'
  | 'kept'
  | 'toReturn'
  | 'refundPending'
  | 'refunded'
  | 'notCharged';

export function moneyStateOf(visit: Appointment): MoneyState {
  const {paymentMethod, paymentStatus} = visit;
  const isOff = phaseOf(visit) === 'off';
  const isAtVisit = paymentMethod === 'at_visit';
  if (paymentMethod === 'free') return 'free';
  if (visit.refundPending) return 'refundPending';
  if (paymentStatus === 'refunded') return 'refunded';
  if (paymentStatus === 'paid' && !isOff) return 'paid';
  if (paymentStatus === 'paid') return isAtVisit ? 'toReturn' : 'kept';
  if (isOff) return 'notCharged';
  if (isAtVisit) return 'atVisit';
  return visit.chargeState === 'unsettled' ? 'unsettled' : 'due';
}

/** The price of a visit, or of several alike. One whose unit is in doubt shows no figure. */
export function formatVisitPrice(
  visit: Pick<Appointment, 'priceMinor' | 'currency' | 'priceUnclear'>,
  count = 1,
): string {
  return visit.priceUnclear
    ? i18n.t('appointment:payment.unclear')
    : formatPrice(visit.priceMinor * count, visit.currency);
}

/** "Paid • £48" */
export function describeMoney(visit: Appointment): string {
  const state = moneyStateOf(visit);
  return joinParts(
    i18n.t(`appointment:payment.${state}`),
    state !== 'free' && formatVisitPrice(visit),
  );
}
