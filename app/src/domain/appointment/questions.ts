import {limits, type Appointment, type AppRole} from '@physio/contract';
import type {Question} from '@/components/kit';
import {formatStart} from '@/domain/picker/practiceClock';
import {i18n} from '@/i18n';
import {formatVisitPrice} from './money';
import {otherPartyName} from './parties';

const t = i18n.getFixedT(null, 'appointment');

function about(
  appointment: Appointment,
  viewer: AppRole,
  consequence?: string,
): string {
  const visit = t('ask.visit', {
    name: otherPartyName(appointment, viewer),
    when: formatStart(appointment.start),
  });
  return consequence ? `${visit}\n${consequence}` : visit;
}

function forfeits({
  paymentMethod,
  paymentStatus,
  refundOnCancel,
}: Appointment): boolean {
  return (
    paymentMethod === 'online' && paymentStatus === 'paid' && !refundOnCancel
  );
}

function refundTerms(
  appointment: Appointment,
  viewer: AppRole,
): string | undefined {
  const price = formatVisitPrice(appointment);
  if (appointment.refundOnCancel) return t(`ask.refund.${viewer}`, {price});
  if (forfeits(appointment))
    return t('ask.noRefund', {price, hours: limits.freeCancellationHours});
  if (appointment.paymentStatus === 'paid')
    return t(`ask.toReturn.${viewer}`, {price});
  return appointment.priceMinor > 0 ? t('ask.nothingPaid') : undefined;
}

/** States what becomes of the money. */
export function cancelQuestion(
  appointment: Appointment,
  viewer: AppRole,
  action: 'cancel' | 'decline',
): Question {
  const extent = appointment.course ? t(`ask.ofCourse.${action}`) : undefined;
  const consequences = [extent, refundTerms(appointment, viewer)].filter(
    Boolean,
  );
  return {
    title: t(`ask.${action}`),
    message: about(appointment, viewer, consequences.join(' ')),
    confirmLabel: forfeits(appointment)
      ? t('ask.cancelWithoutRefund')
      : t(`action.${action}`),
    cancelLabel: t(action === 'cancel' ? 'ask.keep' : 'ask.notNow'),
    danger: true,
  };
}

export function lostRefundQuestion(appointment: Appointment): Question {
  const late = {...appointment, refundOnCancel: false};
  return {
    ...cancelQuestion(late, 'patient', 'cancel'),
    title: t('ask.refundChanged'),
  };
}

export function noShowQuestion(appointment: Appointment): Question {
  return {
    title: t('ask.no_show'),
    message: about(appointment, 'specialist', t('ask.correctable')),
    confirmLabel: t('action.no_show'),
    cancelLabel: t('ask.notNow'),
    danger: true,
  };
}

export function blockQuestion({accountName: name}: Appointment): Question {
  return {
    title: t('ask.block', {name}),
    message: t('ask.blockMessage'),
    confirmLabel: t('action.block_account'),
    cancelLabel: t('ask.notNow'),
    danger: true,
  };
}
